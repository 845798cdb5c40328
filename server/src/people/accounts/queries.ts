import type { Db, Row } from '../../platform/db/tables';

export const findParentByEmail = (db: Db, email: string): Promise<Row<'parents'> | undefined> =>
  db.selectFrom('parents').selectAll().where('email', '=', email).executeTakeFirst();
