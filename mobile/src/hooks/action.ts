import { hashKey, useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import type { ApiError } from '@/services/apiError';
import { pause } from '@/services/pause';

const DOUBLE_TAP_MS = 400;

/**
 * `useMutation` for whatever a button or a form does, proof against a double tap. A repeat of the call that is under way
 * joins it, since both taps can come before the button is redrawn as busy. And success shows only once a second tap can
 * no longer come, or that tap would land on an emptied form or on whatever has taken the button's place.
 */
export function useAction<Reply, Input = void>(
  options: UseMutationOptions<Reply, ApiError, Input>,
): UseMutationResult<Reply, ApiError, Input> {
  const underWay = useRef<{ key: string; tappedAt: number; outcome: Promise<Reply> }>(undefined);
  const mutation = useMutation({
    ...options,
    async onSuccess(...result) {
      const sinceTap = Math.max(0, Date.now() - (underWay.current?.tappedAt ?? 0));
      if (sinceTap < DOUBLE_TAP_MS) await pause(DOUBLE_TAP_MS - sinceTap);
      await options.onSuccess?.(...result);
    },
  });

  const mutateAsync: typeof mutation.mutateAsync = (...call) => {
    const key = hashKey([call[0]]);
    if (underWay.current?.key === key) return underWay.current.outcome;
    const outcome = mutation.mutateAsync(...call).finally(() => {
      if (underWay.current?.outcome === outcome) underWay.current = undefined;
    });
    underWay.current = { key, tappedAt: Date.now(), outcome };
    return outcome;
  };
  // As with `useMutation`, a failure is in `error`.
  return { ...mutation, mutateAsync, mutate: (...call) => void mutateAsync(...call).catch(() => undefined) };
}
