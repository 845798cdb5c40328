import type { Db, Row } from '../../platform/db/tables';

/** Oldest first. */
export const listTerms = (db: Db): Promise<Row<'terms'>[]> =>
  db.selectFrom('terms').selectAll().orderBy('startsOn').execute();
