import { join } from 'node:path';
import Database, { type Statement } from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteDatabase } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Engine } from './engine';
import type { Tables } from './tables';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'tracker.sqlite');

export function openSqlite(dataDir: string): Engine {
  const connection = new Database(sqliteFile(dataDir));
  connection.pragma('journal_mode = WAL');
  // An acknowledged event must outlive a power cut, not only a crash.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Erasing a child or a parent must not leave their text in free pages.
  connection.pragma('secure_delete = ON');

  const statements = new LRUCache<string, Statement>({
    maxSize: 500_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => connection.prepare(text),
  });
  const database = {
    prepare: (text: string) => statements.memo(text),
    close: () => void connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  } as SqliteDatabase;

  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  return { db, lockWrites: async () => {}, announce: async () => {}, close: () => db.destroy() };
}
