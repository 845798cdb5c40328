import { setTimeout as sleep } from 'node:timers/promises';
import DataLoader from 'dataloader';

const LARGEST_BATCH = 500;
/** Once calls overlap, batches start at least this far apart; a stream of tiny ones would take a whole core. */
const BUSY_SPACING_MS = 5;

/**
 * Merges calls that arrive together, or while the last batch is running, into one. A lone call waits
 * for nothing, and under load the cost of a query or a disk sync is shared. Nothing is cached.
 */
export function batched<Input, Output>(
  run: (inputs: readonly Input[]) => Promise<(Output | Error)[]>,
): (input: Input) => Promise<Output> {
  let running: Promise<unknown> = Promise.resolve();
  const loader = new DataLoader<Input, Output>(
    (inputs) => {
      const outputs = run(inputs);
      running = Promise.allSettled([outputs, inputs.length > 1 && sleep(BUSY_SPACING_MS)]);
      return outputs;
    },
    {
      cache: false,
      maxBatchSize: LARGEST_BATCH,
      batchScheduleFn: (dispatch) => void running.then(() => setImmediate(dispatch)),
    },
  );
  return (input) => loader.load(input);
}

/** Finds one row by a unique column, sharing a query with the calls that arrive together. */
export function batchedByKey<Column extends string, Found extends Record<Column, string | null>>(
  column: Column,
  select: (keys: readonly string[]) => Promise<Found[]>,
): (key: string) => Promise<Found | undefined> {
  return batched(async (keys: readonly string[]) => {
    const byKey = new Map<string | null, Found>((await select(keys)).map((row) => [row[column], row]));
    return keys.map((key) => byKey.get(key));
  });
}
