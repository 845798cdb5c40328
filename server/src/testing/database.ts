import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { FORMAT_VERSION } from '../platform/db/migrate';
import { TABLE_KEYS } from '../platform/db/table-keys';

export interface ScratchDatabase {
  /** Undefined means SQLite. */
  url: string | undefined;
  drop(): Promise<void>;
}

/** Set in the `postgres` test project; the role must be allowed to create databases. */
const projectUrl = process.env.TEST_ENGINE === 'postgres' ? process.env.TEST_DATABASE_URL : undefined;

export const onPostgres = projectUrl !== undefined;

/** For a costly seeded test, so that the two engines share its cases between them and do not repeat each other's. */
export const ENGINE_SEED = onPostgres ? 2028 : 2027;

export async function runOnPostgres(url: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

const runPrefix = (): string => `test_${process.env.TEST_RUN ?? ''}_`;

/** An empty PostgreSQL database where there is a cluster to make it in. */
export async function createDatabase(adminUrl = projectUrl): Promise<ScratchDatabase> {
  if (!adminUrl) return { url: undefined, drop: async () => {} };
  const name = `${runPrefix()}${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(adminUrl, `create database ${name}`);
  return {
    url: new URL(`/${name}`, adminUrl).href,
    drop: async () => void (await runOnPostgres(adminUrl, `drop database ${name} with (force)`)),
  };
}

const spares: Record<'empty' | 'migrated', ScratchDatabase[]> = { empty: [], migrated: [] };

const DISCONNECT = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and usename = current_user and pid <> pg_backend_pid();`;

const RESETS = {
  empty: 'drop schema public cascade; create schema public',
  // A twentieth of the cost of migrating again.
  migrated: Object.keys(TABLE_KEYS).reduce(
    (later, table) => `delete from "${table}"; ${later}`,
    `delete from migrations where version > ${FORMAT_VERSION}`,
  ),
};

/**
 * A database with no rows on this project's engine, which `drop` resets for the next test to borrow. Really dropping one
 * makes the whole cluster write to disk, and stalls every other worker. A `migrated` one may already have its tables.
 */
export async function borrowDatabase(kind: keyof typeof spares): Promise<ScratchDatabase> {
  const spare = spares[kind].pop();
  if (spare) return spare;
  const database = await createDatabase();
  if (!database.url) return database;
  // Kept from test to test, since a new connection must first read the definition of every table.
  const cleaner = new pg.Pool({ connectionString: database.url, allowExitOnIdle: true }).on('error', () => {});
  database.drop = async () => {
    await cleaner.query(DISCONNECT + RESETS[kind]);
    spares[kind].push(database);
  };
  return database;
}

export async function dropDatabasesOfRun(adminUrl: string): Promise<void> {
  const { rows } = await runOnPostgres(
    adminUrl,
    `select datname from pg_database where starts_with(datname, '${runPrefix()}')`,
  );
  await Promise.all(rows.map(({ datname }) => runOnPostgres(adminUrl, `drop database ${datname} with (force)`)));
}
