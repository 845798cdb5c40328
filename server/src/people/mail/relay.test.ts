import { MINUTE } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openCollege, PASSWORD } from '../../testing/college';
import { rowsOf } from '../../testing/desk';
import { freePort } from '../../testing/process';
import { listenForMail } from '../../testing/smtp';

const EMAIL = 'parent@example.com';
const register = (college) =>
  college.anyone.post('/auth/register', { email: EMAIL, password: PASSWORD, displayName: 'Sample Parent' });

it.each([
  ['gives up a mail whose mailbox is refused for good', 'onRcptTo', 550, 1],
  ['retries one that is refused for now', 'onRcptTo', 450, 2],
  ['retries one whose sender is refused, which a setting can mend', 'onMailFrom', 550, 2],
])('%s', async (_name, step, responseCode, expectedTries) => {
  const port = await freePort();
  let tries = 0;
  await listenForMail(port, {
    [step](_address, _session, done) {
      tries += 1;
      done(tries === 1 ? Object.assign(new Error(`Not for ${EMAIL}`), { responseCode }) : undefined);
    },
  });
  const college = await openCollege({ env: { SMTP_URL: `smtp://127.0.0.1:${port}` } });
  await register(college);
  await expect.poll(() => college.server.log.join()).toContain(`(${responseCode})`);
  college.clock.advance(10 * MINUTE);
  await expect.poll(() => rowsOf(college, 'mails')).toEqual([]);
  expect(tries).toBe(expectedTries);
  expect(college.server.log.join()).not.toContain(EMAIL);
});
