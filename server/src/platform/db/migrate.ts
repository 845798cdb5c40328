import { sql } from 'kysely';
import { StartupError } from '../config';
import type { Engine } from './engine';
import { changesOn, type Migration } from './migration';
import { initial } from './migrations/0001-initial';
import { liveOutlook } from './migrations/0002-live-outlook';
import { paperVersions } from './migrations/0003-paper-versions';
import { retiredClasses } from './migrations/0004-retired-classes';
import { lostReplies } from './migrations/0005-lost-replies';
import { staff } from './migrations/0006-staff';
import { trials } from './migrations/0007-trials';
import { boards } from './migrations/0008-boards';
import { shortWrites } from './migrations/0009-short-writes';
import { workIndexes } from './migrations/0010-work-indexes';
import type { Db } from './tables';

export const MIGRATIONS: Migration[] = [
  ({ run }) => run(...initial.split(';')),
  liveOutlook,
  paperVersions,
  retiredClasses,
  lostReplies,
  staff,
  trials,
  boards,
  shortWrites,
  workIndexes,
];

export const FORMAT_VERSION = MIGRATIONS.length;

export async function storedFormat(db: Db): Promise<number> {
  const { rows } = await sql<{ version: number | null }>`select max(version) as version from migrations`.execute(db);
  return rows[0]?.version ?? 0;
}

/** One transaction holds every step: its lock lets two servers start at once, and a failure leaves nothing half made. */
export function migrate(engine: Engine, migrations = MIGRATIONS): Promise<void> {
  return engine.changeSchema(async (db) => {
    await sql`create table if not exists migrations (version integer primary key)`.execute(db);
    const stored = await storedFormat(db);
    if (stored > migrations.length) {
      throw new StartupError(
        `The database has format ${stored}, from a newer release; this one reads up to format ${migrations.length}. ` +
          'Nothing was changed. Upgrade Test Tracker.',
      );
    }
    for (const [offset, migration] of migrations.slice(stored).entries()) {
      await migration(changesOn(engine, db));
      await engine.checkReferences(db);
      await sql`insert into migrations values (${stored + offset + 1})`.execute(db);
    }
  });
}
