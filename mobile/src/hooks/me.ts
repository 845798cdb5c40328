import { queryOptions, useMutation, useMutationState, type UseMutationResult } from '@tanstack/react-query';
import type { Me, Prefs } from '@tracker/core/contract/accounts';

import type { ApiError } from '@/services/apiError';
import { api } from '@/services/http';
import { keptOffline, queryClient } from '@/services/queryClient';

import { showToast } from './toast';

export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: ({ signal }) => api.get<Me>('/me', { signal }),
  ...keptOffline,
});

type PrefChange = Partial<Prefs>;
const PREF_CHANGES = 'pref-changes';

/** The server takes all four at once, so this reads them first: another phone may have changed one. */
async function savePref(change: PrefChange): Promise<void> {
  const me = await api.get<Me>('/me');
  const prefs = { ...me.prefs, ...change };
  await api.put('/prefs', prefs);
  await queryClient.cancelQueries(meQuery);
  queryClient.setQueryData(meQuery.queryKey, { ...me, prefs });
}

/** A change shows at once, is saved after those before it, and is taken back if it cannot be. */
export function usePrefs(saved: Prefs): [Prefs, (change: PrefChange) => void] {
  const { mutate } = useMutation({
    mutationKey: [PREF_CHANGES],
    scope: { id: PREF_CHANGES },
    mutationFn: savePref,
    onError: (error) => showToast(`Not saved. ${error.message}`, 'danger'),
  });
  const unsaved = useMutationState({
    filters: { mutationKey: [PREF_CHANGES], status: 'pending' },
    select: ({ state }) => state.variables as PrefChange,
  });
  return [Object.assign({}, saved, ...unsaved), mutate];
}

export function useRequestDeletion(): UseMutationResult<unknown, ApiError, void> {
  return useMutation({
    mutationFn: () => api.post('/deletion-requests'),
    onSuccess: () => void queryClient.invalidateQueries(meQuery),
  });
}
