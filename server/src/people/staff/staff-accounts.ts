import type { MailReply, SetPasswordBody, SignInBody } from '@tracker/core/contract/accounts';
import type { Store, Write } from '../../platform/db/store';
import type { Db, Row } from '../../platform/db/tables';
import { Refusal } from '../../platform/http/refusal';
import { digest } from '../../platform/secrets';
import { hashPassword } from '../accounts/passwords';
import { signInByPassword, type Accounts } from '../accounts/sign-in';
import { forgetTurns } from '../accounts/throttle';
import { deadLink } from '../accounts/tokens';
import { withinMailLimit } from '../mail/queue-mail';

export const findStaffByEmail = (db: Db, email: string): Promise<Row<'staff'> | undefined> =>
  db.selectFrom('staff').selectAll().where('email', '=', email).executeTakeFirst();

/** Counted apart from a parent's at the same address, which is another account with another password. */
const STAFF: Accounts<Row<'staff'>> = { find: findStaffByEmail, guessesAt: (email) => `staff password ${email}` };

export const signInStaff = <Started>(
  store: Store,
  body: SignInBody,
  start: (write: Write, staffId: string) => Promise<Started>,
): Promise<Started> =>
  signInByPassword(store, STAFF, body, (write, { id }) => start(write, id)).catch((error: unknown) => {
    throw error instanceof Refusal ? error.about('password') : error;
  });

/** Mails the link that sets a password: an invitation, until it has been accepted. An unknown address is sent nothing. */
export const requestStaffMail = (write: Write, email: string): Promise<MailReply> =>
  withinMailLimit(write, email, async () => {
    const { db, now } = write;
    await db
      .updateTable('staff')
      .set({ mailAskedAt: now, mailDueAt: now, mailTries: 0 })
      .where('email', '=', email)
      .execute();
  });

/** Whose a mailed link is, without spending it. A dead one is refused. */
export async function checkStaffLink({ db, now }: Pick<Write, 'db' | 'now'>, token: string): Promise<Row<'staff'>> {
  const found = await db
    .selectFrom('staff')
    .selectAll()
    .where('linkHash', '=', digest(token))
    .where('linkExpiresAt', '>', now)
    .executeTakeFirst();
  if (!found) throw deadLink();
  return found;
}

/** Accepts an invitation or resets a password. Every sign-in ends, so whoever knew the old one keeps nothing. */
export async function setStaffPassword(store: Store, { token, password }: SetPasswordBody): Promise<void> {
  const passwordHash = await hashPassword(password);
  await store.write(async (write) => {
    const { db } = write;
    const { id, email } = await checkStaffLink(write, token);
    await db
      .updateTable('staff')
      .set({ passwordHash, linkHash: null, linkExpiresAt: null, mailDueAt: null })
      .where('id', '=', id)
      .execute();
    await db.deleteFrom('deskSignIns').where('staffId', '=', id).execute();
    await forgetTurns(write, STAFF.guessesAt(email));
  });
}
