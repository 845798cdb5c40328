import { DAY } from '@tracker/core/rules/time';
import type { Services } from '../../platform/services';
import { discardOutboxMail } from '../mail/deliver';

/** An address that nobody proved may be a stranger's typing, so it is not kept. */
const UNCONFIRMED_KEPT = 30 * DAY;

export function deleteExpiredRows({ store, config }: Services): Promise<void> {
  return store.write(async ({ db, now }) => {
    await db.deleteFrom('tokens').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('throttles').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('erasedSignIns').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('deskSignIns').where('expiresAt', '<=', now).execute();
    const unconfirmed = await db
      .deleteFrom('parents')
      .where('confirmedAt', 'is', null)
      .where('createdAt', '<=', now - UNCONFIRMED_KEPT)
      .where('id', 'not in', db.selectFrom('tokens').select('parentId').where('purpose', '=', 'confirm'))
      .where('id', 'not in', db.selectFrom('mails').select('parentId'))
      .returning('email')
      .execute();
    await discardOutboxMail(config.dataDir, unconfirmed);
  });
}
