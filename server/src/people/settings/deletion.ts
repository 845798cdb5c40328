import { randomUUID } from 'node:crypto';
import { touchAttempts } from '../../sitting/attempts/touch-attempts';
import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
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
export async function completeDeletion(write: Write, requestId: string, dataDir: string): Promise<void> {
  const { db } = write;
  const { parentId } = await findById(db, 'deletionRequests', requestId);
  if (parentId === null) return;
  const reminded = await db
    .selectFrom('reminders')
    .select('attemptId')
    .distinct()
    .where('parentId', '=', parentId)
    .execute();
  await discardOutboxMail(
    dataDir,
    await db.deleteFrom('parents').where('id', '=', parentId).returning('email').execute(),
  );
  await touchAttempts(
    write,
    reminded.map(({ attemptId }) => attemptId),
  );
}
