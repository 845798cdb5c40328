import { randomUUID } from 'node:crypto';
import type { MailReply } from '@tracker/core/contract/accounts';
import { MAIL_LIMIT } from '@tracker/core/rules/mail-limit';
import { MINUTE, SECOND } from '@tracker/core/rules/time';
import type { Write } from '../../platform/db/store';
import type { MailKind } from '../../platform/db/tables';
import { takeTurn } from '../accounts/throttle';

/**
 * Runs `queue` unless the address has reached its limit, and otherwise says how long to wait. Every request counts,
 * mailed or not, so the reply does not show whether the address has an account.
 */
export async function withinMailLimit(write: Write, email: string, queue: () => Promise<void>): Promise<MailReply> {
  const wait = await takeTurn(write, `mail ${email}`, MAIL_LIMIT.mails, MAIL_LIMIT.minutes * MINUTE);
  if (wait > 0) return { waitSeconds: Math.ceil(wait / SECOND) };
  await queue();
  return {};
}

/** Call it from `withinMailLimit`. */
export async function queueMail({ db, now }: Write, parentId: string, kind: MailKind): Promise<void> {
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
