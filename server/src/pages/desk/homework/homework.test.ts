import { expect, it } from 'vitest';
import { openFamily } from '../../../testing/college';
import { openDesk, rowsOf } from '../../../testing/desk';

const WORK = { classId: '6a', paperId: 'trial', dueDate: '2027-03-12', type: 'revision', opensAt: '', closesAt: '' };

it('sets homework and the weekly challenge, each once', async () => {
  const { college, parent } = await openFamily();
  for (const id of ['weekly', 'second']) await college.paper(id, 'A', { kind: 'challenge' });
  const desk = await openDesk(college);
  await desk.submit('/desk/set-homework', WORK);
  await desk.submit('/desk/set-homework', { ...WORK, paperId: 'weekly', type: 'new', dueDate: '2027-03-08' });
  expect((await parent.get('/children/kid/homework')).days).toMatchObject([
    { date: '2027-03-12', items: [{ title: 'Paper trial', type: 'revision' }] },
    { date: '2027-03-14', items: [{ title: 'Paper weekly', type: 'new' }] },
  ]);
  expect((await parent.get('/children/kid/today')).challenge.status).toBe('open');

  const faults = [
    [{}, 'dueDate', 'already has this paper'],
    [{ paperId: 'second' }, 'dueDate', 'challenge that week is Paper weekly'],
    [{ dueDate: '2027-03-09' }, 'dueDate', 'That day has passed'],
    [{ opensAt: '2027-03-13' }, 'opensAt', 'Opening day must not be after'],
    [{ closesAt: '2027-03-11' }, 'closesAt', 'Closing day must not be before'],
    [{ paperId: '' }, 'paperId', 'Paper must be chosen'],
  ];
  for (const [fields, name, fault] of faults) {
    expect((await desk.post('/desk/set-homework', { ...WORK, ...fields })).faultBeside(name)).toContain(fault);
  }
  expect(await rowsOf(college, 'assignments')).toHaveLength(2);
});

it("moves work by Sydney's days, keeps a platform's time of day, and removes only unstarted work", async () => {
  const { college, trial } = await openFamily();
  await college.assign('set', 'trial', '2027-03-12', { opensAt: '2027-03-10T09:30:00+11:00' });
  await college.assign('mistake', 'trial', '2027-03-19');
  await college.begin('sitting', { ...trial, assignmentId: 'set' });
  const desk = await openDesk(college);
  await desk.submit('/desk/homework/set', { ...WORK, opensAt: '2027-03-10', closesAt: '2027-04-04' });
  await desk.submit('/desk/homework/mistake/remove');
  expect((await desk.post('/desk/homework/set/remove')).status).toBe(409);
  expect(await rowsOf(college, 'assignments')).toMatchObject([
    { opensAt: Date.parse('2027-03-10T09:30:00+11:00'), closesAt: Date.parse('2027-04-04T13:59:59Z') },
  ]);
});
