import type { Db } from './tables';

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  db: Db;
  /** Never queues behind reads, so that intake keeps priority under load. */
  writer: Db;
  /** Makes this transaction the only writer, across servers, until it ends. */
  lockWrites(transaction: Db): Promise<void>;
  /** Tells other servers, if the transaction commits, that these topics changed. */
  announce(transaction: Db, topics: string[]): Promise<void>;
  /** A transaction, as the only writer, in which a table can be dropped with no cascade. */
  changeSchema(change: (transaction: Db) => Promise<void>): Promise<void>;
  /** The statements that free a table to be dropped, and those that give its successor the same indexes and references. */
  tiesOf(transaction: Db, table: string): Promise<{ detach: string[]; attach: string[] }>;
  /** Throws if a change of schema has left a row that refers to nothing. */
  checkReferences(transaction: Db): Promise<void>;
  /** Reads the database as it stood at one moment, while writes go on. */
  readSnapshot<Result>(read: (db: Db) => Promise<Result>): Promise<Result>;
  /** Drops the old copies of deleted rows, where the engine keeps them in files of ours. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}
