import { backOff } from '@tracker/core/rules/back-off';
import { SECOND } from '@tracker/core/rules/time';
import { Refused } from './api';

const PATIENCE = 2 * SECOND;

export interface Trying {
  signal?: AbortSignal;
  onFailure?: () => void;
}

const pauses = new Set<() => void>();

/** Ends every pause, for when the network has returned. */
export function retryNow(): void {
  for (const end of pauses) end();
}

export function pause(milliseconds: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const end = (): void => {
      clearTimeout(timer);
      pauses.delete(end);
      signal?.removeEventListener('abort', end);
      resolve();
    };
    const timer = setTimeout(end, signal?.aborted ? 0 : milliseconds);
    pauses.add(end);
    signal?.addEventListener('abort', end);
  });
}

/** Rejects only when the server refuses, or `signal` aborts. */
export async function keepTrying<Result>(
  call: () => Promise<Result>,
  { signal, onFailure }: Trying = {},
): Promise<Result> {
  for (let failures = 1; ; failures += 1) {
    signal?.throwIfAborted();
    try {
      return await call();
    } catch (error) {
      if (error instanceof Refused || signal?.aborted) throw error;
      onFailure?.();
    }
    await pause(backOff(failures), signal);
  }
}

/** The server's reply; or, when that fails or is slow, what the browser kept. A refusal is never covered up. */
export async function freshOrKept<Data>(
  fresh: Promise<Data>,
  kept: () => Promise<Data | undefined> | Data | undefined,
): Promise<Data> {
  const reply = fresh.catch((error: unknown) => {
    if (error instanceof Refused) throw error;
  });
  return (await Promise.race([reply, pause(PATIENCE)])) ?? (await kept()) ?? fresh;
}
