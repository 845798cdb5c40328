import { MINUTE } from '@tracker/core/rules/time';
import { describe, expect, it } from 'vitest';
import { loopbackCertificate } from '../../testing/certificate';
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

describe('with a password, over encryption', () => {
  const SECRET = 'p@ss:w/rd';
  const STARTTLS = { scheme: 'smtp', query: { requireTLS: 'true' }, listener: { disabledCommands: [] } };
  const TLS = { scheme: 'smtps', query: {}, listener: { secure: true } };

  async function registerThrough({ scheme, query, listener }, isTrusted) {
    const port = await freePort();
    const { cert, key } = loopbackCertificate();
    const signIns = [];
    const received = await listenForMail(port, {
      ...{ cert, key, authOptional: false, allowInsecureAuth: true, ...listener },
      onAuth({ username, password }, { secure }, done) {
        signIns.push({ username, password, secure });
        done(null, { user: username });
      },
    });
    const settings = new URLSearchParams({ ...query, ...(isTrusted && { 'tls.ca': cert }) });
    const SMTP_URL = `${scheme}://college:${encodeURIComponent(SECRET)}@127.0.0.1:${port}?${settings}`;
    const college = await openCollege({ env: { SMTP_URL } });
    await register(college);
    return { college, signIns, received };
  }

  it.each([
    ['STARTTLS', STARTTLS],
    ['TLS', TLS],
  ])('sends a link that works by %s', async (_name, way) => {
    const { college, signIns, received } = await registerThrough(way, true);
    await expect.poll(() => received).toHaveLength(1);
    expect(signIns).toEqual([{ username: 'college', password: SECRET, secure: true }]);
    await college.anyone.post('/auth/confirm', { token: /token=([\w-]+)/.exec(received[0])[1], password: PASSWORD });
  });

  it.each([
    ['an untrusted certificate by STARTTLS', STARTTLS, false],
    ['an untrusted certificate by TLS', TLS, false],
    ['a mail server that offers no STARTTLS', { ...STARTTLS, listener: {} }, true],
  ])('gives neither the password nor the mail to %s, and keeps the mail', async (_name, way, isTrusted) => {
    const { college, signIns, received } = await registerThrough(way, isTrusted);
    await expect.poll(() => college.server.log.join()).toContain('will be retried');
    expect([signIns, received, (await rowsOf(college, 'mails')).length]).toEqual([[], [], 1]);
  });
});
