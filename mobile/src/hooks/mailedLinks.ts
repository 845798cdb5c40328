import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Tokens } from '@tracker/core/contract/accounts';

import type { ApiError } from '@/services/apiError';
import { postAnonymously } from '@/services/http';
import { readTokens } from '@/services/tokens';

import { signOut, startSession } from './session';

interface MailRequest {
  kind: 'email-link' | 'resend-confirmation';
  email: string;
}

export function useMailRequest(): UseMutationResult<unknown, ApiError, MailRequest> {
  return useMutation({ mutationFn: ({ kind, email }: MailRequest) => postAnonymously(`/auth/${kind}`, { email }) });
}

export function useRedeemLink(): UseMutationResult<Tokens, ApiError, string> {
  return useMutation({
    mutationFn: (token: string) => postAnonymously<Tokens>('/auth/email-link/redeem', { token }),
    onSuccess: (tokens) => {
      // A link can be opened where someone is signed in already.
      if (readTokens()) signOut();
      startSession(tokens);
    },
  });
}
