import { once } from 'node:events';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { courseKeyFile, loadConfig } from '../platform/config';
import { client } from '../testing/client';
import { runCommand, spawnCollege } from '../testing/commands';
import { freePort } from '../testing/process';
import { COURSE_KEY, emptyServerEnv, scratchDir } from '../testing/server';

it.each([
  ['PORT', 'eighty'],
  ['HOST', 'not a host'],
  ['PUBLIC_URL', 'tests.example.com'],
  ['PUBLIC_URL', 'https://example.com/tracker'],
  ['DATABASE_URL', 'mysql://127.0.0.1/tracker'],
  ['COURSE_KEY', 'short'],
  ['SMTP_URL', '127.0.0.1:25'],
  ['MAIL_FROM', 'College'],
  ['TRUST_PROXY', 'yes'],
  ['MAX_POLLS', '0'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => loadConfig({ DATA_DIR: scratchDir(), [name]: value })).toThrow(new RegExp(`^${name} must`));
});

it('stops with the setting at fault, and no stack trace or password', async () => {
  const env = await emptyServerEnv();
  await spawnCollege(env);
  const file = join(scratchDir(), 'file');
  writeFileSync(file, '');
  const faults = [
    [{}, 'PORT'],
    [{ DATA_DIR: file }, 'DATA_DIR'],
    [{ DATABASE_URL: `postgres://tracker:hunter2@127.0.0.1:${await freePort()}/tracker` }, 'DATABASE_URL'],
  ];
  for (const [change, setting] of faults) {
    const { code, output } = await runCommand({ ...env, ...change }, 'serve');
    expect([code, output]).toEqual([1, expect.stringContaining(setting)]);
    expect(output).not.toMatch(/hunter2|\n\s+at /);
  }
});

it('generates a course key, keeps it private, and keeps it across restarts', async () => {
  const env = { ...(await emptyServerEnv()), COURSE_KEY: undefined };
  const first = await spawnCollege(env);
  const file = courseKeyFile(env.DATA_DIR);
  const key = readFileSync(file, 'utf8').trim();
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(first.running.output()).not.toContain(key);
  expect(first.running.output()).toContain(`Made a new course key, in ${file}`);
  await first.running.stop();
  const { running } = await spawnCollege(env);
  expect(running.output()).not.toContain('course key');
  expect(await client(running.url, key).get('/course/deletion-requests')).toEqual({ requests: [] });
});

it('finishes a request that is under way at SIGTERM, then exits', async () => {
  const { running } = await spawnCollege(await emptyServerEnv());
  const headers = { authorization: `Bearer ${COURSE_KEY}`, 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(`${running.url}/course/courses/late`, { method: 'PUT', headers });
  slow.flushHeaders();
  await once(slow, 'continue');

  const stopped = running.stop('SIGTERM');
  await expect
    .poll(() =>
      fetch(`${running.url}/health`).then(
        () => 'open',
        () => 'closed',
      ),
    )
    .toBe('closed');
  slow.end(JSON.stringify({ name: 'Late', track: 'oc' }));
  const [reply] = await once(slow, 'response');
  expect(reply.resume().statusCode).toBe(200);
  expect(await stopped).toBe(0);
});
