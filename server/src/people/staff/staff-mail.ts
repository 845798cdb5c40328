import { DAY } from '@tracker/core/rules/time';
import type { StaffRole } from '../../platform/db/tables';
import { digest, newSecret } from '../../platform/secrets';
import type { Services } from '../../platform/services';
import { LIFETIME } from '../accounts/tokens';
import { drainMail, type MailQueue } from '../mail/drain';
import { IGNORE, type Message } from '../mail/messages';

export const INVITATION_DAYS = 7;

const AS: Record<StaffRole, string> = { office: 'one of the office', tutor: 'a tutor', marker: 'a marker' };

const invitation = (link: string, role: StaffRole): Message => ({
  subject: "Your invitation to the college's course desk",
  text:
    `Your college has invited you to its Test Tracker course desk, as ${AS[role]}.\n` +
    `Open this link within ${INVITATION_DAYS} days to choose your password:\n\n${link}\n\n` +
    'If you are also a parent here, that account and its password stay as they are.\n',
});

const reset = (link: string): Message => ({
  subject: 'Reset your course desk password',
  text: `Open this link within an hour to choose a new password for the course desk:\n\n${link}\n\n${IGNORE}\n`,
});

interface Waiting {
  id: string;
  email: string;
  role: StaffRole;
  passwordHash: string | null;
  createdAt: number;
  tries: number;
}

/** A link is made at sending, so no secret is stored in the clear. It replaces the person's last one. */
const STAFF_MAIL: MailQueue<Waiting> = {
  listDue: (db, now, limit) =>
    db
      .selectFrom('staff')
      .select(['id', 'email', 'role', 'passwordHash', 'mailAskedAt as createdAt', 'mailTries as tries'])
      .where('mailDueAt', '<=', now)
      .orderBy('mailDueAt')
      .limit(limit)
      .$castTo<Waiting>()
      .execute(),
  async compose({ db, now }, { id, role, passwordHash }, publicUrl) {
    const token = newSecret();
    const linkExpiresAt = now + (passwordHash ? LIFETIME.reset : INVITATION_DAYS * DAY);
    await db
      .updateTable('staff')
      .set({ linkHash: digest(token), linkExpiresAt })
      .where('id', '=', id)
      .execute();
    const link = `${publicUrl}/desk/password?token=${token}`;
    return passwordHash ? reset(link) : invitation(link, role);
  },
  postpone: ({ db }, { id }, { dueAt, tries }) =>
    db.updateTable('staff').set({ mailDueAt: dueAt, mailTries: tries }).where('id', '=', id).execute(),
  remove: ({ db }, { id }) => db.updateTable('staff').set({ mailDueAt: null }).where('id', '=', id).execute(),
};

export const sendStaffMail = (services: Services): Promise<void> => drainMail(services, STAFF_MAIL);
