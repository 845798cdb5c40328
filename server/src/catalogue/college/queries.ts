import { prepared } from '../../platform/db/prepared';
import type { Db, Row } from '../../platform/db/tables';
import { together } from '../../platform/db/together';

const readTerms = prepared((db) => db.selectFrom('terms').selectAll().orderBy('startsOn'));
const readTogether = together(async (db) => new Map([['all', await readTerms(db, {})]]));

/** Oldest first. */
export const listTerms = (db: Db): Promise<Row<'terms'>[]> => readTogether(db, 'all');
