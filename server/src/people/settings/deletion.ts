import { randomUUID } from 'node:crypto';
import type { Write } from '../../platform/db/store';
import { noteErasedSignIns } from '../accounts/erased-sign-ins';
import { discardOutboxMail } from '../mail/deliver';

/** Asking again while one is pending changes nothing. */
export async function requestDeletion({ db, now }: Write, parentId: string): Promise<void> {
  await db
    .insertInto('deletionRequests')
    .values({ id: randomUUID(), parentId, requestedAt: now })
    .onConflict((conflict) => conflict.column('parentId').doNothing())
    .execute();
}

/** The schema cascades to the parent's sign-ins, links, notices, reminders and mail. The child's results stay. */
export async function eraseParent(write: Write, parentId: string, dataDir: string): Promise<void> {
  const { db, changed } = write;
  await noteErasedSignIns(write, parentId);
  changed.add(`parent/${parentId}`);
  const erased = await db.deleteFrom('parents').where('id', '=', parentId).returning('email').execute();
  await discardOutboxMail(dataDir, erased);
}
