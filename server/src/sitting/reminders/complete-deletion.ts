import { eraseParent } from '../../people/settings/deletion';
import { recordDeed, type Doer } from '../../people/staff/deeds';
import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
import { touchAttempts } from '../attempts/touch-attempts';

/** Erases the parent who asked. Their reminders go with them, which whoever is watching those papers must see. */
export async function completeDeletion(write: Write, requestId: string, dataDir: string, doer: Doer): Promise<void> {
  const { db } = write;
  const { parentId } = await findById(db, 'deletionRequests', requestId);
  if (parentId === null) return;
  const reminders = await db.selectFrom('reminders').select('attemptId').where('parentId', '=', parentId).execute();
  await eraseParent(write, parentId, dataDir);
  await recordDeed(write, doer, { kind: 'erased_parent' });
  await touchAttempts(write, [...new Set(reminders.map(({ attemptId }) => attemptId))]);
}
