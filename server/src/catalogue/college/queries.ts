import { prepared } from '../../platform/db/prepared';
import type { Db, Row } from '../../platform/db/tables';

const readTerms = prepared((db) => db.selectFrom('terms').selectAll().orderBy('startsOn'));

/** Oldest first. */
export const listTerms = (db: Db): Promise<Row<'terms'>[]> => readTerms(db, {});
