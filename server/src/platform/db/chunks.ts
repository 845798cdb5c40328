import { setImmediate } from 'node:timers/promises';

/** Few enough rows that the widest table stays under both engines' limits on parameters. */
const ROWS_PER_STATEMENT = 1_000;

/** An empty list gives no chunk, so a loop over it runs no statement. */
export function* chunks<Item>(items: readonly Item[], size = ROWS_PER_STATEMENT): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Runs a query that takes a list, however long the list is. */
export async function selectInChunks<Key, Result>(
  keys: Iterable<Key>,
  select: (keys: Key[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[][] = [];
  for (const chunk of chunks([...new Set(keys)])) {
    // SQLite answers without a turn of the event loop.
    if (results.length > 0) await setImmediate();
    results.push(await select(chunk));
  }
  return results.flat();
}
