import type { Db } from './tables';

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  db: Db;
  /** Makes this transaction the only writer, across servers, until it ends. */
  lockWrites(transaction: Db): Promise<void>;
  /** Tells other servers, if the transaction commits, that these attempts changed. */
  announce(transaction: Db, attemptIds: string[]): Promise<void>;
  close(): Promise<void>;
}
