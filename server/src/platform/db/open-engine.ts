import { StartupError, type Storage } from '../config';
import { Changes } from './changes';
import type { Engine } from './engine';
import { openPostgres } from './postgres';
import { openSqlite, sqliteFile } from './sqlite';

export const openEngine = ({ databaseUrl, dataDir, readers }: Storage, changes = new Changes()): Engine =>
  databaseUrl ? openPostgres(databaseUrl, changes, readers) : openSqlite(sqliteFile(dataDir));

/** Names the setting to look at, and never the address, which can hold a password. */
export function unopenable({ databaseUrl }: Storage, error: unknown): StartupError {
  if (error instanceof StartupError) return error;
  const { message, code } = error as NodeJS.ErrnoException;
  return new StartupError(
    `The database at ${databaseUrl ? 'DATABASE_URL' : 'DATA_DIR'} cannot be opened: ${message || code}`,
  );
}
