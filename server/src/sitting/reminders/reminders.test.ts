import { iso, MINUTE } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openFamily } from '../../testing/college';

async function openSitting() {
  const { college, parent, trial } = await openFamily();
  await college.begin('sat', trial);
  return {
    ...{ college, parent },
    remind: (text, from = parent) => from.send('POST', '/attempts/sat/reminders', { text }),
    waiting: async () => (await college.course.get('/course/attempts/sat/reminders')).reminders,
    statuses: async (from = parent) => (await from.get('/attempts/sat/live')).reminders.map(({ status }) => status),
  };
}

it('allows one in two minutes between both parents, under simultaneous sends', async () => {
  const { college, parent, remind, waiting } = await openSitting();
  const other = await college.parent('other@example.com', 'kid');
  const replies = await Promise.all([parent, other, parent, other].map((from) => remind('Keep going!', from)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 429, 429, 429]);
  expect(replies.find(({ status }) => status === 429).headers.get('retry-after')).toBe('120');

  const views = await Promise.all([parent, other].map((from) => from.get('/attempts/sat/live')));
  expect(views.map(({ nextReminderAt }) => nextReminderAt)).toEqual(Array(2).fill(iso(college.clock() + 2 * MINUTE)));
  expect(views.map(({ reminders }) => reminders[0].text).sort()).toEqual(['Keep going!', null]);
  college.clock.advance(2 * MINUTE);
  expect((await remind('  Nearly there ')).status).toBe(200);
  expect((await waiting()).map(({ text }) => text)).toEqual(['Keep going!', 'Nearly there']);
});

it('counts characters as a person does', async () => {
  const { remind } = await openSitting();
  const statuses = [];
  for (const text of [' ', 'a'.repeat(81), '👨‍👩‍👧‍👦'.repeat(81), '👨‍👩‍👧‍👦'.repeat(80)])
    statuses.push((await remind(text)).status);
  expect(statuses).toEqual([400, 400, 400, 200]);
});

it('is shown once, and never after the attempt has ended', async () => {
  const { college, remind, waiting, statuses } = await openSitting();
  const { id } = (await remind('First')).body;
  await college.course.post(`/course/reminders/${id}/delivered`);
  college.clock.advance(2 * MINUTE);
  await remind('Second');
  expect(await statuses()).toEqual(['shown', 'sent']);
  await college.record('sat', { type: 'submit' });
  expect([await statuses(), await waiting(), (await remind('Third')).status]).toEqual([
    ['shown', 'not_shown'],
    [],
    409,
  ]);
});

it('is not revived when an abandoned paper is reopened', async () => {
  const { college, remind, waiting, statuses } = await openSitting();
  await remind('Are you there?');
  college.clock.advance(61 * MINUTE);
  await college.record('sat', { type: 'active' });
  expect([await waiting(), await statuses(await college.signIn('parent@example.com'))]).toEqual([[], ['not_shown']]);
});

it('answers a repeated request as it did the first time, even after the paper has ended', async () => {
  const { college, parent, trial } = await openFamily();
  await college.begin('sat', trial);
  const send = (requestId) => parent.send('POST', '/attempts/sat/reminders', { text: 'Keep going!', requestId });
  const [first, twin] = await Promise.all([send('tap'), send('tap')]);
  expect([first.status, twin.body, (await send('another')).status]).toEqual([200, first.body, 429]);
  await college.record('sat', { type: 'submit' });
  expect((await send('tap')).body).toEqual(first.body);
  expect((await parent.get('/attempts/sat/live')).reminders).toHaveLength(1);
});

it('places a reminder where the clock stopped, once the gap that it was sent in is off the clock', async () => {
  const { college, parent, trial } = await openFamily();
  await college.begin('sat', trial, college.clock() - 100_000);
  await college.record('sat', { type: 'active' });
  college.clock.advance(600_000);
  await parent.post('/attempts/sat/reminders', { text: 'Keep going!' });
  const place = async () =>
    (await (await college.signIn(parent.email)).get('/attempts/sat/live')).reminders[0].atSecond;
  expect(await place()).toBe(700);
  college.clock.advance(3_600_000);
  expect(await place()).toBe(100);
  await college.record('sat', { type: 'active' });
  college.clock.advance(900_000);
  expect(await place()).toBe(100);
});
