import { randomUUID } from 'node:crypto';
import { HOUR, SECOND } from '@tracker/core/rules/time';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Changes } from './changes';
import { chunks } from './chunks';
import type { Engine } from './engine';
import { PreparingClient } from './preparing-client';
import type { Db, Tables } from './tables';

const CHANNEL = 'changed';
const WRITE_LOCK = 7_414_220;
/** A notification holds 8,000 bytes, and a topic at most 72. */
const TOPICS_PER_NOTIFICATION = 100;

const TIMEOUTS = { connectionTimeoutMillis: 5 * SECOND, keepAlive: true, keepAliveInitialDelayMillis: 10 * SECOND };
/** A frozen database drops no connection. This is well inside the time that a client waits for a reply. */
const LONGEST_STATEMENT = 6 * SECOND;

/** A new connection must plan every statement again, just as a burst begins. */
const KEPT_IDLE = HOUR;

/** The default suits spinning disks, and would read whole tables for a batch of fifty keys. */
const PLANNING = 'set random_page_cost = 1.1';
/** A server that freezes in a write would otherwise keep the lock from the others for ever. */
const WRITING = "set idle_in_transaction_session_timeout = '60s'";

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** A dropped connection also fails the query that is using it, which is where it is reported. */
const ignore = (): void => {};

/** Listens until the returned function is called. Polls run their full time while the connection is down. */
function listen(
  options: pg.ClientConfig,
  onPayload: (payload: string) => void,
  onListening: () => void,
): () => Promise<void> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;
  const connect = (): void => {
    const current = (client = new pg.Client(options));
    current.on('error', ignore).on('notification', ({ payload = '' }) => onPayload(payload));
    current.once('end', () => {
      if (!closed) retry = setTimeout(connect, SECOND);
    });
    current
      .connect()
      .then(() => current.query(`listen ${CHANNEL}`))
      .then(onListening)
      .catch(() => current.end());
  };
  connect();
  return () => {
    closed = true;
    clearTimeout(retry);
    return client.end();
  };
}

/** `settings` are statements, since start-up options would replace the college's own, and a pooler may refuse them. */
function openPool(options: pg.PoolConfig, settings = [PLANNING]): Db {
  const onConnect = (client: pg.ClientBase): unknown => client.query(settings.join(';'));
  const pool = new pg.Pool({ Client: PreparingClient, onConnect, ...options })
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

async function lockWrites(transaction: Db): Promise<void> {
  await sql`select pg_advisory_xact_lock(${sql.lit(WRITE_LOCK)})`.execute(transaction);
}

const tiesOf: Engine['tiesOf'] = async (transaction, table) => {
  const oid = sql`quote_ident(${table})::regclass`;
  const references = await sql<{ detach: string; attach: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as detach,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as attach
    from pg_constraint where confrelid = ${oid} and conrelid <> confrelid`.execute(transaction);
  const indexes = await sql<{ attach: string }>`
    select pg_get_indexdef(indexrelid) as attach from pg_index
    where indrelid = ${oid} and indexrelid not in (select conindid from pg_constraint)`.execute(transaction);
  return {
    detach: references.rows.map(({ detach }) => detach),
    attach: [...indexes.rows, ...references.rows].map(({ attach }) => attach),
  };
};

export function openPostgres(connectionString: string, changes: Changes, readers?: number): Engine {
  const options = { connectionString, types, ...TIMEOUTS };
  const db = openPool({ ...options, max: readers, query_timeout: LONGEST_STATEMENT, idleTimeoutMillis: KEPT_IDLE });
  const writer = openPool({ ...options, max: 1, query_timeout: LONGEST_STATEMENT }, [PLANNING, WRITING]);
  const thisServer = randomUUID();
  const stopListening = listen(
    options,
    (payload) => {
      const [sender, ...topics] = payload.split(' ');
      if (sender !== thisServer) changes.announce(topics);
    },
    () => changes.announceAll(),
  );
  return {
    db,
    writer,
    readSnapshot: (read) => db.transaction().setIsolationLevel('repeatable read').execute(read),
    scrub: async () => {},
    lockWrites,
    async changeSchema(change) {
      // On a connection that prepares nothing: a prepared `select *` fails once its table has changed.
      const plain = openPool({ ...options, Client: pg.Client });
      await plain
        .transaction()
        .execute((transaction) => lockWrites(transaction).then(() => change(transaction)))
        .finally(() => plain.destroy());
    },
    tiesOf,
    // They are never switched off, and adding one back checks it.
    checkReferences: async () => {},
    async announce(transaction, topics) {
      for (const some of chunks(topics, TOPICS_PER_NOTIFICATION)) {
        await sql`select pg_notify(${CHANNEL}, ${[thisServer, ...some].join(' ')})`.execute(transaction);
      }
    },
    async close() {
      await Promise.all([stopListening(), db.destroy(), writer.destroy()]);
    },
  };
}
