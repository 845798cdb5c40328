import pLimit from 'p-limit';
import type { Clock } from '../clock';
import { type Storage } from '../config';
import { Changes, type Topic } from './changes';
import { migrate } from './migrate';
import { openEngine, unopenable } from './open-engine';
import { outageOf } from './outage';
import type { Db } from './tables';

/** What an action is given. Its queries must use this `db`: on SQLite the store's own would wait for ever. */
export interface Write {
  db: Db;
  now: number;
  /** The polls that are held on these wake after the commit. */
  changed: Set<Topic>;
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
  /** Hears of every committed write, on any server. */
  changes: Changes;
  close(): Promise<void>;
}

async function createStore(storage: Storage, clock: Clock): Promise<Store> {
  const changes = new Changes();
  const engine = openEngine(storage, changes);
  await migrate(engine).catch(async (error) => {
    await engine.close();
    throw error;
  });
  // Waiting here, not for the one writing connection, means that a long write times no other out.
  const inTurn = pLimit(1);
  /** The latest error by which a write found the database unreachable. */
  let outage: unknown;
  const store: Store = {
    db: engine.db,
    async write(action) {
      const changed = new Set<Topic>();
      const outageBefore = outage;
      const result = await inTurn(async () => {
        // Each would otherwise wait out its own time limit, one after another.
        if (outage !== outageBefore) throw outage;
        return engine.writer
          .transaction()
          .execute(async (db) => {
            await engine.lockWrites(db);
            const outcome = await action({ db, now: clock(), changed });
            await engine.announce(db, [...changed]);
            return outcome;
          })
          .catch((error) => {
            if (outageOf(error) === 'unavailable') outage = error;
            throw error;
          });
      });
      changes.announce(changed);
      return result;
    },
    async erase(action) {
      await store.write(action);
      await engine.scrub();
    },
    changes,
    close: () => inTurn(() => engine.close()),
  };
  return store;
}

export const openStore = (storage: Storage, clock: Clock): Promise<Store> =>
  createStore(storage, clock).catch((error) => Promise.reject(unopenable(storage, error)));
