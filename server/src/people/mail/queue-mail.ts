import { randomUUID } from 'node:crypto';
import type { Write } from '../../platform/db/store';
import type { MailKind } from '../../platform/db/tables';
import { takeTurn } from '../accounts/throttle';

const MAILS_PER_WINDOW = 5;

/** Past the mailbox's limit it does nothing, silently: a refusal would show that the address has an account. */
export async function queueMail(write: Write, parentId: string, kind: MailKind): Promise<void> {
  if ((await takeTurn(write, `mail ${parentId}`, MAILS_PER_WINDOW)) > 0) return;
  const { db, now } = write;
  // One waiting mail of a kind is enough, and keeps an outage from ending in a flood.
  await db
    .deleteFrom('mails')
    .where('parentId', '=', parentId)
    .where('kind', '=', kind)
    .where('tries', '>', 0)
    .execute();
  await db
    .insertInto('mails')
    .values({ id: randomUUID(), parentId, kind, createdAt: now, dueAt: now, tries: 0 })
    .execute();
}
