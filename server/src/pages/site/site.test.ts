import { DAY } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openCollege, PASSWORD } from '../../testing/college';

const EMAIL = 'parent@example.com';
const OTHER = 'another sample password';
const submit = (college, url, fields) =>
  college.anyone.send('POST', url, String(new URLSearchParams(fields)), {
    'content-type': 'application/x-www-form-urlencoded',
  });
const signInStatus = async (college, password) =>
  (await college.anyone.send('POST', '/auth/sign-in', { email: EMAIL, password })).status;

it('confirms with a password other than the registered one only once it is typed twice', async () => {
  const college = await openCollege();
  const { token } = await college.register(EMAIL);
  const mistyped = await submit(college, '/confirm', { token, password: OTHER });
  expect(mistyped.text).toContain('not the password that this address was registered with');
  expect(mistyped.text).toContain('name="repeated"');
  expect((await submit(college, '/confirm', { token, password: OTHER, repeated: 'a typo' })).text).toContain('differ');
  expect(await signInStatus(college, PASSWORD)).toBe(403);

  await submit(college, '/confirm', { token, password: OTHER, repeated: OTHER });
  expect([await signInStatus(college, PASSWORD), await signInStatus(college, OTHER)]).toEqual([401, 200]);
});

it('resets to a password only if it is typed twice alike', async () => {
  const college = await openCollege();
  await college.parent(EMAIL);
  const { token } = await college.nextMail(EMAIL, () => submit(college, '/forgot-password', { email: EMAIL }));
  for (const repeated of ['', 'a typo']) {
    expect((await submit(college, '/reset-password', { token, password: OTHER, repeated })).status).toBe(400);
  }
  expect(await signInStatus(college, PASSWORD)).toBe(200);
});

it('shows no form for a link that is dead or cut short', async () => {
  const college = await openCollege();
  const { token } = await college.register(EMAIL);
  college.clock.advance(DAY);
  for (const page of ['/confirm', '/reset-password', '/unsubscribe']) {
    for (const query of ['', '?token=', `?token=${token}`]) {
      const { text } = await college.anyone.send('GET', page + query);
      expect(text, page + query).toContain('This link');
      expect(text, page + query).not.toContain('<form');
    }
  }
  expect((await submit(college, '/confirm', { token, password: 'short' })).text).toContain('Get a new link');
});

it.each(['/register', '/forgot-password'])('promises no sixth mail at %s, and keeps what was typed', async (url) => {
  const college = await openCollege();
  const ask = () => submit(college, url, { email: EMAIL, password: PASSWORD, displayName: 'Sample Parent' });
  for (let asked = 0; asked < 5; asked += 1) expect((await ask()).text).toContain('Check your e-mail');
  const { status, text } = await ask();
  expect(status).toBe(429);
  expect(text).toContain('at most 5 e-mails in 15 minutes. Use the latest, or ask again in 15 minutes.');
  expect(text).toContain(`value="${EMAIL}"`);
});
