import { randomUUID } from 'node:crypto';
import pg from 'pg';

export interface ScratchDatabase {
  /** Undefined means SQLite. */
  url: string | undefined;
  drop(): Promise<void>;
}

/** Set in the `postgres` test project; the role must be allowed to create databases. */
const projectUrl = process.env.TEST_ENGINE === 'postgres' ? process.env.TEST_DATABASE_URL : undefined;

export const onPostgres = projectUrl !== undefined;

export async function runOnPostgres(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database where there is a cluster to make it in. */
export async function createDatabase(adminUrl = projectUrl): Promise<ScratchDatabase> {
  if (!adminUrl) return { url: undefined, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(adminUrl, `create database ${name}`);
  return {
    url: new URL(`/${name}`, adminUrl).href,
    drop: () => runOnPostgres(adminUrl, `drop database ${name} with (force)`),
  };
}

const spares: ScratchDatabase[] = [];

const EMPTY_IT = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and usename = current_user and pid <> pg_backend_pid();
  drop schema public cascade;
  create schema public`;

/**
 * An empty database on this project's engine, which `drop` empties for the next test to borrow. Really dropping one
 * makes the whole cluster write to disk, and stalls every other worker.
 */
export async function borrowDatabase(): Promise<ScratchDatabase> {
  const database = spares.pop() ?? (await createDatabase());
  const { url } = database;
  if (!url) return database;
  return {
    url,
    async drop() {
      await runOnPostgres(url, EMPTY_IT);
      spares.push(database);
    },
  };
}

export async function dropSpareDatabases(): Promise<void> {
  await Promise.all(spares.splice(0).map((database) => database.drop()));
}
