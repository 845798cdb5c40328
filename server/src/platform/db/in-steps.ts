import { setImmediate } from 'node:timers/promises';
import type { Store, Write } from './store';
import type { Db } from './tables';

/**
 * Works through a stored backlog in short writes, with other writes and requests in between. `findNext` is asked again
 * inside each write, since another server may have taken that step.
 */
export async function inSteps<Step>(
  store: Store,
  findNext: (db: Db) => Promise<Step | undefined>,
  take: (write: Write, step: Step) => Promise<void>,
): Promise<void> {
  while (await findNext(store.db)) {
    await setImmediate();
    await store.write(async (write) => {
      const step = await findNext(write.db);
      if (step) await take(write, step);
    });
  }
}
