import { randomUUID } from 'node:crypto';
import { chunks } from '../../platform/db/chunks';
import type { Write } from '../../platform/db/store';

/** A new stamp makes every server read these papers' results again for a trial's bands, medians and boards. */
export async function restampPapers({ db }: Write, paperIds: readonly string[]): Promise<void> {
  for (const ids of chunks(paperIds)) {
    await db.updateTable('papers').set({ marksStamp: randomUUID() }).where('id', 'in', ids).execute();
  }
}
