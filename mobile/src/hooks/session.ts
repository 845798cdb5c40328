import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { SignInBody, Tokens } from '@tracker/core/contract/accounts';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ApiError } from '@/services/apiError';
import { watchDevice } from '@/services/device';
import { postAnonymously, revoke } from '@/services/http';
import { withdrawNotices } from '@/services/notices/pushGateway';
import { openOfflineCache, wipeOfflineCache } from '@/services/offlineCache';
import { restoreServerClock } from '@/services/serverClock';
import { onTokensChange, readTokens, writeTokens } from '@/services/tokens';

import { useActiveChildStore } from './activeChild';

interface SessionState {
  /** False until the stored sign-in and its cache have been read. */
  ready: boolean;
  parentId: string | null;
  /** Why the last sign-in ended. A parent who chose to sign out has no place to return to. */
  ended: 'expired' | 'signed_out' | null;
  /** Where to go after signing in. It is stored, since an e-mail link opens the app afresh. */
  returnTo: string | null;
}

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ ready: false, parentId: null, ended: null, returnTo: null }), {
    name: 'tracker.place',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ returnTo }) => ({ returnTo }),
    skipHydration: true,
  }),
);

function followTokens(): void {
  const parentId = readTokens()?.parentId ?? null;
  const before = useSession.getState();
  if (parentId === before.parentId) return;
  if (before.parentId) void withdrawNotices(before.parentId);
  void wipeOfflineCache().then(() => {
    if (parentId && parentId === readTokens()?.parentId) return openOfflineCache(parentId);
  });
  useSession.setState({ parentId, ended: parentId ? null : (before.ended ?? 'expired') });
}

/** Runs once, behind the splash screen. */
export async function restoreSession(): Promise<void> {
  const parentId = readTokens()?.parentId ?? null;
  await Promise.allSettled([
    watchDevice(),
    restoreServerClock(),
    useSession.persist.rehydrate(),
    useActiveChildStore.persist.rehydrate(),
    parentId ? openOfflineCache(parentId) : wipeOfflineCache(),
  ]);
  useSession.setState({ ready: true, parentId });
  onTokensChange(followTokens);
}

/** Signs in with the tokens from a password or an e-mail link. The route guards do the rest. */
export const startSession = (tokens: Tokens): void => writeTokens(tokens);

/** The phone forgets everything at once, network or not; the server is told if it can be reached. */
export function signOut(): void {
  const tokens = readTokens();
  useSession.setState({ ended: 'signed_out', returnTo: null });
  useActiveChildStore.setState({ childId: null });
  writeTokens(null);
  if (tokens) revoke(tokens).catch(() => undefined);
}

export function useSignIn(): UseMutationResult<Tokens, ApiError, SignInBody> {
  return useMutation({
    mutationFn: (body: SignInBody) => postAnonymously<Tokens>('/auth/sign-in', body),
    onSuccess: startSession,
  });
}
