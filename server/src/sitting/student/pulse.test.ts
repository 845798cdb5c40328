import { iso, MINUTE, SECOND } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openFamily } from '../../testing/college';
import { holding } from '../../testing/held-polls';
import { openTrial } from '../../testing/trials';

async function openSitting() {
  const { college, parent, trial } = await openFamily();
  await college.assign('set', 'trial', '2027-03-15');
  const student = await college.student('kid');
  const { attemptId } = await student.post('/student/attempts', { assignmentId: 'set' });
  const path = `/student/attempts/${attemptId}`;
  return {
    ...{ college, parent, trial, attemptId },
    pulse: (query = '') => student.send('GET', `${path}/pulse?${query}`),
    send: (page, seq) =>
      student.post(`${path}/events`, { page, events: [{ seq, at: iso(college.clock()), type: 'active' }] }),
    live: () => parent.get(`/attempts/${attemptId}/live`),
  };
}

it('knows contact as lost 40 s after the last call, connected at the next, and unknown on another platform', async () => {
  const { college, parent, trial, pulse, send, live } = await openSitting();
  const after = async (milliseconds) => {
    college.clock.advance(milliseconds);
    return (await live()).contact;
  };
  expect([await after(40 * SECOND - 1), await after(1)]).toEqual(['connected', 'lost']);
  await pulse();
  expect([await after(0), await after(MINUTE)]).toEqual(['connected', 'lost']);
  await send('page', 1);
  const heardAt = iso(college.clock());
  expect([await after(0), await after(5 * MINUTE)]).toEqual(['connected', 'lost']);

  await college.server.sweep();
  expect((await parent.get('/notifications')).notifications.at(-1)).toMatchObject({
    type: 'stalled',
    unheardSince: heardAt,
  });
  await college.begin('elsewhere', trial);
  expect(await parent.get('/attempts/elsewhere/live')).toMatchObject({ contact: 'unknown', heardAt: null });
});

it("wakes the parent's poll as contact is lost and regained, and not for an ordinary pulse", async () => {
  const { college, parent, pulse } = await openSitting();
  const stamp = async () => (await parent.get('/notifications')).stamp;
  const stamps = [await stamp()];
  for (const [wait, act] of [
    [25, pulse],
    [40, college.server.sweep],
    [0, pulse],
    [40, pulse],
  ]) {
    college.clock.advance(wait * SECOND);
    await act();
    stamps.push(await stamp());
  }
  expect(stamps.slice(1).map((each, before) => each !== stamps[before])).toEqual([false, true, true, true]);
});

it("holds a pulse through the page's own events, until another page's or a new reminder", async () => {
  const { college, parent, attemptId, pulse, send } = await openSitting();
  const first = await holding(college.server, () => pulse('wait=25&page=mine&after=0'));
  await send('mine', 1);
  await send('other', 2);
  expect((await first.reply).body.lastSeq).toBe(2);
  expect((await pulse('wait=25&page=mine&after=1')).body.lastSeq).toBe(2);

  const second = await holding(college.server, () => pulse('wait=25&page=mine&after=2'));
  const { id } = await parent.post(`/attempts/${attemptId}/reminders`, { text: 'Keep going!' });
  expect((await second.reply).body.reminders).toMatchObject([{ id, text: 'Keep going!' }]);

  const third = await holding(college.server, () => pulse(`wait=25&page=mine&after=2&reminder=${id}`));
  await college.student('kid');
  expect((await third.reply).status).toBe(401);
});

it('does not hold a pulse that arrives just after the server has handed the paper in', async () => {
  const { trial, student, pass } = await openTrial();
  const path = `/student/attempts/${await trial.start(student, 'one')}/pulse`;
  const { cutOffAt } = await student.get(path);
  await pass(41 * MINUTE);
  let reply;
  void student.get(`${path}?wait=25&cutOffAt=${cutOffAt}`).then((pulse) => (reply = pulse));
  await expect.poll(() => reply?.handedInBy, { timeout: 10_000 }).toBe('server');
});
