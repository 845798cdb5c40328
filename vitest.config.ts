import { existsSync, statfsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';
import { chromiumPath, findOnPath } from './e2e/src/harness/chromium.ts';

const IN_MEMORY = '/dev/shm';
const ROOM_NEEDED = 2 ** 30;

// SQLite syncs every write, and Chromium shares memory through temporary files. No test cuts the machine's power.
if (existsSync(IN_MEMORY)) {
  const { bavail, bsize } = statfsSync(IN_MEMORY);
  if (bavail * bsize > ROOM_NEEDED) process.env.TMPDIR = IN_MEMORY;
}

const shared = {
  testTimeout: 120_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 30_000, interval: 100 } },
  // A worker loads the server once for all its files. Each test still has a server and a database of its own.
  isolate: false,
  // Each project would otherwise compile the server again.
  experimental: { fsModuleCache: true },
};
const withoutDatabase = ['server/src/platform/{rich-text,spreadsheets}/*.test.ts', 'server/src/platform/*.test.ts'];
const server = { include: ['server/src/**/*.test.ts'], exclude: withoutDatabase };
/** These speak to a server, and one engine is enough for them. */
const clients = ['student/src/{saving/*,code-refusal}.test.ts', 'demo/src/sample-college.test.ts'];
const browser = { env: { TEST_PORTS: 'reused' }, ...shared };
const behindProxy = ['e2e/src/proxy/*.test.ts'];

const projects = [
  { name: 'rules', include: ['{core,student,demo}/src/**/*.test.ts', ...withoutDatabase], exclude: clients, ...shared },
  { name: 'sqlite', ...server, include: [...server.include, ...clients], ...shared },
  {
    name: 'postgres',
    ...server,
    env: { TEST_ENGINE: 'postgres' },
    globalSetup: 'server/src/testing/whole-run.ts',
    ...shared,
  },
  { name: 'browser', include: ['e2e/src/**/*.test.ts'], exclude: behindProxy, ...browser },
  { name: 'proxy', include: behindProxy, ...browser },
];

const missing = {
  postgres: !process.env.TEST_DATABASE_URL && "TEST_DATABASE_URL is not set: the server's tests run on SQLite only.",
  browser: !chromiumPath && 'Chromium is not on PATH or at CHROMIUM_PATH: the browser tests do not run.',
  proxy:
    !(chromiumPath && findOnPath('caddy')) &&
    'Caddy is not on PATH, or Chromium is missing: the HTTPS proxy test does not run.',
} as Record<string, string | false>;

for (const reason of Object.values(missing)) if (reason) console.warn(reason);

/** On a first run Vitest takes a file's length for its time, and would end on these short, slow ones with a core idle. */
const SLOW = /server\/src\/(faults|cli|backup)\/|sample-college/;

class SlowFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const isSlow = ({ moduleId }: TestSpecification): number => Number(SLOW.test(moduleId));
    // A project's files stay together, or its workers would be started again.
    return (await super.sort(files)).sort(
      (a, b) => a.project.name.localeCompare(b.project.name) || isSlow(b) - isSlow(a),
    );
  }
}

export default defineConfig({
  test: {
    // One more than the cores, since tests wait on real polls. Each further worker would load and warm up a server.
    maxWorkers: Math.min(availableParallelism() + 1, 8),
    sequence: { sequencer: SlowFirst },
    projects: projects.filter(({ name }) => !missing[name]).map((test) => ({ test })),
  },
});
