import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Set by the `postgres` test project; the role must be allowed to create databases. */
const adminUrl = process.env.TEST_ENGINE === 'postgres' ? process.env.TEST_DATABASE_URL : undefined;

export const onPostgres = adminUrl !== undefined;

async function asAdmin(statement) {
  const client = new pg.Client(adminUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database in that project; elsewhere no address, which means SQLite. */
export async function createDatabase() {
  if (!adminUrl) return { url: undefined, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await asAdmin(`create database ${name}`);
  return { url: new URL(`/${name}`, adminUrl).href, drop: () => asAdmin(`drop database ${name} with (force)`) };
}
