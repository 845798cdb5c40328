import type { Write } from '../../platform/db/store';
import type { Db } from '../../platform/db/tables';
import { digest } from '../../platform/secrets';

/** No address is left to write to after an erasure, so each phone learns of it at its next refresh. */
export async function noteErasedSignIns({ db }: Write, parentId: string): Promise<void> {
  await db
    .insertInto('erasedSignIns')
    .columns(['hash', 'expiresAt'])
    .expression(
      db
        .selectFrom('tokens')
        .select(['hash', 'expiresAt'])
        .where('parentId', '=', parentId)
        .where('purpose', '=', 'refresh'),
    )
    .execute();
}

export async function wasErased(db: Db, refreshToken: string): Promise<boolean> {
  const found = db.selectFrom('erasedSignIns').select('hash').where('hash', '=', digest(refreshToken));
  return (await found.executeTakeFirst()) !== undefined;
}
