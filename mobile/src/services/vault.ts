import * as SecureStore from 'expo-secure-store';

import { VAULT_KEY } from './vaultKey';

/** The background task reads the tokens while the phone is locked. They never go into a backup. */
const options: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

let held: string | undefined;

/** Holds one secret string; the empty string is none. */
export const vault = {
  read: (): string => (held ??= SecureStore.getItem(VAULT_KEY, options) ?? ''),
  write(secret: string): void {
    held = secret;
    SecureStore.setItem(VAULT_KEY, secret, options);
  },
  /** On a phone, nothing else writes to it. */
  onOutsideChange(_listener: () => void): void {},
};
