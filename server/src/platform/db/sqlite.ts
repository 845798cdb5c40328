import { join } from 'node:path';
import Database, { type Statement } from 'better-sqlite3';
import { Kysely, sql, SqliteDialect, type SqliteDatabase } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Engine } from './engine';
import type { Tables } from './tables';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'tracker.sqlite');

export function openSqlite(file: string): Engine {
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  // An acknowledged event must outlive a power cut, not only a crash.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Erasing a child or a parent must not leave their text in free pages.
  connection.pragma('secure_delete = ON');

  const statements = new LRUCache<string, Statement>({
    maxSize: 100_000,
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
  return {
    db,
    writer: db,
    lockWrites: async () => {},
    announce: async () => {},
    // In WAL mode every transaction reads from one snapshot.
    readSnapshot: (read) => db.transaction().execute(read),
    // The write-ahead log holds pages as they once were until it is emptied.
    scrub: async () => void (await sql`pragma wal_checkpoint(truncate)`.execute(db)),
    close: async () => void connection.close(),
  };
}
