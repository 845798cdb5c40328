import type { vault as phoneVault } from './vault';
import { VAULT_KEY } from './vaultKey';

/** Tabs share one rotating refresh token, so each read goes to storage and never to a copy. */
export const vault: typeof phoneVault = {
  read: () => localStorage.getItem(VAULT_KEY) ?? '',
  write: (secret) => (secret ? localStorage.setItem(VAULT_KEY, secret) : localStorage.removeItem(VAULT_KEY)),
  onOutsideChange: (listener) =>
    window.addEventListener('storage', ({ key }) => {
      if (key === VAULT_KEY || key === null) listener();
    }),
};
