import { setImmediate } from 'node:timers/promises';

const ITEMS_PER_TURN = 500;

/** Like `map`, but other requests are served along the way. A short list waits for nothing. */
export async function mapPaced<Item, Result>(
  items: readonly Item[],
  change: (item: Item, position: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.push(change(item, results.length)) % ITEMS_PER_TURN === 0) await setImmediate();
  }
  return results;
}
