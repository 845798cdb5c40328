import type { SetPasswordBody } from '@tracker/core/contract/accounts';
import { sql } from 'kysely';
import type { Store } from '../../platform/db/store';
import { hashPassword } from './passwords';
import { forgetTurns, passwordGuesses } from './throttle';
import { spendMailedToken } from './tokens';

/**
 * Confirms an address or resets a password. Either way the mailbox's owner chooses the password and
 * every sign-in ends, so whoever registered the address, or knew the old password, keeps nothing.
 */
export async function setPassword(store: Store, purpose: 'confirm' | 'reset', body: SetPasswordBody): Promise<void> {
  const passwordHash = await hashPassword(body.password);
  await store.write(async (write) => {
    const { db, now } = write;
    const parentId = await spendMailedToken(write, purpose, body.token);
    const { email } = await db
      .updateTable('parents')
      .set({ passwordHash, confirmedAt: sql`coalesce("confirmedAt", ${now})` })
      .where('id', '=', parentId)
      .returning('email')
      .executeTakeFirstOrThrow();
    await db.deleteFrom('tokens').where('parentId', '=', parentId).where('purpose', '!=', 'unsubscribe').execute();
    write.changed.add(`parent/${parentId}`);
    await db.deleteFrom('mails').where('parentId', '=', parentId).execute();
    await forgetTurns(write, passwordGuesses(email));
  });
}
