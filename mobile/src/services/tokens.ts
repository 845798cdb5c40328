import type { Tokens } from '@tracker/core/contract/accounts';

import { vault } from './vault';

const listeners = new Set<() => void>();
const announce = (): void => listeners.forEach((listener) => listener());

export function readTokens(): Tokens | null {
  try {
    const tokens = JSON.parse(vault.read()) as Tokens;
    return tokens.parentId && tokens.refreshToken ? tokens : null;
  } catch {
    return null;
  }
}

export function writeTokens(tokens: Tokens | null): void {
  vault.write(tokens ? JSON.stringify(tokens) : '');
  announce();
}

/** Takes the tokens' place, where every tab and the next start will find it, even if the background task was told. */
const ERASED = 'erased';
export const wasErased = (): boolean => vault.read() === ERASED;

export function noteErasure(): void {
  vault.write(ERASED);
  announce();
}

/** Hears of every sign-in, refresh and sign-out, another browser tab's included. */
export function onTokensChange(listener: () => void): void {
  if (listeners.size === 0) vault.onOutsideChange(announce);
  listeners.add(listener);
}
