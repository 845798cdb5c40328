import type { OtherVersion } from './reconcile';
import type { Unsent } from './unsent';

/** Where one attempt's unsent events wait out a reload or a closed tab. */
export interface Shelf {
  /** Also takes over what other pages left. If one is still open and sends them too, no harm is done. */
  take(): Unsent[];
  /** False when the browser has no room. */
  keep(events: readonly Unsent[]): boolean;
  /** The time of this tab's latest event, by which it knows after a reload that it was the page in use. */
  ownLastAt(): string | null;
  keepOwnLastAt(at: string): void;
  /** Writing that waits for the child to choose. */
  versions(): OtherVersion[];
  keepVersion(version: OtherVersion): void;
  dropVersion(version: OtherVersion): void;
}

const UNSENT = 'sit.unsent';
const VERSION = 'sit.version';
const OWN_LAST = 'sit.ownLastAt';

const keyOf = (...parts: string[]): string => parts.join(' ');
const keysUnder = (...parts: string[]): string[] =>
  Object.keys(localStorage).filter((key) => key.startsWith(keyOf(...parts, '')));

function store(key: string, value: unknown, storage = localStorage): boolean {
  try {
    storage.setItem(key, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}

export const attemptsOnShelves = (childId: string): string[] => [
  ...new Set([UNSENT, VERSION].flatMap((kind) => keysUnder(kind, childId)).map((key) => key.split(' ')[2] ?? '')),
];

export function openShelf(childId: string, attemptId: string): Shelf {
  // Each page writes under a key of its own, so that two tabs never overwrite each other.
  const ownKey = keyOf(UNSENT, childId, attemptId, String(Math.random()));
  const versionKey = ({ at }: OtherVersion): string => keyOf(VERSION, childId, attemptId, at);
  return {
    take() {
      const keys = keysUnder(UNSENT, childId, attemptId);
      const events = keys.flatMap((key): Unsent[] => JSON.parse(localStorage.getItem(key) ?? '[]'));
      for (const key of keys) localStorage.removeItem(key);
      return keys.length > 1 ? events.sort((a, b) => a.at.localeCompare(b.at)) : events;
    },
    keep(events) {
      if (events.length > 0) return store(ownKey, events);
      localStorage.removeItem(ownKey);
      return true;
    },
    ownLastAt: () => JSON.parse(sessionStorage.getItem(keyOf(OWN_LAST, attemptId)) ?? 'null'),
    keepOwnLastAt: (at) => store(keyOf(OWN_LAST, attemptId), at, sessionStorage),
    versions: () => keysUnder(VERSION, childId, attemptId).map((key) => JSON.parse(localStorage.getItem(key) ?? '')),
    keepVersion: (version) => store(versionKey(version), version),
    dropVersion: (version) => localStorage.removeItem(versionKey(version)),
  };
}
