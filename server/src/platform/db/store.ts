import { EventEmitter } from 'node:events';
import pLimit from 'p-limit';
import type { Clock } from '../clock';
import { type Storage } from '../config';
import { migrate } from './migrate';
import { openEngine, unopenable } from './open-engine';
import type { Db } from './tables';

/** What an action is given. Its queries must use this `db`: on SQLite the store's own would wait for ever. */
export interface Write {
  db: Db;
  now: number;
  /** Attempts whose held polls wake after the commit. */
  changedAttempts: Set<string>;
}

export interface Store {
  /** For reads. */
  db: Db;
  /**
   * Runs an action in one transaction. Writes take turns on both engines, even between servers, so an
   * action may check and then write with no race. Keep slow work, such as hashing, outside it.
   */
  write<Result>(action: (write: Write) => Promise<Result>): Promise<Result>;
  /** A write that deletes records, after which SQLite's files hold no copy of them. */
  erase(action: (write: Write) => Promise<void>): Promise<void>;
  /** Calls `listener` when the attempt changes, on any server, until the returned function is called. */
  watch(attemptId: string, listener: () => void): () => void;
  close(): Promise<void>;
}

async function createStore(storage: Storage, clock: Clock): Promise<Store> {
  const changes = new EventEmitter().setMaxListeners(0);
  // The prefix keeps an attempt named "error" or "newListener" from meaning anything to the emitter.
  const eventOf = (attemptId: string): string => `/${attemptId}`;
  const wake = (attemptIds: Iterable<string>): void => {
    for (const attemptId of attemptIds) changes.emit(eventOf(attemptId));
  };
  const engine = openEngine(storage, wake);
  await migrate(engine).catch(async (error) => {
    await engine.close();
    throw error;
  });
  // Waiting here, not for the one writing connection, means that a long write times no other out.
  const inTurn = pLimit(1);
  const store: Store = {
    db: engine.db,
    async write(action) {
      const changedAttempts = new Set<string>();
      const result = await inTurn(() =>
        engine.writer.transaction().execute(async (db) => {
          await engine.lockWrites(db);
          const outcome = await action({ db, now: clock(), changedAttempts });
          await engine.announce(db, [...changedAttempts]);
          return outcome;
        }),
      );
      wake(changedAttempts);
      return result;
    },
    async erase(action) {
      await store.write(action);
      await engine.scrub();
    },
    watch(attemptId, listener) {
      changes.on(eventOf(attemptId), listener);
      return () => void changes.off(eventOf(attemptId), listener);
    },
    close: () => inTurn(() => engine.close()),
  };
  return store;
}

export const openStore = (storage: Storage, clock: Clock): Promise<Store> =>
  createStore(storage, clock).catch((error) => Promise.reject(unopenable(storage, error)));
