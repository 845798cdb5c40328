import type { Row } from '../../platform/db/tables';
import type { Services } from '../../platform/services';
import { issueToken } from '../accounts/tokens';
import { drainMail, type MailQueue } from './drain';
import { MESSAGES } from './messages';

const ACCOUNT_MAIL: MailQueue<Row<'mails'> & { email: string }> = {
  listDue: (db, now, limit) =>
    db
      .selectFrom('mails')
      .innerJoin('parents', 'parents.id', 'mails.parentId')
      .selectAll('mails')
      .select('email')
      .where('dueAt', '<=', now)
      .orderBy('dueAt')
      .limit(limit)
      .execute(),
  compose: async (write, { kind, parentId }, publicUrl) =>
    MESSAGES[kind](publicUrl, kind === 'already_registered' ? '' : await issueToken(write, kind, parentId)),
  postpone: ({ db }, { id }, next) => db.updateTable('mails').set(next).where('id', '=', id).execute(),
  remove: ({ db }, { id }) => db.deleteFrom('mails').where('id', '=', id).execute(),
};

export const sendDueMail = (services: Services): Promise<void> => drainMail(services, ACCOUNT_MAIL);
