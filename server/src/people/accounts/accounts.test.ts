import { DAY, MINUTE, SECOND } from '@tracker/core/rules/time';
import { describe, expect, it } from 'vitest';
import { client } from '../../testing/client';
import { openCollege, PASSWORD } from '../../testing/college';

const EMAIL = 'parent@example.com';
const trySignIn = (college, password, email = EMAIL) =>
  college.anyone.send('POST', '/auth/sign-in', { email, password });

describe('registering', () => {
  it('asks for confirmation only after the right password', async () => {
    const college = await openCollege();
    await college.register(EMAIL);
    expect((await trySignIn(college, PASSWORD)).body.error.code).toBe('email_unconfirmed');
    expect((await trySignIn(college, 'wrong')).text).toBe(
      (await trySignIn(college, 'wrong', 'nobody@example.com')).text,
    );
  });

  it("spends nothing when the link is opened, and takes the confirmer's password, not a stranger's", async () => {
    const college = await openCollege();
    const { link, token } = await college.register(EMAIL, "a stranger's password");
    expect((await fetch(link)).status).toBe(200);
    await college.anyone.post('/auth/confirm', { token, password: PASSWORD });
    expect((await trySignIn(college, "a stranger's password")).status).toBe(401);
    expect((await trySignIn(college, PASSWORD, ' Parent@Example.COM')).status).toBe(200);
    expect((await college.anyone.send('POST', '/auth/confirm', { token, password: 'another password' })).status).toBe(
      401,
    );
  });

  it('does not count a right password as a guess', async () => {
    const college = await openCollege();
    await college.register(EMAIL);
    for (let tries = 0; tries < 11; tries += 1) expect((await trySignIn(college, PASSWORD)).status).toBe(403);
  });

  it('never changes a confirmed account', async () => {
    const college = await openCollege();
    await college.parent(EMAIL);
    expect((await college.register(EMAIL, "a stranger's password")).token).toBeUndefined();
    expect([
      (await trySignIn(college, "a stranger's password")).status,
      (await trySignIn(college, PASSWORD)).status,
    ]).toEqual([401, 200]);
  });
});

describe('mailed links', () => {
  it('answer alike for any address, and send an unconfirmed one its confirmation', async () => {
    const college = await openCollege();
    await college.register(EMAIL);
    const ask = async (email) => {
      const { status, text } = await college.anyone.send('POST', '/auth/email-link', { email });
      expect([status, text]).toEqual([202, '{}']);
    };
    await ask('nobody@example.com');
    const { link, token } = await college.nextMail(EMAIL, () => ask(EMAIL));
    expect(link).toContain('/confirm?');
    expect((await college.anyone.send('POST', '/auth/email-link/redeem', { token })).status).toBe(401);
    expect(college.mailTo('nobody@example.com')).toEqual([]);
  });

  it('sign in once, and only within 15 minutes', async () => {
    const college = await openCollege();
    await college.parent(EMAIL);
    const ask = () => college.nextMail(EMAIL, () => college.anyone.post('/auth/email-link', { email: EMAIL }));
    const redeem = async ({ token }) =>
      (await college.anyone.send('POST', '/auth/email-link/redeem', { token })).status;
    const check = async ({ token }) => (await college.anyone.send('POST', '/auth/email-link/check', { token })).status;
    const mail = await ask();
    expect([await check(mail), await redeem(mail), await check(mail), await redeem(mail)]).toEqual([
      200, 200, 401, 401,
    ]);
    const late = await ask();
    college.clock.advance(15 * MINUTE);
    expect(await redeem(late)).toBe(401);
  });

  it('reach one mailbox at most five times in 15 minutes', async () => {
    const college = await openCollege();
    await college.register(EMAIL);
    const resend = () => college.anyone.post('/auth/resend-confirmation', { email: EMAIL });
    for (let sent = 1; sent < 5; sent += 1) await college.nextMail(EMAIL, resend);
    expect(await resend()).toEqual({ waitSeconds: 900 });
    await college.register('later@example.com');
    expect(college.mailTo(EMAIL)).toHaveLength(5);
    college.clock.advance(15 * MINUTE);
    expect((await college.nextMail(EMAIL, resend)).token).toBeDefined();
  });

  it('tell of that limit alike for any address, whatever is asked for', async () => {
    const college = await openCollege();
    await college.parent(EMAIL);
    college.clock.advance(15 * MINUTE);
    const askSixTimes = async (email) => {
      const replies = [];
      for (const call of ['email-link', 'resend-confirmation', 'email-link', 'email-link', 'email-link', 'register']) {
        const body = { email, password: PASSWORD, displayName: 'Sample Parent' };
        const { status, text } = await college.anyone.send('POST', `/auth/${call}`, body);
        replies.push(`${status} ${text}`);
      }
      return replies;
    };
    const known = await askSixTimes(EMAIL);
    expect(known).toEqual([...Array(5).fill('202 {}'), '202 {"waitSeconds":900}']);
    expect(await askSixTimes('nobody@example.com')).toEqual(known);
  });
});

describe('a sign-in', () => {
  const statusWith = async (college, token) => (await client(college.url, token).send('GET', '/me')).status;
  const refresh = (college, { refreshToken }) => college.anyone.send('POST', '/auth/refresh', { refreshToken });

  it('lasts 15 minutes between refreshes, and takes no other token for a session', async () => {
    const college = await openCollege();
    const parent = await college.parent(EMAIL);
    expect(await statusWith(college, parent.refreshToken)).toBe(401);
    college.clock.advance(15 * MINUTE);
    expect(await statusWith(college, parent.sessionToken)).toBe(401);
    expect(await statusWith(college, (await refresh(college, parent)).body.sessionToken)).toBe(200);
  });

  it('lets a spent refresh token be retried for a minute, and ends on its reuse after that', async () => {
    const college = await openCollege();
    const parent = await college.parent(EMAIL);
    const otherPhone = await college.signIn(EMAIL);
    await refresh(college, parent);
    college.clock.advance(MINUTE);
    const retried = (await refresh(college, parent)).body;
    expect(await statusWith(college, retried.sessionToken)).toBe(200);
    college.clock.advance(1);
    expect((await refresh(college, parent)).status).toBe(401);
    expect([await statusWith(college, retried.sessionToken), (await refresh(college, retried)).status]).toEqual([
      401, 401,
    ]);
    expect(await statusWith(college, otherPhone.sessionToken)).toBe(200);
  });

  it('outlives any number of lost replies, and the first pair to be used leaves the others dead', async () => {
    const college = await openCollege();
    const parent = await college.parent(EMAIL);
    const lost = (await refresh(college, parent)).body;
    college.clock.advance(70 * SECOND);
    await refresh(college, parent);
    college.clock.advance(70 * SECOND);
    const arrived = (await refresh(college, parent)).body;
    expect([await statusWith(college, arrived.sessionToken), await statusWith(college, lost.sessionToken)]).toEqual([
      200, 401,
    ]);
    const next = (await refresh(college, arrived)).body;
    expect(await statusWith(college, next.sessionToken)).toBe(200);

    // Someone else holds what the phone never got.
    expect([(await refresh(college, lost)).status, await statusWith(college, next.sessionToken)]).toEqual([401, 401]);
  });

  it('takes a refresh token as proof that its reply arrived', async () => {
    const college = await openCollege();
    const parent = await college.parent(EMAIL);
    const next = (await refresh(college, (await refresh(college, parent)).body)).body;
    college.clock.advance(70 * SECOND);
    expect([(await refresh(college, parent)).status, (await refresh(college, next)).status]).toEqual([401, 401]);
  });

  it('cannot fork when two of its pairs are first used at once', async () => {
    const college = await openCollege();
    const parent = await college.parent(EMAIL);
    const pairs = [await refresh(college, parent), await refresh(college, parent)];
    const statuses = await Promise.all(pairs.map(({ body }) => statusWith(college, body.sessionToken)));
    expect(statuses.sort()).toEqual([200, 401]);
  });

  it.each(['signOutToken', 'refreshToken'])('is ended later by its %s, and no other with it', async (kind) => {
    const college = await openCollege();
    const parent = await college.parent(EMAIL);
    const otherPhone = await college.signIn(EMAIL);
    expect((await refresh(college, { refreshToken: parent.signOutToken })).status).toBe(401);
    college.clock.advance(DAY);
    const revoke = () => college.anyone.post('/auth/revoke', { token: parent[kind] });
    expect([await revoke(), await revoke()]).toEqual([{}, {}]);
    expect([(await refresh(college, parent)).status, (await refresh(college, otherPhone)).status]).toEqual([401, 200]);
  });

  it('ends at sign-out', async () => {
    const college = await openCollege();
    const parent = await college.parent(EMAIL);
    await parent.post('/auth/sign-out');
    expect([await statusWith(college, parent.sessionToken), (await refresh(college, parent)).status]).toEqual([
      401, 401,
    ]);
  });

  it('is throttled per account after ten wrong passwords, however fast they come', async () => {
    const college = await openCollege();
    await college.parent(EMAIL);
    await college.parent('neighbour@example.com');
    const guesses = await Promise.all(Array.from({ length: 12 }, () => trySignIn(college, 'wrong')));
    expect(guesses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429, 429]);
    expect((await trySignIn(college, PASSWORD)).status).toBe(429);
    expect((await trySignIn(college, PASSWORD, 'neighbour@example.com')).status).toBe(200);
    college.clock.advance(15 * MINUTE);
    expect((await trySignIn(college, PASSWORD)).status).toBe(200);
  });
});
