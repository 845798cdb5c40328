import { sql } from 'kysely';
import type { AnyDb, AnyRow } from './tables';

/** Every row of a table in key order, a page at a time, so that memory does not grow with the table. */
export async function* pagesOf(db: AnyDb, table: string, key: readonly string[], size = 500): AsyncGenerator<AnyRow[]> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const first = db.selectFrom(table).selectAll().orderBy(columns).limit(size);
  let rows = await first.execute();
  while (rows.length > 0) {
    const last = sql.join(key.map((column) => rows.at(-1)?.[column]));
    yield rows;
    rows = await first.where(sql<boolean>`(${columns}) > (${last})`).execute();
  }
}
