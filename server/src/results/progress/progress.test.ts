import { DAY } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { openFamily } from '../../testing/college';

const PROGRESS = '/children/kid/progress';
const ids = (progress) => progress.attempts.map((attempt) => attempt.attemptId);
const scoring = (score, outOf) => 'A'.repeat(score).padEnd(outOf, 'B');

it('counts retakes in order of submission, whatever order they arrive in', async () => {
  const { college, parent, trial } = await openFamily('A'.repeat(100));
  for (const [daysAgo, score] of [75, 72, 70, 60, 55, 50].entries()) {
    await college.sit(`sat-${daysAgo}`, trial, scoring(score, 100), college.clock() - (daysAgo + 1) * DAY);
  }
  const progress = await parent.get(`${PROGRESS}?subject=maths&term=t1`);
  expect(progress).toMatchObject({ average: 63.7, passRate: 100, trend: 'up', markedCount: 6, passedCount: 6 });
  expect(progress.attempts.map((attempt) => attempt.percent)).toEqual([50, 55, 60, 70, 72, 75]);
});

it('has no figures for a child with no work', async () => {
  const { parent } = await openFamily();
  expect(await parent.get(PROGRESS)).toMatchObject({ average: null, passRate: null, trend: null, attempts: [] });
});

it('places an attempt by the Sydney day of its submission, and holiday work in no term', async () => {
  const { college, parent, trial } = await openFamily('A', { at: '2027-04-20T00:00:00Z' });
  const termEnd = Date.parse('2027-04-09T14:00:00Z');
  await college.sit('last-moment', trial, 'A', termEnd - 10_001);
  await college.sit('holiday', trial, 'B', termEnd - 10_000);

  expect(ids(await parent.get(`${PROGRESS}?term=t1`))).toEqual(['last-moment']);
  expect(ids(await parent.get(`${PROGRESS}?term=t2`))).toEqual([]);
  const all = await parent.get(PROGRESS);
  expect(all.attempts.map((attempt) => attempt.termId)).toEqual(['t1', null]);
  expect(all).toMatchObject({ average: 50, currentTermId: 't1', terms: [{ id: 't1' }] });
});

it('lists writing that awaits its mark without counting it, and leaves out an open paper', async () => {
  const { college, parent, trial } = await openFamily();
  await college.writingPaper('essay');
  await college.sit('choices', trial, 'ABCD', college.clock() - DAY);
  await college.write('written', { childId: 'kid', paperId: 'essay' }, 'Sample writing');
  await college.begin('open', trial);

  const before = await parent.get(PROGRESS);
  expect(ids(before)).toEqual(['choices', 'written']);
  expect(before).toMatchObject({ average: 100, passRate: 100, markedCount: 1 });
  await college.mark('written', 9);
  expect(await parent.get(PROGRESS)).toMatchObject({ average: 72.5, passRate: 50 });
  expect(await parent.get(`${PROGRESS}?subject=writing`)).toMatchObject({ average: 45, passRate: 0 });
});

it('rounds 23 of 80 to 28.8, and passes on the rounded percent', async () => {
  const { college, parent, trial } = await openFamily('A'.repeat(80));
  await college.sit('low', trial, scoring(23, 80), college.clock() - DAY);
  await college.writingPaper('essay');
  await college.write('just', { childId: 'kid', paperId: 'essay' }, 'Sample writing');
  await college.mark('just', 9.99);
  expect((await parent.get(PROGRESS)).attempts).toMatchObject([
    { percent: 28.8, passed: false },
    { percent: 50, passed: true },
  ]);
});

it('counts a blank as wrong, and follows a corrected key', async () => {
  const { college, parent, trial } = await openFamily('ABCD');
  await college.sit('one', trial, 'AB-A');
  expect((await parent.get(PROGRESS)).average).toBe(50);
  await college.paper('trial', 'ABCA');
  expect((await parent.get(PROGRESS)).average).toBe(75);
});

it('covers every course, and splits time as the report does', async () => {
  const { college, parent } = await openFamily();
  await college.course.put('/course/courses/extra', { name: 'Extra', track: 'selective' });
  await college.paper('other', 'A', { courseId: 'extra', allowedSeconds: 600 });
  await college.begin('slow', { childId: 'kid', paperId: 'other' }, college.clock() - 200_000);
  await college.record('slow', { type: 'submit' });
  const times = { activeSeconds: 60, idleSeconds: 140, allowedSeconds: 600 };
  expect((await parent.get(PROGRESS)).attempts).toMatchObject([times]);
  expect(await parent.get('/attempts/slow/report')).toMatchObject(times);
});

it('names a bad filter, and hides another family’s child', async () => {
  const { college, parent } = await openFamily();
  await college.child('other');
  const badSubject = await parent.send('GET', `${PROGRESS}?subject=art`);
  expect([badSubject.status, badSubject.body.error.message]).toEqual([400, expect.stringContaining('subject')]);
  const badTerm = await parent.send('GET', `${PROGRESS}?term=t9`);
  expect([badTerm.status, badTerm.body.error.message]).toEqual([404, 'There is no such term']);
  const foreign = await parent.send('GET', '/children/other/progress');
  expect([foreign.status, foreign.text]).toEqual([404, (await parent.send('GET', '/children/none/progress')).text]);
});

it('lists abandoned papers apart, under the same filters, and counts them in nothing', async () => {
  const { college, parent, trial } = await openFamily();
  await college.sit('done', trial, 'ABCD', college.clock() - DAY);
  await college.begin('left', trial, college.clock() - 2 * DAY);
  await college.begin('open', trial);
  const progress = await parent.get(`${PROGRESS}?term=t1`);
  expect(progress).toMatchObject({ average: 100, markedCount: 1, attempts: [{ attemptId: 'done' }] });
  expect(progress.abandoned).toEqual([
    { attemptId: 'left', title: 'Paper trial', subject: 'maths', endedOn: '2027-03-08', termId: 't1' },
  ]);
  expect((await parent.get(`${PROGRESS}?subject=reading`)).abandoned).toEqual([]);
});
