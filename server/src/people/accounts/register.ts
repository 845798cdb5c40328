import { randomUUID } from 'node:crypto';
import type { MailReply, RegisterBody } from '@tracker/core/contract/accounts';
import type { Store } from '../../platform/db/store';
import { upsert } from '../../platform/db/upsert';
import { queueMail, withinMailLimit } from '../mail/queue-mail';
import { hashPassword } from './passwords';
import { findParentByEmail } from './queries';

export const NEW_PARENT = {
  confirmedAt: null,
  tourSeen: 0,
  pushToken: null,
  paperStarted: 1,
  stalled: 1,
  challengeDeadline: 1,
  challengeReport: 1,
} as const;

/** Ends alike for a new address and a known one, and never changes a confirmed account. */
export async function register(store: Store, { email, password, displayName }: RegisterBody): Promise<MailReply> {
  const passwordHash = await hashPassword(password);
  return store.write((write) =>
    withinMailLimit(write, email, async () => {
      const known = await findParentByEmail(write.db, email);
      if (known?.confirmedAt) return queueMail(write, known.id, 'already_registered');
      const id = known?.id ?? randomUUID();
      await upsert(write.db, 'parents', [
        { ...NEW_PARENT, id, email, displayName, passwordHash, createdAt: write.now },
      ]);
      await queueMail(write, id, 'confirm');
    }),
  );
}
