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
