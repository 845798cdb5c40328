import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Tokens } from '@tracker/core/contract/accounts';

import { isPassing, retryDelay, toApiError } from './apiError';
import { postAnonymously } from './http';

/** Each sign-out that the server has yet to hear of is a key of its own, so that tabs cannot overwrite each other's. */
export const UNSENT_SIGN_OUT = 'tracker.signOut.';

async function sendSignOuts(): Promise<void> {
  for (const key of await AsyncStorage.getAllKeys()) {
    if (!key.startsWith(UNSENT_SIGN_OUT)) continue;
    await postAnonymously('/auth/revoke', { token: key.slice(UNSENT_SIGN_OUT.length) });
    await AsyncStorage.removeItem(key);
  }
}

let retry: ReturnType<typeof setTimeout> | undefined;

/** A network is often announced before it works, and nothing announces that the server is back. */
function trySending(failures = 0): void {
  clearTimeout(retry);
  sendSignOuts().catch((cause: unknown) => {
    const error = toApiError(cause);
    clearTimeout(retry);
    if (isPassing(error)) retry = setTimeout(() => trySending(failures + 1), retryDelay(failures + 1, error));
  });
}

/** Ends a sign-in on the server, now or when it can next be reached. The first release stored no sign-out token. */
export async function endOnServer({ signOutToken, refreshToken }: Tokens): Promise<void> {
  await AsyncStorage.setItem(UNSENT_SIGN_OUT + (signOutToken ?? refreshToken), 'unsent');
  trySending();
}

/** Tries now, and whenever the network or the app comes back. */
export function keepSendingSignOuts(): void {
  trySending();
  onlineManager.subscribe((isOnline) => isOnline && trySending());
  focusManager.subscribe((isFocused) => isFocused && trySending());
}
