import { randomUUID } from 'node:crypto';
import { chunks } from '../../platform/db/chunks';
import type { Write } from '../../platform/db/store';

/** A new stamp makes every server read these children's classes, past ones too, again for a trial's board. */
export async function restampMembers({ db }: Write, childIds: readonly string[]): Promise<void> {
  for (const ids of chunks(childIds)) {
    await db
      .updateTable('classes')
      .set({ membersStamp: randomUUID() })
      .where('id', 'in', db.selectFrom('memberships').select('classId').where('childId', 'in', ids))
      .execute();
  }
}
