import { sql } from 'kysely';
import { pagesOf } from '../platform/db/pages-of';
import { TABLE_KEYS } from '../platform/db/table-keys';
import { untyped, type AnyRow, type Db } from '../platform/db/tables';

/** An image may be 5 MB. */
const IMAGES_PER_PAGE = 5;
const STRETCH_MS = 100;

async function* everyPage(db: Db): AsyncGenerator<{ table: string; rows: AnyRow[] }> {
  for (const [table, key] of Object.entries(TABLE_KEYS)) {
    for await (const rows of pagesOf(untyped(db), table, key, table === 'images' ? IMAGES_PER_PAGE : undefined)) {
      yield { table, rows };
    }
  }
}

/**
 * Copies every row between two databases of one format, on either engine, and returns how many. `inWrite` runs each
 * stretch of the copy, all in one transaction or each in its own.
 */
export async function copyTables(
  from: Db,
  inWrite: (stretch: (to: Db) => Promise<void>) => Promise<void>,
): Promise<number> {
  const pages = everyPage(from);
  let copied = 0;
  let page = await pages.next();
  while (!page.done) {
    await inWrite(async (to) => {
      for (
        const end = performance.now() + STRETCH_MS;
        !page.done && performance.now() < end;
        page = await pages.next()
      ) {
        await untyped(to).insertInto(page.value.table).values(page.value.rows).execute();
        copied += page.value.rows.length;
      }
    });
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
