import { copyFile, mkdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { systemClock } from '../platform/clock';
import { failWith, StartupError, type Storage } from '../platform/config';
import type { Engine } from '../platform/db/engine';
import { migrate, storedFormat } from '../platform/db/migrate';
import { openSqlite, sqliteFile } from '../platform/db/sqlite';
import { openStore } from '../platform/db/store';
import type { Db } from '../platform/db/tables';
import { copyTables, isEmpty } from './copy-tables';
import { withScratchStorage } from './scratch-database';

/** Opens a copy, so that migrating an old backup leaves the file as it was. */
async function openBackup(file: string, copy: string): Promise<Engine> {
  let backup: Engine | undefined;
  try {
    await copyFile(file, copy);
    backup = openSqlite(copy);
    const { rows } = await sql<{ quick_check: string }>`pragma quick_check`.execute(backup.db);
    if (rows[0]?.quick_check !== 'ok') throw new Error('it is damaged');
    await storedFormat(backup.db).catch(() => Promise.reject(new Error('it holds no Test Tracker data')));
    await migrate(backup);
    return backup;
  } catch (error) {
    await backup?.close();
    throw new StartupError(`${file} cannot be restored: ${(error as Error).message}`);
  }
}

async function load(backup: Db, storage: Storage): Promise<number> {
  const store = await openStore(storage, systemClock);
  return store
    .write(async ({ db }) => {
      if (await isEmpty(db)) return copyTables(backup, (stretch) => stretch(db));
      throw new StartupError('The database is not empty. Point DATA_DIR or DATABASE_URL at a new one.');
    })
    .finally(() => store.close());
}

/** Loads a backup into an empty database on either engine, whole or not at all, and returns the rows loaded. */
export async function restore(storage: Storage, file: string): Promise<number> {
  await mkdir(storage.dataDir, { recursive: true, mode: 0o700 }).catch(failWith('DATA_DIR cannot be used'));
  return withScratchStorage(storage.dataDir, async (scratch) => {
    const backup = await openBackup(file, sqliteFile(scratch.dataDir));
    return load(backup.db, storage).finally(() => backup.close());
  }).catch(failWith('Nothing was restored'));
}
