import { randomUUID } from 'node:crypto';
import { sql, type Updateable } from 'kysely';
import { chunks } from '../../platform/db/chunks';
import type { Write } from '../../platform/db/store';
import type { Row } from '../../platform/db/tables';

/** Changes attempts in a way that their watchers must see: the revision rises and held polls wake. */
export async function touchAttempts(
  write: Write,
  attemptIds: readonly string[],
  changes: Updateable<Row<'attempts'>> = {},
): Promise<void> {
  for (const ids of chunks(attemptIds)) {
    const touched = await write.db
      .updateTable('attempts')
      .set({ ...changes, revision: sql`revision + 1` })
      .where('id', 'in', ids)
      .returning('childId')
      .execute();
    for (const { childId } of touched) write.changed.add(`child/${childId}`);
  }
}

/** A finished trial paper's Live says what comes next, so its watchers must see any change to the child's trial. */
export async function touchTrialAttempts(write: Write, trialId: string, ...childIds: string[]): Promise<void> {
  const { db } = write;
  await db
    .updateTable('attempts')
    .set({ revision: sql`revision + 1` })
    .where('trialId', '=', trialId)
    .where('childId', 'in', childIds)
    .execute();
  // Today and Homework say it too, and follow this stamp.
  await db.updateTable('children').set({ marksStamp: randomUUID() }).where('id', 'in', childIds).execute();
  for (const childId of childIds) write.changed.add(`child/${childId}`);
}
