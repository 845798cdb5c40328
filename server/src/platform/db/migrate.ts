import { sql } from 'kysely';
import { StartupError } from '../config';
import { initial } from './migrations/0001-initial';
import type { Db } from './tables';

/** Each is SQL for both engines, with statements parted by semicolons. A released one never changes. */
const MIGRATIONS = [initial];

export const FORMAT_VERSION = MIGRATIONS.length;

export async function storedFormat(db: Db): Promise<number> {
  const { rows } = await sql<{ version: number | null }>`select max(version) as version from migrations`.execute(db);
  return rows[0]?.version ?? 0;
}

/** Runs inside a write, whose lock lets two servers start at once and whose rollback undoes a half-made change. */
export async function migrate(db: Db): Promise<void> {
  await sql`create table if not exists migrations (version integer primary key)`.execute(db);
  const stored = await storedFormat(db);
  if (stored > FORMAT_VERSION) {
    throw new StartupError(
      `The database has format ${stored}, from a newer release; this one reads up to format ${FORMAT_VERSION}. ` +
        'Nothing was changed. Upgrade Test Tracker.',
    );
  }
  for (const [offset, migration] of MIGRATIONS.slice(stored).entries()) {
    for (const statement of migration.split(';')) await sql.raw(statement).execute(db);
    await sql`insert into migrations values (${stored + offset + 1})`.execute(db);
  }
}
