import { expect, it, vi } from 'vitest';
import { openTrial } from '../../testing/trials';
import { createStarter } from './start-attempt';

it('starts a room in one transaction, by each child’s own place in the trial', async () => {
  const { college, trial, ask } = await openTrial();
  await college.course.put('/course/classes/6b', { name: '6B', courseId: 'selective' });
  for (const id of ['extra', 'finished']) await college.child(id);
  await college.child('outsider', { classIds: ['6b'] });
  await trial.giveTime('extra', 10);
  await college.sit('first', trial.attempt('finished', 'one'), '');

  const { store } = college.server.services;
  const write = vi.fn(store.write);
  const start = createStarter({ ...store, write });
  const press = (childId, paperId, onlyTrialId?) =>
    start({ childId, assignmentId: trial.assignmentOf(paperId), onlyTrialId }).catch(({ status }) => status);
  const [own, again, extra, next, ...refused] = await Promise.all([
    press('kid', 'one'),
    press('kid', 'one', trial.id),
    press('extra', 'one'),
    press('finished', 'two'),
    press('kid', 'two'),
    press('finished', 'one'),
    press('outsider', 'one'),
    press('extra', 'one', 'another trial'),
  ]);

  expect(write).toHaveBeenCalledOnce();
  expect([again, refused]).toEqual([own, [404, 404, 404, 404]]);
  const open = store.db.selectFrom('attempts').where('submittedAt', 'is', null).orderBy('childId');
  expect(await open.select(['id', 'trialPosition', 'ownSeconds']).execute()).toEqual([
    { id: extra, trialPosition: 1, ownSeconds: 3000 },
    { id: next, trialPosition: 2, ownSeconds: 2400 },
    { id: own, trialPosition: 1, ownSeconds: 2400 },
  ]);
  expect((await ask('/notifications')).body.notifications).toMatchObject([{ type: 'paper_started', attemptId: own }]);
});

it('gives the sheet with a start, and one trial’s work when asked for it', async () => {
  const { college, trial } = await openTrial();
  await college.paper('home', 'A');
  await college.assign('homework', 'home', '2027-03-20');
  const student = await college.student('kid');
  const { attemptId, sheet } = await student.post('/student/attempts', { assignmentId: trial.assignmentOf('one') });
  expect(sheet).toEqual(await student.get(`/student/attempts/${attemptId}`));

  const whole = await student.get('/student/work');
  expect(whole.work.map(({ trialId }) => trialId)).toEqual([trial.id, null]);
  expect(await student.get(`/student/work?trial=${trial.id}`)).toEqual({ ...whole, work: whole.work.slice(0, 1) });
  expect(await student.get('/student/work?trial=unknown')).toMatchObject({ work: [], trials: [] });
});
