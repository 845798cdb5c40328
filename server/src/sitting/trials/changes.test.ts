import { DAY, iso, MINUTE } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { retireClass } from '../../people/roster/finish-class';
import { openDesk } from '../../testing/desk';
import { openTrial, pick, setTrial, SUBMIT } from '../../testing/trials';
import { readRoll } from './read-roll';
import { countLateAnswers, voidStart } from './tutor-actions';

const scoreOf = async (ask, id) => (await ask(`/attempts/${id}/report`)).body.score;
const retire = (college, classId) => college.server.services.store.write((write) => retireClass(write, classId));
const addClass = (college, id, courseId = 'selective') =>
  college.course.put(`/course/classes/${id}`, { name: id, courseId });

it('lets a child who leaves the class finish the trial, and keeps those who had not begun off the roll', async () => {
  const { college, trial, student, ask, send } = await openTrial();
  await college.child('absent');
  const first = await trial.start(student, 'one');
  await send(first, pick(1, 'A'), SUBMIT);
  await retire(college, '6a');

  const { db } = college.server.services.store;
  const roll = await readRoll(db, await db.selectFrom('trials').selectAll().executeTakeFirst(), college.clock());
  expect(roll.map(({ childId, status }) => `${childId} ${status}`)).toEqual(['kid between']);
  expect((await ask('/children/kid/today')).body.trials[0].papers.map(({ status }) => status)).toEqual([
    'done',
    'next',
  ]);
  await trial.asTutor(voidStart, 'kid', await trial.start(student, 'two'));
  await expect(trial.asTutor(voidStart, 'kid', first)).rejects.toThrow('could not start again');
  await send(await trial.start(student, 'two'), SUBMIT);
});

it('marks a paper that was held for a trial which then gives the paper up', async () => {
  const { college, trial, ask } = await openTrial();
  college.clock.advance(MINUTE);
  for (const paperId of ['one', 'two']) await college.sit(paperId, { childId: 'kid', paperId }, 'AB');
  const scores = async () => [await scoreOf(ask, 'one'), await scoreOf(ask, 'two')];
  expect(await scores()).toEqual([null, null]);
  await college.course.put('/course/trials/sat', { ...trial.body, paperIds: ['two'] });
  expect(await scores()).toEqual([2, null]);
  await (await openDesk(college)).submit('/desk/trials/sat/remove');
  expect(await scores()).toEqual([2, 2]);
});

it("keeps a class in its course until the release, and takes the trial's sync again afterwards", async () => {
  const { college, trial } = await openTrial();
  await college.course.put('/course/courses/oc', { name: 'OC', track: 'oc' });
  await expect(addClass(college, '6a', 'oc')).rejects.toThrow(/409.*courseId.*Sample trial/);
  await trial.release();
  await addClass(college, '6a', 'oc');
  await college.course.put('/course/trials/sat', { ...trial.body, title: 'Renamed' });
});

it("takes a paper that is only a retired class's past homework", async () => {
  const { college } = await openTrial();
  await addClass(college, 'old');
  await college.paper('used', 'A');
  await college.assign('work', 'used', '2027-03-10', { classId: 'old' });
  await retire(college, 'old');
  await expect(setTrial(college, ['used'], { id: 'next' })).rejects.toThrow('homework for old');
  college.clock.advance(DAY);
  await setTrial(college, ['used'], { id: 'next' });
});

it("offers to count a platform's answer that follows both the release and its own submit", async () => {
  const { college, trial, ask, pass } = await openTrial();
  const at = iso(college.clock());
  await college.begin('late', trial.attempt('kid', 'one'));
  await pass(41 * MINUTE);
  await trial.release();
  for (const event of [
    { ...SUBMIT, seq: 2, at },
    { ...pick(1, 'A'), seq: 1, at },
  ])
    await college.course.post('/course/attempts/late/events', { events: [event] });
  await trial.asTutor(countLateAnswers, 'kid', 'late');
  expect(await scoreOf(ask, 'late')).toBe(1);
});

it('adds extra time to the time that a paper was begun with, whatever it has been edited to since', async () => {
  const { college, trial, student, pass } = await openTrial();
  const [start, id] = [college.clock(), await trial.start(student, 'one')];
  await college.paper('one', 'ABCD', { allowedSeconds: 600 });
  await pass(15 * MINUTE);
  for (const minutes of [5, 5, 2]) {
    await trial.giveTime('kid', minutes);
    expect((await student.get(`/student/attempts/${id}`)).cutOffAt).toBe(iso(start + (40 + minutes) * MINUTE));
  }
});
