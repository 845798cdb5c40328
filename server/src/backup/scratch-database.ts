import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Storage } from '../platform/config';

/** Lends a private folder for a SQLite database, inside `parent` so that its file can be moved out whole. */
export async function withScratchStorage<Result>(
  parent: string,
  use: (storage: Storage) => Promise<Result>,
): Promise<Result> {
  const dataDir = await mkdtemp(join(parent, '.test-tracker-'));
  try {
    return await use({ dataDir, databaseUrl: undefined });
  } finally {
    await rm(dataDir, { recursive: true, force: true });
  }
}
