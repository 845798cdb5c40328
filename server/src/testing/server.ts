import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { JOBS } from '../features';
import { loadConfig } from '../platform/config';
import { sqliteFile } from '../platform/db/sqlite';
import { openStore } from '../platform/db/store';
import { openServices, startServer } from '../server';
import { client } from './client';
import { borrowDatabase } from './database';
import { DIST_DIR, freePort } from './process';

export const COURSE_KEY = 'test-course-key-0123456789abcdef';

export function scratchDir() {
  const dir = mkdtempSync(join(tmpdir(), 'tracker-test-'));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

/** Stands still unless `running`, so that a test can land on a boundary exactly. */
export function testClock(at, running = false) {
  const real = () => (running ? Date.now() : 0);
  let offset = Date.parse(at) - real();
  const clock = () => real() + offset;
  clock.advance = (milliseconds) => void (offset += milliseconds);
  clock.set = (instant) => clock.advance(new Date(instant).getTime() - clock());
  return clock;
}

/** Settings for an empty server on this project's engine, cleaned up when the test ends. */
export const emptyServerEnv = () => serverEnv('empty');

const sparePorts = [];

/** A browser keeps compiled script by its address, so in its projects a test's server follows the last onto its port. */
async function borrowPort() {
  const port = await freePort(sparePorts.pop());
  if (process.env.TEST_PORTS === 'reused') onTestFinished(() => void sparePorts.push(port));
  return port;
}

async function serverEnv(kind) {
  const database = await borrowDatabase(kind);
  onTestFinished(database.drop);
  return { PORT: String(await borrowPort()), DATA_DIR: scratchDir(), DATABASE_URL: database.url, COURSE_KEY };
}

let migratedFile;

/** Migrating is a fifth of a short test, so a worker does it once, and its tests start from a copy. */
async function migratedServerEnv() {
  const env = await serverEnv('migrated');
  if (env.DATABASE_URL) return env;
  const file = sqliteFile(env.DATA_DIR);
  if (migratedFile) {
    writeFileSync(file, migratedFile);
  } else {
    await (await openStore({ dataDir: env.DATA_DIR }, Date.now)).close();
    migratedFile = readFileSync(file);
  }
  return env;
}

/** The real server on loopback, with its jobs running, until the test ends. */
export async function startTestServer({ at = '2027-03-10T05:00:00Z', running = false, env = {} } = {}) {
  const hasOwnStorage = 'DATA_DIR' in env || 'DATABASE_URL' in env;
  const config = loadConfig({ ...(await (hasOwnStorage ? emptyServerEnv() : migratedServerEnv())), ...env });
  // The jobs start together, so each would open a connection, and that is most of PostgreSQL's work in a short test.
  if (!hasOwnStorage) config.readers = 2;
  const clock = testClock(at, running);
  const server = {
    url: `http://127.0.0.1:${config.port}`,
    config,
    clock,
    log: [],
    services: undefined,
    app: undefined,
    async start() {
      server.services = await openServices(config, clock, DIST_DIR);
      const stream = { write: (line) => server.log.push(line) };
      server.app = await startServer(server.services, { level: 'warn', stream });
      // After a restart, a client may still hold a connection that it has not seen close.
      await vi.waitFor(() => client(server.url).send('GET', '/health'), { timeout: 20_000 });
    },
    async stop() {
      const closed = server.app.close();
      server.app.server.closeAllConnections();
      await closed;
    },
    async restart() {
      await server.stop();
      await server.start();
    },
    /** Runs every job now, rather than waiting for its turn. */
    async sweep() {
      for (const job of Object.values(JOBS)) await job.run(server.services);
    },
  };
  await server.start();
  onTestFinished(server.stop);
  return server;
}
