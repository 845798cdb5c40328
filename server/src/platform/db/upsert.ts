import { sql } from 'kysely';
import { chunks } from './chunks';
import { TABLE_KEYS } from './table-keys';
import type { Db, Tables } from './tables';

/** Inserts rows; where the key is taken, overwrites the `updated` columns (by default all but the key). */
export async function upsert<Name extends keyof Tables>(
  db: Db,
  table: Name,
  rows: readonly Tables[Name][],
  options: { updated?: readonly (keyof Tables[Name] & string)[] } = {},
): Promise<void> {
  const key: string[] = TABLE_KEYS[table];
  const updated = options.updated ?? Object.keys(rows[0] ?? {}).filter((column) => !key.includes(column));
  const overwrite = Object.fromEntries(updated.map((column) => [column, sql.ref(`excluded.${column}`)]));
  // The signature has checked the columns; Kysely cannot follow them through a generic table name.
  const anyTable = db.withTables<{ table: Record<string, unknown> }>();
  for (const chunk of chunks(rows)) {
    await anyTable
      .insertInto(table as 'table')
      .values(chunk)
      .onConflict((conflict) => conflict.columns(key).doUpdateSet(overwrite))
      .execute();
  }
}
