import { TABLE_KEYS } from '../platform/db/table-keys';

/** Every row of every table, in key order. */
export async function dumpTables(db) {
  const dump = {};
  for (const [table, key] of Object.entries(TABLE_KEYS)) {
    const rows = await db.selectFrom(table).selectAll().execute();
    const keyOf = (row) => key.map((column) => row[column]).join(' ');
    dump[table] = rows.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  }
  return dump;
}
