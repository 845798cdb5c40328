import { defineConfig } from 'vitest/config';
import { chromiumPath } from './e2e/src/harness/chromium.ts';

const slow = { testTimeout: 120_000, hookTimeout: 60_000, expect: { poll: { timeout: 30_000 } } };
const server = ['server/src/**/*.test.ts'];

const projects = [
  { name: 'rules', include: ['{core,student,demo}/src/**/*.test.ts'], ...slow },
  { name: 'sqlite', include: server, ...slow },
  { name: 'postgres', include: server, env: { TEST_ENGINE: 'postgres' }, ...slow },
  { name: 'browser', include: ['e2e/src/**/*.test.ts'], ...slow },
];

const missing = {
  postgres: !process.env.TEST_DATABASE_URL && "TEST_DATABASE_URL is not set: the server's tests run on SQLite only.",
  browser: !chromiumPath && 'Chromium is not on PATH or at CHROMIUM_PATH: the browser tests do not run.',
} as Record<string, string | false>;

for (const reason of Object.values(missing)) if (reason) console.warn(reason);

export default defineConfig({
  test: { projects: projects.filter(({ name }) => !missing[name]).map((test) => ({ test })) },
});
