import DataLoader from 'dataloader';
import { groupBy } from '../group-by';
import { LARGEST_BATCH } from './batched';
import type { Db } from './tables';

interface Ask<Given> {
  key: string;
  given: Given;
}

/**
 * Makes a read of one key's rows from a read of several keys'. Calls that are made in one go, with the same other
 * arguments, share a query. Unlike `batched` it never waits, so it serves inside a write too.
 */
export function together<Found, Given extends unknown[]>(
  read: (db: Db, keys: string[], ...given: Given) => Promise<Map<string, Found[]>>,
): (db: Db, key: string, ...given: Given) => Promise<Found[]> {
  async function readAll(db: Db, asks: readonly Ask<Given>[]): Promise<(Found[] | Error)[]> {
    const answers = new Map<Ask<Given>, Found[] | Error>();
    const groups = [...groupBy(asks, ({ given }) => JSON.stringify(given)).values()];
    const readings = groups.map(async (alike) => {
      const [{ given }] = alike as [Ask<Given>];
      const found = await read(db, [...new Set(alike.map(({ key }) => key))], ...given).catch((error: Error) => error);
      for (const ask of alike) answers.set(ask, found instanceof Map ? [...(found.get(ask.key) ?? [])] : found);
    });
    await Promise.all(readings);
    return asks.map((ask) => answers.get(ask) ?? []);
  }

  const loaders = new WeakMap<Db, DataLoader<Ask<Given>, Found[]>>();
  return (db, key, ...given) => {
    const loader =
      loaders.get(db) ?? new DataLoader((asks) => readAll(db, asks), { cache: false, maxBatchSize: LARGEST_BATCH });
    loaders.set(db, loader);
    return loader.load({ key, given });
  };
}
