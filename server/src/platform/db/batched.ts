import { setTimeout as sleep } from 'node:timers/promises';
import DataLoader from 'dataloader';
import type { Compilable } from 'kysely';
import { inNextTurn } from '../next-turn';
import { prepared } from './prepared';
import type { Db } from './tables';

export const LARGEST_BATCH = 500;
/** Once calls overlap, batches start at least this far apart; a stream of tiny ones would take a whole core. */
const BUSY_SPACING_MS = 5;

/**
 * Merges calls that arrive together, or while the last batch is running, into one. A lone call waits
 * for nothing, and under load the cost of a query or a disk sync is shared. Nothing is cached.
 * `spacingAfter` gives the least time from a batch to the next, for work that costs much and can wait a little.
 */
export function batched<Input, Output>(
  run: (inputs: readonly Input[]) => Promise<(Output | Error)[]>,
  spacingAfter: (inputs: readonly Input[]) => number = () => 0,
): (input: Input) => Promise<Output> {
  let running: Promise<unknown> = Promise.resolve();
  const loader = new DataLoader<Input, Output>(
    (inputs) => {
      const outputs = run(inputs);
      const pause = Math.max(spacingAfter(inputs), inputs.length > 1 ? BUSY_SPACING_MS : 0);
      running = Promise.allSettled([outputs, pause && sleep(pause)]);
      return outputs;
    },
    {
      cache: false,
      maxBatchSize: LARGEST_BATCH,
      batchScheduleFn: (dispatch) => void running.then(() => inNextTurn(dispatch)),
    },
  );
  return (input) => loader.load(input);
}

/** Finds one row by a unique column, sharing a query with the calls that arrive together. */
export function batchedByKey<Column extends string, Found extends Record<Column, string | null>>(
  db: Db,
  column: Column,
  select: (keys: readonly string[]) => Compilable<Found>,
): (key: string) => Promise<Found | undefined> {
  const read = prepared((_db, { keys }: { keys: readonly string[] }) => select(keys));
  return batched(async (keys: readonly string[]) => {
    const rows = await read(db, { keys: [...new Set(keys)] });
    const byKey = new Map<string | null, Found>(rows.map((row) => [row[column], row]));
    return keys.map((key) => byKey.get(key));
  });
}
