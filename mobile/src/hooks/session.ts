import AsyncStorage from '@react-native-async-storage/async-storage';
import type { UseMutationResult } from '@tanstack/react-query';
import type { SignInBody, Tokens } from '@tracker/core/contract/accounts';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ApiError } from '@/services/apiError';
import { watchDevice } from '@/services/device';
import { forgetParent } from '@/services/forgetParent';
import { postAnonymously } from '@/services/http';
import { withdrawNotices } from '@/services/notices/pushGateway';
import { openOfflineCache, wipeOfflineCache } from '@/services/offlineCache';
import { queryClient } from '@/services/queryClient';
import { restoreServerClock } from '@/services/serverClock';
import { endOnServer, keepSendingSignOuts } from '@/services/signOuts';
import { onTokensChange, readTokens, wasErased, writeTokens } from '@/services/tokens';

import { useAction } from './action';
import { useActiveChildStore } from './activeChild';
import { meQuery } from './me';

interface SessionState {
  /** False until the stored sign-in and its cache have been read. */
  ready: boolean;
  parentId: string | null;
  /** Why the last sign-in ended. Only after it expired is there a place to return to. */
  ended: 'expired' | 'signed_out' | 'erased' | null;
  /** Where to go after signing in. It is stored, since an e-mail link opens the app afresh. */
  returnTo: string | null;
  /** Whose place that is. Null for a link that was opened with nobody signed in, which is anyone's. */
  placeOf: string | null;
}

const NO_PLACE = { returnTo: null, placeOf: null };

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ ready: false, parentId: null, ended: null, ...NO_PLACE }), {
    name: 'tracker.place',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ returnTo, placeOf }) => ({ returnTo, placeOf }),
    skipHydration: true,
  }),
);

export function rememberPlace(place: string): void {
  const { ended, returnTo, placeOf } = useSession.getState();
  if (ended === 'signed_out' || ended === 'erased' || place === returnTo) return;
  useSession.setState({ returnTo: place, placeOf: ended === 'expired' ? placeOf : null });
}

function enter(parentId: string): void {
  const { returnTo, placeOf } = useSession.getState();
  const isTheirs = placeOf === null || placeOf === parentId;
  useSession.setState({ parentId, ended: null, returnTo: isTheirs ? returnTo : null, placeOf: null });
}

function leave(parentId: string): void {
  const ended = wasErased() ? 'erased' : (useSession.getState().ended ?? 'expired');
  useSession.setState({ parentId: null, ended, ...(ended === 'expired' ? { placeOf: parentId } : NO_PLACE) });
  if (ended !== 'expired') useActiveChildStore.setState({ childId: null });
}

function followTokens(): void {
  const parentId = readTokens()?.parentId ?? null;
  const before = useSession.getState().parentId;
  if (parentId === before) return;
  if (before) {
    // Once signed out, this device would not hear when a deletion that was asked for is done.
    const isGoing = wasErased() || Boolean(queryClient.getQueryData(meQuery.queryKey)?.deletionRequestedAt);
    void withdrawNotices(before).finally(() => isGoing && !readTokens() && forgetParent());
  }
  void wipeOfflineCache().then(() => {
    if (parentId && parentId === readTokens()?.parentId) return openOfflineCache(parentId);
  });
  if (parentId) enter(parentId);
  else if (before) leave(before);
}

/** Runs once, behind the splash screen. */
export async function restoreSession(): Promise<void> {
  const parentId = readTokens()?.parentId ?? null;
  if (wasErased()) await forgetParent().catch(() => undefined);
  await Promise.allSettled([
    watchDevice(),
    restoreServerClock(),
    useSession.persist.rehydrate(),
    useActiveChildStore.persist.rehydrate(),
    parentId ? openOfflineCache(parentId) : wipeOfflineCache(),
  ]);
  useSession.setState({ ready: true, parentId, ended: wasErased() ? 'erased' : null });
  onTokensChange(followTokens);
  keepSendingSignOuts();
}

/** Signs in with the tokens from a password or an e-mail link. The route guards do the rest. */
export const startSession = (tokens: Tokens): void => writeTokens(tokens);

/** The phone forgets everything at once, network or not; the server is told as soon as it can be reached. */
export function signOut(): void {
  const tokens = readTokens();
  useSession.setState({ ended: 'signed_out' });
  writeTokens(null);
  if (tokens) void endOnServer(tokens);
}

/** The parent has read that their account is deleted, so the next person need not. */
export function dismissErasure(): void {
  writeTokens(null);
  useSession.setState({ ended: null });
}

export function useSignIn(): UseMutationResult<Tokens, ApiError, SignInBody> {
  return useAction({
    mutationFn: (body: SignInBody) => postAnonymously<Tokens>('/auth/sign-in', body),
    onSuccess: startSession,
  });
}
