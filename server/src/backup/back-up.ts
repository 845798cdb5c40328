import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import { systemClock } from '../platform/clock';
import { failWith, StartupError, type Storage } from '../platform/config';
import type { Engine } from '../platform/db/engine';
import { FORMAT_VERSION, storedFormat } from '../platform/db/migrate';
import { openEngine, unopenable } from '../platform/db/open-engine';
import { sqliteFile } from '../platform/db/sqlite';
import { openStore } from '../platform/db/store';
import type { Db } from '../platform/db/tables';
import { copyTables } from './copy-tables';
import { withScratchStorage } from './scratch-database';

function writeBackup(source: Db, file: string): Promise<number> {
  return withScratchStorage(dirname(file), async (scratch) => {
    const target = await openStore(scratch, systemClock);
    // Syncing gigabytes at once would hold up a server's own syncs to the same disk.
    const rows = await copyTables(source, (stretch) => target.write(({ db }) => stretch(db))).finally(() =>
      target.close(),
    );
    await rename(sqliteFile(scratch.dataDir), file);
    return rows;
  });
}

function openSource(storage: Storage): Engine {
  try {
    return openEngine(storage);
  } catch (error) {
    throw unopenable(storage, error);
  }
}

/**
 * Saves the database as it stands at one moment, without stopping the server, and returns the rows saved.
 * A backup is a SQLite file whichever engine it came from, so the migrations bring an old one up to date.
 */
export async function backUp(storage: Storage, file: string): Promise<number> {
  if (existsSync(file)) throw new StartupError(`${file} already exists; choose another name`);
  if (!existsSync(dirname(file))) throw new StartupError(`There is no folder ${dirname(file)}`);
  if (!storage.databaseUrl && !existsSync(sqliteFile(storage.dataDir))) {
    throw new StartupError(`There is no database in DATA_DIR (${storage.dataDir}), and DATABASE_URL is not set`);
  }
  const source = openSource(storage);
  try {
    const format = await storedFormat(source.db).catch((error) => Promise.reject(unopenable(storage, error)));
    if (format !== FORMAT_VERSION) {
      throw new StartupError(`The database has format ${format}; back it up with the release that last served it`);
    }
    return await source.readSnapshot((db) => writeBackup(db, file)).catch(failWith(`${file} cannot be written`));
  } finally {
    await source.close();
  }
}
