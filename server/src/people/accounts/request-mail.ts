import type { Write } from '../../platform/db/store';
import { queueMail } from '../mail/queue-mail';
import { findParentByEmail } from './queries';

/** Whatever an unconfirmed address asks for, it is sent the confirmation. An unknown one is sent nothing. */
export async function requestMail(write: Write, email: string, kind: 'confirm' | 'sign_in' | 'reset'): Promise<void> {
  const parent = await findParentByEmail(write.db, email);
  if (!parent) return;
  if (parent.confirmedAt === null) await queueMail(write, parent.id, 'confirm');
  else if (kind !== 'confirm') await queueMail(write, parent.id, kind);
}
