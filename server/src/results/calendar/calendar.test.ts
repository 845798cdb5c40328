import ICAL from 'ical.js';
import { expect, it, onTestFinished, vi } from 'vitest';
import { openFamily } from '../../testing/college';
import { openDesk } from '../../testing/desk';
import { dumpTables } from '../../testing/tables';

async function eventsAt(url) {
  const calendar = new ICAL.Component(ICAL.parse(await (await fetch(url)).text()));
  return calendar.getAllSubcomponents('vevent').map((each) => new ICAL.Event(each));
}
const linesAt = async (url) =>
  (await eventsAt(url)).map(({ startDate, endDate, summary }) => `${startDate} ${endDate} ${summary}`);

it.each(['America/Los_Angeles', 'Australia/Sydney'])(
  "puts each child's tasks on their due days from a server in %s, with no score",
  async (zone) => {
    vi.stubEnv('TZ', zone);
    onTestFinished(() => vi.unstubAllEnvs());
    const { college, parent, trial } = await openFamily('ABC');
    const title = `Zoë's; "long", \\ ${'🙂'.repeat(40)}\nEND:VEVENT`;
    await college.course.put('/course/classes/6b', { name: '6B', courseId: 'selective' });
    await college.child('sibling-0042', { firstName: 'Ava', classIds: ['6b'] });
    await college.link(parent, 'sibling-0042');
    await college.paper('odd', 'A', { title });
    await college.assign('set', 'trial', '2027-04-04');
    await college.assign('again', 'odd', '2027-03-15', { classId: '6b', type: 'revision' });
    await college.sit('sat', { ...trial, assignmentId: 'set' }, 'ABA');

    const { url } = await parent.post('/me/calendar');
    expect(await linesAt(url)).toEqual([
      '2027-04-04 2027-04-05 Sample: Paper trial',
      `2027-03-15 2027-03-16 Ava: ${title.replace('\n', ' ')} (revision)`,
    ]);
    expect(await (await fetch(url)).text()).not.toMatch(/66\.7|sibling-0042/);

    const [{ uid }] = await eventsAt(url);
    await college.assign('set', 'trial', '2027-04-06');
    expect(await eventsAt(url).then(([moved]) => [moved.uid, String(moved.startDate)])).toEqual([uid, '2027-04-06']);
  },
);

it('keeps its address hashed, and follows replacing, ending, unlinking and deletion', async () => {
  const { college, parent } = await openFamily();
  await college.assign('set', 'trial', '2027-03-15');
  const statusOf = async ({ url }) => (await fetch(url)).status;
  const hasCalendar = async () => (await parent.get('/me')).hasCalendar;
  const [first, second] = [await parent.post('/me/calendar'), await parent.post('/me/calendar')];
  expect([await statusOf(first), await statusOf(second), await hasCalendar()]).toEqual([404, 200, true]);
  const token = new URL(second.url).searchParams.get('token');
  expect(JSON.stringify(await dumpTables(college.server.services.store.db))).not.toContain(token);
  expect((await college.anyone.send('GET', '/me', undefined, { authorization: `Bearer ${token}` })).status).toBe(401);
  expect((await college.anyone.send('GET', `/calendar.ics?token=${parent.sessionToken}`)).status).toBe(404);

  await parent.send('DELETE', '/me/calendar');
  expect([await statusOf(second), await hasCalendar()]).toEqual([404, false]);

  const third = await parent.post('/me/calendar');
  await (await openDesk(college)).submit(`/desk/children/kid/parents/${parent.parentId}`);
  expect(await linesAt(third.url)).toEqual([]);
  await parent.post('/deletion-requests');
  const { requests } = await college.course.get('/course/deletion-requests');
  await college.course.post(`/course/deletion-requests/${requests[0].id}/complete`);
  expect(await statusOf(third)).toBe(404);
});
