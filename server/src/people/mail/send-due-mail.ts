import { DAY, MINUTE, SECOND } from '@tracker/core/rules/time';
import type { Write } from '../../platform/db/store';
import type { Db, Row } from '../../platform/db/tables';
import type { Services } from '../../platform/services';
import { issueToken } from '../accounts/tokens';
import { deliver } from './deliver';
import { MESSAGES, type Message } from './messages';

const AT_ONCE = 10;
const GIVE_UP_AFTER = DAY;
/** Longer than a send may take, so that another server does not send the same mail meanwhile. */
const LEASE = 2 * MINUTE;
const retryDelay = (tries: number): number => Math.min(5 * SECOND * 2 ** tries, 10 * MINUTE);

interface Claimed {
  mail: Row<'mails'>;
  to: string;
  message: Message;
}

const listDue = (db: Db, now: number): Promise<(Row<'mails'> & { email: string })[]> =>
  db
    .selectFrom('mails')
    .innerJoin('parents', 'parents.id', 'mails.parentId')
    .selectAll('mails')
    .select('email')
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(AT_ONCE)
    .execute();

async function claimDue(write: Write, publicUrl: string): Promise<Claimed[]> {
  const { db, now } = write;
  await db
    .deleteFrom('mails')
    .where('createdAt', '<=', now - GIVE_UP_AFTER)
    .execute();
  const claimed: Claimed[] = [];
  for (const { email, ...mail } of await listDue(db, now)) {
    await db
      .updateTable('mails')
      .set({ dueAt: now + LEASE, tries: mail.tries + 1 })
      .where('id', '=', mail.id)
      .execute();
    const token = mail.kind === 'already_registered' ? '' : await issueToken(write, mail.kind, mail.parentId);
    claimed.push({ mail, to: email, message: MESSAGES[mail.kind](publicUrl, token) });
  }
  return claimed;
}

async function send({ store, clock, config }: Services, { mail, to, message }: Claimed): Promise<void> {
  try {
    await deliver(config, to, message, clock());
  } catch (error) {
    await store.write(({ db, now }) =>
      db
        .updateTable('mails')
        .set({ dueAt: now + retryDelay(mail.tries) })
        .where('id', '=', mail.id)
        .execute(),
    );
    // A mail server's own words often quote the address, which stays out of the log.
    const { code, responseCode } = error as { code?: string; responseCode?: number };
    throw new Error(`Mail could not be sent and will be retried (${responseCode ?? code}); check SMTP_URL`);
  }
  await store.write(({ db }) => db.deleteFrom('mails').where('id', '=', mail.id).execute());
}

export async function sendDueMail(services: Services): Promise<void> {
  const { store, clock, config } = services;
  while ((await listDue(store.db, clock())).length > 0) {
    const claimed = await store.write((write) => claimDue(write, config.publicUrl));
    const outcomes = await Promise.allSettled(claimed.map((mail) => send(services, mail)));
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
  }
}
