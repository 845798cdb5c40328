import type { Unsent } from './unsent';

/** Where one attempt's unsent events wait out a reload or a closed tab. */
export interface Shelf {
  /** Also takes over what other pages left. If one is still open and sends them too, no harm is done. */
  take(): Unsent[];
  /** False when the browser has no room. */
  keep(events: readonly Unsent[]): boolean;
}

const keyOf = (...parts: string[]): string => ['sit.unsent', ...parts].join(' ');
const keysUnder = (...parts: string[]): string[] =>
  Object.keys(localStorage).filter((key) => key.startsWith(keyOf(...parts, '')));

export const attemptsOnShelves = (childId: string): string[] => [
  ...new Set(keysUnder(childId).map((key) => key.split(' ')[2] ?? '')),
];

export function openShelf(childId: string, attemptId: string): Shelf {
  // Each page writes under a key of its own, so that two tabs never overwrite each other.
  const ownKey = keyOf(childId, attemptId, String(Math.random()));
  return {
    take() {
      const keys = keysUnder(childId, attemptId);
      const events = keys.flatMap((key): Unsent[] => JSON.parse(localStorage.getItem(key) ?? '[]'));
      for (const key of keys) localStorage.removeItem(key);
      return keys.length > 1 ? events.sort((a, b) => a.at.localeCompare(b.at)) : events;
    },
    keep(events) {
      try {
        if (events.length > 0) localStorage.setItem(ownKey, JSON.stringify(events));
        else localStorage.removeItem(ownKey);
        return true;
      } catch {
        return false;
      }
    },
  };
}
