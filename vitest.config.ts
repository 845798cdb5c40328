import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { chromiumPath, findOnPath } from './e2e/src/harness/chromium.ts';

const shared = {
  testTimeout: 120_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 30_000, interval: 100 } },
  // A worker loads the server once for all its files. Each test still has a server and a database of its own.
  isolate: false,
};
const withoutDatabase = ['server/src/platform/{rich-text,spreadsheets}/*.test.ts', 'server/src/platform/*.test.ts'];
const server = { include: ['server/src/**/*.test.ts'], exclude: withoutDatabase };
const browser = { setupFiles: 'e2e/src/harness/each-file.ts', ...shared };
const behindProxy = ['e2e/src/proxy/*.test.ts'];

const projects = [
  { name: 'rules', include: ['{core,student,demo}/src/**/*.test.ts', ...withoutDatabase], ...shared },
  { name: 'sqlite', ...server, ...shared },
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

export default defineConfig({
  test: {
    // More workers than cores, since many tests wait on real polls and timers.
    maxWorkers: Math.min(availableParallelism() + 3, 8),
    projects: projects.filter(({ name }) => !missing[name]).map((test) => ({ test })),
  },
});
