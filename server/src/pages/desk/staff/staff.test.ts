import { DAY, HOUR, MINUTE } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { client } from '../../../testing/client';
import { openCollege, openFamily, PASSWORD } from '../../../testing/college';
import { deskClient, openDesk, openDeskAs, rowsOf } from '../../../testing/desk';

const DESK_PASSWORD = 'a password for the desk';
const TUTOR = { name: 'Sample Tutor', email: 'tutor@example.com', role: 'tutor', classIds: '6a' };

const invite = (college, office, person = TUTOR) =>
  college.nextMail(person.email, () => office.submit('/desk/invite', person));
const choose = ({ url }, token, password = DESK_PASSWORD, repeated = password) =>
  deskClient(url).post('/desk/password', { token, password, repeated });

async function signIn({ url }, email, password = DESK_PASSWORD) {
  const { status, headers } = await deskClient(url).post('/desk/sign-in', { email, password });
  return { ...deskClient(url, headers.get('set-cookie')?.split(';')[0]), status };
}

it('invites a tutor, whose link works once and whose role and removal hold at once', async () => {
  const college = await openCollege();
  const office = await openDesk(college);
  const { link, token } = await invite(college, office);
  expect((await signIn(college, TUTOR.email)).status).toBe(401);
  expect((await fetch(link)).status).toBe(200);
  expect((await choose(college, token, DESK_PASSWORD, 'mistyped')).faultBeside('repeated')).toContain('differ');
  expect((await choose(college, token)).text).toContain('Your password is saved');
  for (const dead of [await choose(college, token), await office.get(`/desk/password?token=${token}`)])
    expect(dead.markup).toMatch(/no longer works.*href="\/desk\/forgot-password"/s);

  const tutor = await signIn(college, ' Tutor@Example.com');
  const [{ id }] = await rowsOf(college, 'staff');
  expect((await office.get('/desk/staff')).text).toContain('Sample Tutor tutor@example.com Tutor: 6A Joined');
  expect([(await tutor.get('/desk/marking')).status, (await tutor.get('/desk/staff')).status]).toEqual([200, 403]);
  await office.submit(`/desk/staff/${id}`, { name: TUTOR.name, role: 'office' });
  expect((await tutor.get('/desk/staff')).status).toBe(200);
  await office.submit(`/desk/staff/${id}/remove`);
  expect((await tutor.get('/desk/marking')).location).toContain('/desk/sign-in');
  expect((await signIn(college, TUTOR.email)).status).toBe(401);
});

it('lets an invitation lapse after a week, be replaced, and die with its account', async () => {
  const college = await openCollege();
  const first = await invite(college, await openDesk(college));
  await expect.poll(() => rowsOf(college, 'staff')).toMatchObject([{ mailDueAt: null }]);
  college.clock.advance(7 * DAY);
  const office = await openDesk(college);
  expect((await choose(college, first.token)).status).toBe(401);
  expect((await office.get('/desk/staff')).text).toContain('Invitation expired');

  const [{ id }] = await rowsOf(college, 'staff');
  const { link } = await college.nextMail(TUTOR.email, () => office.submit(`/desk/staff/${id}/invitation`));
  expect((await fetch(link)).status).toBe(200);
  await office.submit(`/desk/staff/${id}/remove`);
  expect((await fetch(link)).status).toBe(401);
});

it('resets a password within an hour, which ends every sign-in and the wait after ten guesses', async () => {
  const college = await openCollege();
  await choose(college, (await invite(college, await openDesk(college))).token);
  const tutor = await signIn(college, TUTOR.email);
  const ask = (email) => deskClient(college.url).post('/desk/forgot-password', { email });
  expect((await ask('nobody@example.com')).text).toContain('has a course desk account, a link is on its way');
  const lapsed = await college.nextMail(TUTOR.email, () => ask(TUTOR.email));
  await expect.poll(() => rowsOf(college, 'staff')).toMatchObject([{ mailDueAt: null }]);
  college.clock.advance(HOUR);
  expect((await choose(college, lapsed.token)).status).toBe(401);

  for (let guess = 0; guess < 10; guess += 1) await signIn(college, TUTOR.email, 'a wrong password');
  expect((await signIn(college, TUTOR.email)).status).toBe(429);
  const { token } = await college.nextMail(TUTOR.email, () => ask(TUTOR.email));
  college.clock.advance(MINUTE);
  await choose(college, token, 'a newer password');
  expect((await tutor.get('/desk/marking')).status).toBe(303);
  expect((await signIn(college, TUTOR.email)).status).toBe(401);
  expect((await signIn(college, TUTOR.email, 'a newer password')).status).toBe(303);
  expect(college.mailTo('nobody@example.com')).toEqual([]);
});

it("keeps one person's two accounts apart, as a parent and on the staff", async () => {
  const { college, parent } = await openFamily();
  const { email } = parent;
  const office = await openDesk(college);
  const invitation = await invite(college, office, { ...TUTOR, email });
  const anyone = deskClient(college.url);
  const reset = await college.nextMail(email, () => anyone.post('/forgot-password', { email }));
  expect((await choose(college, reset.token)).status).toBe(401);
  for (const path of ['/auth/confirm', '/auth/email-link/redeem'])
    expect((await college.anyone.send('POST', path, { token: invitation.token, password: PASSWORD })).status).toBe(401);
  await choose(college, invitation.token);

  expect((await signIn(college, email, PASSWORD)).status).toBe(401);
  expect((await college.anyone.send('POST', '/auth/sign-in', { email, password: DESK_PASSWORD })).status).toBe(401);
  const tutor = await signIn(college, email);
  expect((await client(college.url, tutor.cookie.split('=')[1]).send('GET', '/me')).status).toBe(401);
  expect((await deskClient(college.url, `desk_session=${parent.sessionToken}`).get('/desk/marking')).status).toBe(303);
  expect((await parent.get('/me')).email).toBe(email);

  await parent.post('/deletion-requests');
  await office.submit(`/desk/deletions/${(await rowsOf(college, 'deletionRequests'))[0].id}`);
  expect((await tutor.get('/desk/marking')).status).toBe(200);
});

it('refuses a faulty invitation whole, a stale edit, and the office shutting itself out', async () => {
  const college = await openCollege();
  const office = await openDeskAs(college, 'office');
  const refused = (fields) => office.post('/desk/invite', { ...TUTOR, ...fields });
  expect((await refused({ email: 'tutor' })).faultBeside('email')).toContain('like name@example.com');
  expect((await refused({ role: 'marker' })).faultBeside('classIds')).toContain('Only a tutor has classes');
  expect((await refused({ classIds: 'gone' })).text).toContain('There is no class');
  expect(await rowsOf(college, 'staff')).toHaveLength(1);
  await office.submit('/desk/invite', TUTOR);
  expect((await refused({ name: 'Twin' })).faultBeside('email')).toContain('Sample Tutor is on the staff');

  const path = `/desk/staff/${(await rowsOf(college, 'staff')).find(({ role }) => role === 'tutor').id}`;
  const { hidden } = await office.get(path);
  await office.submit(path, { ...hidden, name: TUTOR.name, role: 'marker' });
  expect((await office.post(path, { ...hidden, ...TUTOR, name: 'Renamed' })).text).toContain('role is now Marker');

  const own = `/desk/staff/${office.staffId}`;
  expect((await office.post(own, { name: 'Me', role: 'marker' })).status).toBe(409);
  expect((await office.post(`${own}/remove`)).status).toBe(409);
});

it("keeps a tutor's retired class ticked, so that a save does not take its results from them", async () => {
  const college = await openCollege();
  const [office, { staffId }] = [await openDesk(college), await openDeskAs(college, 'tutor', ['6a'])];
  await office.submit('/desk/classes/6a/retire');
  expect((await office.get(`/desk/staff/${staffId}`)).markup).toMatch(/value="6a"[^>]*checked/);
  expect((await office.get('/desk/invite')).markup).not.toContain('value="6a"');
});
