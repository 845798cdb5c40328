import { setImmediate } from 'node:timers/promises';

const LONGEST_TURN_MS = 10;

/** Like `map`, but other requests are served along the way. Quick work waits for nothing. */
export async function mapPaced<Item, Result>(
  items: readonly Item[],
  change: (item: Item, position: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let turnStartedAt = performance.now();
  for (const item of items) {
    if (performance.now() - turnStartedAt > LONGEST_TURN_MS) {
      await setImmediate();
      turnStartedAt = performance.now();
    }
    results.push(change(item, results.length));
  }
  return results;
}
