import { backOff } from '@tracker/core/rules/back-off';
import { Refused } from './api';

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
  { signal, onFailure }: { signal?: AbortSignal; onFailure?: () => void } = {},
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
