import { DAY, HOUR, iso, MINUTE } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openTrial, setTrial, SUBMIT } from '../../testing/trials';

const outcome = ({ status, body }) => `${status} ${body.error?.message}`;

it('refuses a trial that cannot be run, with its cause, and stores nothing', async () => {
  const { college, trial } = await openTrial();
  await college.course.put('/course/courses/oc', { name: 'OC', track: 'oc' });
  await college.course.put('/course/classes/4a', { name: '4A', courseId: 'oc' });
  await college.paper('foreign', 'A', { courseId: 'oc' });
  await college.paper('weekly', 'A', { kind: 'challenge' });
  for (const id of ['free', 'set']) await college.paper(id, 'A');
  await college.assign('homework', 'set', '2027-03-01');
  const put = async (fields) =>
    outcome(await college.course.send('PUT', '/course/trials/next', { ...trial.body, paperIds: ['free'], ...fields }));

  expect(await put({ paperIds: [] })).toMatch(/^400 paperIds.*at least one paper/);
  expect(await put({ paperIds: ['free', 'free'] })).toMatch(/^400 paperIds.*repeat/);
  expect(await put({ paperIds: [...'abcde'] })).toMatch(/^400 paperIds.*at most 4/);
  expect(await put({ paperIds: ['foreign'] })).toMatch(/^400 paperIds.*another course/);
  expect(await put({ paperIds: ['weekly'] })).toMatch(/^400 paperIds.*weekly challenge/);
  expect(await put({ paperIds: ['nothing'] })).toMatch(/^404 .*paper "nothing"/);
  expect(await put({ classIds: ['6a', '4a'] })).toMatch(/^400 classIds.*different courses/);
  expect(await put({ closesAt: trial.body.opensAt })).toMatch(/^400 closesAt.*after the start/);
  expect(await put({ releaseAt: trial.body.opensAt })).toMatch(/^400 releaseAt.*before the closing time/);
  expect(await put({ paperIds: ['free', 'one'] })).toMatch(/^409 .*Sample trial, which is not yet released/);
  expect(await put({ paperIds: ['set'] })).toMatch(/^409 .*homework for 6A/);
  expect(await college.server.services.store.db.selectFrom('trials').select('id').execute()).toEqual([{ id: 'sat' }]);

  await college.assign('homework', 'set', '2027-03-01', { closesAt: '2027-03-02T00:00:00Z' });
  expect(await put({ paperIds: ['set'] })).toMatch(/^200/);
});

it("keeps a trial's papers from other work, and its plan from changing under a child", async () => {
  const { college, trial, student } = await openTrial();
  const put = async (path, body) => outcome(await college.course.send('PUT', `/course/${path}`, body));
  const work = { paperId: 'one', classId: '6a', dueDate: '2027-03-20', type: 'revision' };
  expect(await put('assignments/revise', work)).toMatch(/^409 paperId.*not yet released/);
  expect(await put(`assignments/${trial.assignmentOf('one')}`, work)).toMatch(/^409 .*part of a trial/);
  await expect(college.paper('one', 'ABCD', { kind: 'challenge' })).rejects.toThrow(/409.*kind/);

  const swapped = await setTrial(college, ['two', 'one']);
  expect(swapped.assignmentOf('one')).toBe(trial.assignmentOf('one'));
  const attemptId = await trial.start(student, 'two');
  await college.course.put('/course/classes/6b', { name: '6B', courseId: 'selective' });
  expect(await put('trials/sat', trial.body)).toMatch(/^409 paperIds.*once a child has started/);
  expect(await put('trials/sat', { ...swapped.body, opensAt: iso(college.clock() + MINUTE) })).toMatch(/^409 opensAt/);
  expect(await put('trials/sat', { ...swapped.body, classIds: ['6b'] })).toMatch(/^409 classIds/);
  expect(await put('trials/sat', { ...swapped.body, classIds: ['6a', '6b'], title: 'Renamed' })).toMatch(/^200/);
  await expect(college.begin('second', trial.attempt('kid', 'two'))).rejects.toThrow(/409.*sat once/);

  await college.record(attemptId, SUBMIT);
  await trial.release();
  expect(await put('assignments/revise', work)).toMatch(/^200/);
  expect(await put('trials/sat', swapped.body)).toMatch(/^409 classIds.*released/);
});

it('lists its papers as one group in order, once for a child in two classes, and never merged with homework', async () => {
  const { college, ask } = await openTrial();
  await college.course.put('/course/classes/6b', { name: '6B', courseId: 'selective' });
  await college.child('kid', { classIds: ['6a', '6b'] });
  for (const id of ['b', 'a']) await college.paper(id, 'A');
  await college.assign('closed', 'a', '2027-03-09', { classId: '6b', closesAt: iso(college.clock() - HOUR) });
  const opensAt = iso(college.clock() + DAY);
  await setTrial(college, ['b', 'a'], {
    id: 'next',
    title: 'Next',
    classIds: ['6a', '6b'],
    opensAt,
    closesAt: iso(college.clock() + DAY + HOUR),
  });

  const { days } = (await ask('/children/kid/homework')).body;
  expect(days.map(({ date, items }) => [date, items.map(({ title, trial }) => `${title} ${trial?.position}`)])).toEqual(
    [
      ['2027-03-09', ['Paper a undefined']],
      ['2027-03-10', ['Paper one 1', 'Paper two 2']],
      ['2027-03-11', ['Paper b 1', 'Paper a 2']],
    ],
  );
  expect(days[2].items.map((item) => item.opensAt)).toEqual([opensAt, opensAt]);
  expect((await ask('/children/kid/today')).body.trials.map(({ title, papers }) => [title, papers.length])).toEqual([
    ['Sample trial', 2],
    ['Next', 2],
  ]);
  const { url } = (await ask('/me/calendar', 'POST', {})).body;
  expect((await (await fetch(url)).text()).match(/SUMMARY:.*/g).map((line) => line.trim())).toEqual([
    'SUMMARY:Sample: Paper a',
    'SUMMARY:Sample: Sample trial',
    'SUMMARY:Sample: Next',
  ]);
});

it('loads a past trial as history, whenever the sweeps run', async () => {
  const { college, ask, pass } = await openTrial();
  await college.paper('old', 'ABCD');
  const start = college.clock() - 7 * DAY;
  const past = await setTrial(college, ['old'], { id: 'past', opensAt: iso(start), closesAt: iso(start + HOUR) });
  await pass(0);
  await college.begin('then', past.attempt('kid', 'old'), start);
  await pass(0);
  await college.sit('then', past.attempt('kid', 'old'), 'ABC-', start);
  expect((await ask('/attempts/then/report')).body).toMatchObject({ score: 3, activeSeconds: 40, idleSeconds: 0 });
});
