import type { MailReply } from '@tracker/core/contract/accounts';
import type { Write } from '../../platform/db/store';
import { queueMail, withinMailLimit } from '../mail/queue-mail';
import { findParentByEmail } from './queries';

/** Whatever an unconfirmed address asks for, it is sent the confirmation. An unknown one is sent nothing. */
export function requestMail(write: Write, email: string, kind: 'confirm' | 'sign_in' | 'reset'): Promise<MailReply> {
  return withinMailLimit(write, email, async () => {
    const parent = await findParentByEmail(write.db, email);
    if (!parent) return;
    if (parent.confirmedAt === null) await queueMail(write, parent.id, 'confirm');
    else if (kind !== 'confirm') await queueMail(write, parent.id, kind);
  });
}
