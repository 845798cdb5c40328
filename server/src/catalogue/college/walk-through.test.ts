import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { collegeOf } from '../../testing/college';
import { COURSE_KEY, startTestServer } from '../../testing/server';

it("leads from the docs' curl commands to a marked report", async () => {
  const page = readFileSync(new URL('../../../../docs/test-platform.md', import.meta.url), 'utf8');
  const script = [...page.matchAll(/```sh\n(.*?)```/gs)].map(([, commands]) => commands).join('');
  const server = await startTestServer({ at: new Date().toISOString(), running: true });
  const env = { PATH: process.env.PATH, URL: server.url, COURSE_KEY };
  const { stdout } = await promisify(execFile)('bash', ['-e', '-c', script], { env });

  const parent = await collegeOf(server).parent('parent@example.com');
  await parent.post('/children/link', { code: /"code":"(\w+)"/.exec(stdout)[1] });
  expect(await parent.get('/attempts/a1/report')).toMatchObject({ title: 'Warm-up', state: 'marked', percent: 100 });
});
