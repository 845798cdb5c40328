import { join } from 'node:path';
import { compileFunction } from 'node:vm';
import Database, { type Statement } from 'better-sqlite3';
import { Kysely, sql, SqliteDialect, type SqliteDatabase, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Engine } from './engine';
import type { Tables } from './tables';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'tracker.sqlite');

/** An object literal, since V8 makes a slow dictionary of a wide row that is filled in a loop. */
function rowMaker(columns: string[]): (values: unknown) => unknown {
  const fields = columns.map((name, position) => `${JSON.stringify(name)}: values[${position}]`);
  return compileFunction(`return { ${fields.join(', ')} };`, ['values']) as (values: unknown) => unknown;
}

/** Rows are made here from arrays, at half the cost of those that the library makes. */
function withQuickRows(statement: Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const { source, database } = statement;
  const toRow = rowMaker(statement.columns().map(({ name }) => name));
  statement.raw();
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => database.prepare(source).iterate(parameters),
  };
}

export function openSqlite(file: string): Engine {
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  // An acknowledged event must outlive a power cut, not only a crash.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Erasing a child or a parent must not leave their text in free pages.
  connection.pragma('secure_delete = ON');

  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: 400_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => withQuickRows(connection.prepare(text)),
  });
  let isChangingSchema = false;
  const database = {
    // A kept statement would not know of a column that a migration has just added.
    prepare: (text: string) => (isChangingSchema ? connection.prepare(text) : statements.memo(text)),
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
    async changeSchema(change) {
      // With them on, dropping a table deletes every row that refers to it. A transaction cannot switch them.
      connection.pragma('foreign_keys = OFF');
      isChangingSchema = true;
      await db
        .transaction()
        .execute(change)
        .finally(() => {
          isChangingSchema = false;
          statements.clear();
          connection.pragma('foreign_keys = ON');
        });
    },
    async tiesOf(transaction, table) {
      const { rows } = await sql<{ sql: string }>`
        select sql from sqlite_schema where type = 'index' and tbl_name = ${table} and sql is not null`.execute(
        transaction,
      );
      return { detach: [], attach: rows.map((index) => index.sql) };
    },
    async checkReferences(transaction) {
      const { rows } = await sql<{ table: string }>`select * from pragma_foreign_key_check limit 1`.execute(
        transaction,
      );
      if (rows[0]) throw new Error(`a row of ${rows[0].table} violates a foreign key`);
    },
    // In WAL mode every transaction reads from one snapshot.
    readSnapshot: (read) => db.transaction().execute(read),
    // The write-ahead log holds pages as they once were until it is emptied.
    // It cannot be while a backup reads it, and waiting for that would stop the whole server.
    scrub: () =>
      db.connection().execute(async () => {
        const patience = connection.pragma('busy_timeout', { simple: true });
        connection.exec(`pragma busy_timeout = 0; pragma wal_checkpoint(truncate); pragma busy_timeout = ${patience}`);
      }),
    close: async () => void connection.close(),
  };
}
