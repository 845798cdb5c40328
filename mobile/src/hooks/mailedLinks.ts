import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { MailReply, Tokens } from '@tracker/core/contract/accounts';

import type { ApiError } from '@/services/apiError';
import { postAnonymously } from '@/services/http';
import { readTokens } from '@/services/tokens';

import { useAction } from './action';
import { signOut, startSession } from './session';

interface MailRequest {
  kind: 'email-link' | 'resend-confirmation';
  email: string;
}

export function useMailRequest(): UseMutationResult<MailReply, ApiError, MailRequest> {
  return useAction({
    mutationFn: ({ kind, email }: MailRequest) => postAnonymously<MailReply>(`/auth/${kind}`, { email }),
  });
}

export const isDeadLink = (error: ApiError | null): boolean => error?.status === 400 || error?.status === 401;

/** Asks, without spending it, whether a link is dead already. */
export function useIsDeadLink(token: string, enabled: boolean): boolean {
  const { error } = useQuery({
    queryKey: ['mailed-link', token],
    queryFn: () => postAnonymously('/auth/email-link/check', { token }),
    staleTime: Infinity,
    enabled,
  });
  return enabled && isDeadLink(error);
}

export function useRedeemLink(): UseMutationResult<Tokens, ApiError, string> {
  return useAction({
    mutationFn: (token: string) => postAnonymously<Tokens>('/auth/email-link/redeem', { token }),
    onSuccess: (tokens) => {
      // A link can be opened where someone is signed in already.
      if (readTokens()) signOut();
      startSession(tokens);
    },
  });
}
