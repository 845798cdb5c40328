import { sql } from 'kysely';
import { pagesOf } from '../platform/db/pages-of';
import { TABLE_KEYS } from '../platform/db/table-keys';
import { untyped, type Db } from '../platform/db/tables';

/** An image may be 5 MB. */
const IMAGES_PER_PAGE = 5;

/** Copies every row between two databases of one format, on either engine, and returns how many. */
export async function copyTables(from: Db, to: Db): Promise<number> {
  let copied = 0;
  for (const [table, key] of Object.entries(TABLE_KEYS)) {
    for await (const rows of pagesOf(untyped(from), table, key, table === 'images' ? IMAGES_PER_PAGE : undefined)) {
      await untyped(to).insertInto(table).values(rows).execute();
      copied += rows.length;
    }
  }
  return copied;
}

export async function isEmpty(db: Db): Promise<boolean> {
  for (const table of Object.keys(TABLE_KEYS)) {
    if (
      await untyped(db)
        .selectFrom(table)
        .select(sql`1`.as('one'))
        .limit(1)
        .executeTakeFirst()
    )
      return false;
  }
  return true;
}
