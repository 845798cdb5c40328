import type { vault as phoneVault } from './vault';

const KEY = 'tracker.tokens';

/** Tabs share one rotating refresh token, so each read goes to storage and never to a copy. */
export const vault: typeof phoneVault = {
  read: () => localStorage.getItem(KEY) ?? '',
  write: (secret) => (secret ? localStorage.setItem(KEY, secret) : localStorage.removeItem(KEY)),
  onOutsideChange: (listener) =>
    window.addEventListener('storage', ({ key }) => {
      if (key === KEY || key === null) listener();
    }),
};
