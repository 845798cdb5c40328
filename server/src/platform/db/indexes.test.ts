import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { migrate } from './migrate';
import { openSqlite } from './sqlite';
import { TABLE_KEYS } from './table-keys';

it('deletes a row of any table without going through a college’s whole history', async () => {
  const engine = openSqlite(':memory:');
  onTestFinished(() => engine.close());
  await migrate(engine);
  const scans = [];
  for (const table of Object.keys(TABLE_KEYS)) {
    const { rows } = await sql`explain query plan delete from ${sql.table(table)} where rowid = 1`.execute(engine.db);
    expect(rows).not.toEqual([]);
    scans.push(
      ...rows.flatMap(({ detail }) => (/^SCAN (attempts|events|notices)\b/.test(detail) ? [[table, detail]] : [])),
    );
  }
  expect(scans).toEqual([]);
});
