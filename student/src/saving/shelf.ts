import { currentSeat, type Seat } from '../seat';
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
  /** The time of its latest answer, by which it knows that a trial paper is its to hand in. */
  ownAnswerAt(): string | null;
  keepOwnAnswerAt(at: string | null): void;
  /** Writing that waits for the child to choose. */
  versions(): OtherVersion[];
  keepVersion(version: OtherVersion): void;
  dropVersion(version: OtherVersion): void;
}

const UNSENT = 'sit.unsent';
const VERSION = 'sit.version';
const OWN_LAST = 'sit.ownLastAt';
const OWN_ANSWER = 'sit.ownAnswerAt';

/** This page's keys whose events the browser had no room for. */
const unkept = new Set<string>();

const keyOf = (...parts: string[]): string => parts.join(' ');
const keysUnder = (prefix: string, storage = localStorage): string[] =>
  Object.keys(storage).filter((key) => key.startsWith(`${prefix} `));
const eventsAt = (key: string): Unsent[] => JSON.parse(localStorage.getItem(key) ?? '[]');

function store(key: string, value: unknown, storage: Storage): boolean {
  try {
    storage.setItem(key, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}

export interface Shelved {
  key: string;
  attemptId: string;
  trialId: string | undefined;
}

/** With a trial's id, only what is for that trial. */
export function listShelved(childId: string, onlyTrialId?: string): Shelved[] {
  const keys = [UNSENT, VERSION].flatMap((kind) => keysUnder(keyOf(kind, childId)));
  return keys
    .map((key) => {
      const [, , attemptId = '', , trialId] = key.split(' ');
      return { key, attemptId, trialId };
    })
    .filter(({ trialId }) => !onlyTrialId || trialId === onlyTrialId);
}

export const holdsAnswers = ({ childId, trialId }: Seat): boolean =>
  unkept.size > 0 ||
  listShelved(childId, trialId).some(({ key }) => eventsAt(key).some(({ type }) => type === 'answer'));

export function discard(shelved: readonly Shelved[]): void {
  for (const { key } of shelved) localStorage.removeItem(key);
}

/** On a college computer only unsent answers outlast the tab, and nothing is written once the child has signed out. */
export function openShelf(childId: string, attemptId: string, trialId: string | null): Shelf {
  const isAtCollege = currentSeat() !== null;
  const hasLeft = (): boolean => isAtCollege && currentSeat() === null;
  const put = (key: string, value: unknown, storage: Storage): boolean => !hasLeft() && store(key, value, storage);
  const inTab = (kind: string): string | null => JSON.parse(sessionStorage.getItem(keyOf(kind, attemptId)) ?? 'null');
  const unsentKey = keyOf(UNSENT, childId, attemptId);
  // Each page writes under a key of its own, so that two tabs never overwrite each other.
  const ownKey = keyOf(unsentKey, String(Math.random()), ...(trialId ? [trialId] : []));
  const versionsKey = keyOf(VERSION, childId, attemptId);
  const versionsHome = isAtCollege ? sessionStorage : localStorage;
  return {
    take() {
      const keys = hasLeft() ? [] : keysUnder(unsentKey);
      const events = keys.flatMap(eventsAt);
      for (const key of keys) localStorage.removeItem(key);
      return keys.length > 1 ? events.sort((a, b) => a.at.localeCompare(b.at)) : events;
    },
    keep(events) {
      const isWorthKeeping = !isAtCollege || events.some(({ type }) => type === 'answer' || type === 'submit');
      unkept.delete(ownKey);
      if (events.length === 0 || !isWorthKeeping) localStorage.removeItem(ownKey);
      else if (!put(ownKey, events, localStorage)) unkept.add(ownKey);
      return !unkept.has(ownKey);
    },
    ownLastAt: () => inTab(OWN_LAST),
    keepOwnLastAt: (at) => put(keyOf(OWN_LAST, attemptId), at, sessionStorage),
    ownAnswerAt: () => inTab(OWN_ANSWER),
    keepOwnAnswerAt: (at) => put(keyOf(OWN_ANSWER, attemptId), at, sessionStorage),
    versions: () => keysUnder(versionsKey, versionsHome).map((key) => JSON.parse(versionsHome.getItem(key) ?? '')),
    keepVersion: (version) => put(keyOf(versionsKey, version.at), version, versionsHome),
    dropVersion: ({ at }) => versionsHome.removeItem(keyOf(versionsKey, at)),
  };
}
