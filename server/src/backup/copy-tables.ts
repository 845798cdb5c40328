import { sql, type Kysely } from 'kysely';
import { TABLE_KEYS } from '../platform/db/table-keys';
import type { Db } from '../platform/db/tables';

type AnyRow = Record<string, unknown>;
type AnyDb = Kysely<Record<string, AnyRow>>;

const ROWS_PER_PAGE = 500;
/** An image may be 5 MB. */
const IMAGES_PER_PAGE = 5;

async function* pagesOf(db: AnyDb, table: string, key: string[]): AsyncGenerator<AnyRow[]> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const first = db
    .selectFrom(table)
    .selectAll()
    .orderBy(columns)
    .limit(table === 'images' ? IMAGES_PER_PAGE : ROWS_PER_PAGE);
  let rows = await first.execute();
  while (rows.length > 0) {
    yield rows;
    const last = sql.join(key.map((column) => rows.at(-1)?.[column]));
    rows = await first.where(sql<boolean>`(${columns}) > (${last})`).execute();
  }
}

/** Copies every row between two databases of one format, on either engine, and returns how many. */
export async function copyTables(from: Db, to: Db): Promise<number> {
  let copied = 0;
  for (const [table, key] of Object.entries(TABLE_KEYS)) {
    for await (const rows of pagesOf(from as unknown as AnyDb, table, key)) {
      await (to as unknown as AnyDb).insertInto(table).values(rows).execute();
      copied += rows.length;
    }
  }
  return copied;
}

export async function isEmpty(db: Db): Promise<boolean> {
  for (const table of Object.keys(TABLE_KEYS)) {
    if (
      await (db as unknown as AnyDb)
        .selectFrom(table)
        .select(sql`1`.as('one'))
        .limit(1)
        .executeTakeFirst()
    )
      return false;
  }
  return true;
}
