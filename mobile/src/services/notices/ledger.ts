import AsyncStorage from '@react-native-async-storage/async-storage';

import { readTokens } from '../tokens';

const KEY = 'tracker.notices';

/** What this phone has already told one parent, so that nothing is raised twice, even after a restart. */
export interface Ledger {
  parentId: string;
  cursor: number | null;
  /** The reminders handed to the system: when each falls due, by id. */
  scheduled: Record<string, number>;
}

async function readLedger(parentId: string): Promise<Ledger> {
  const blank: Ledger = { parentId, cursor: null, scheduled: {} };
  try {
    const stored = JSON.parse((await AsyncStorage.getItem(KEY)) ?? '') as Ledger;
    return stored.parentId === parentId ? { ...blank, ...stored } : blank;
  } catch {
    return blank;
  }
}

export const writeLedger = (ledger: Ledger): Promise<void> => AsyncStorage.setItem(KEY, JSON.stringify(ledger));

let lastTurn: Promise<unknown> = Promise.resolve();

/** The poll, the background task and the scheduler take turns. With nobody signed in, nothing runs. */
export function withLedger(work: (ledger: Ledger) => Promise<void>, parentId = readTokens()?.parentId): Promise<void> {
  const turn = lastTurn.then(async () => (parentId ? work(await readLedger(parentId)) : undefined));
  lastTurn = turn.catch(() => undefined);
  return turn;
}

export async function readCursor(): Promise<number | undefined> {
  return (await readLedger(readTokens()?.parentId ?? '')).cursor ?? undefined;
}

export const deadlineId = (childId: string, assignmentId: string | null): string =>
  `deadline/${childId}/${assignmentId}`;
