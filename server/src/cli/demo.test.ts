import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { client } from '../testing/client';
import { onPostgres } from '../testing/database';
import { BUILT_COMMAND, freePort, spawnServer } from '../testing/process';
import { COURSE_KEY, scratchDir } from '../testing/server';

async function startDemo(cwd, env = {}) {
  const demo = await spawnServer({ PORT: String(await freePort()), ...env }, [...BUILT_COMMAND, 'demo'], cwd);
  onTestFinished(async () => void (await demo.stop('SIGKILL')));
  await expect.poll(demo.output).toContain('Ctrl+C');
  return { ...demo, printed: (label) => new RegExp(`${label} +(\\S+)`).exec(demo.output())[1] };
}

it.skipIf(onPostgres)(
  "prints ways in that work, keeps clear of a real college's settings, and starts afresh",
  { timeout: 300_000 },
  async () => {
    const [cwd, realData, unusedPort] = [scratchDir(), scratchDir(), await freePort()];
    const demo = await startDemo(cwd, {
      DATA_DIR: realData,
      DATABASE_URL: `postgres://127.0.0.1:${unusedPort}/real`,
      SMTP_URL: `smtp://127.0.0.1:${unusedPort}`,
      PUBLIC_URL: 'https://real.example',
      COURSE_KEY,
    });
    await client(demo.url).post('/auth/sign-in', { email: demo.printed('E-mail'), password: demo.printed('Password') });
    const [page, token] = demo.printed('Student page').split('#token=');
    expect(page).toBe(`${demo.url}/sit`);
    await client(demo.url, token).get('/student/work');
    await client(demo.url, demo.printed('Course key')).get('/course/deletion-requests');
    expect(demo.output()).not.toContain(COURSE_KEY);
    expect(readdirSync(realData)).toEqual([]);

    await expect(startDemo(cwd)).rejects.toThrow('already running');
    await client(demo.url, token).get('/student/work');
    expect(await demo.stop()).toBe(0);
    const again = await startDemo(cwd);
    expect((await client(again.url, token).send('GET', '/student/work')).status).toBe(401);
  },
);

it.skipIf(onPostgres)('leaves alone a demo-data folder that it did not make', async () => {
  const cwd = scratchDir();
  mkdirSync(join(cwd, 'demo-data'));
  writeFileSync(join(cwd, 'demo-data', 'notes.txt'), 'mine');
  await expect(startDemo(cwd)).rejects.toThrow('was not made by the demo');
  expect(readdirSync(join(cwd, 'demo-data'))).toEqual(['notes.txt']);
});
