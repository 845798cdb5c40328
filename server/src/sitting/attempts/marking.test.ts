import { iso, MINUTE } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { choiceQuestions, openFamily } from '../../testing/college';

it('marks multiple choice at submit, with a blank as wrong', async () => {
  const { college, parent, trial } = await openFamily('ABCD');
  await college.sit('sat', trial, 'AB-A');
  const report = await parent.get('/attempts/sat/report');
  expect(report).toMatchObject({ state: 'marked', score: 2, maxScore: 4, percent: 50, passed: true });
  expect(report.questions.map(({ correct }) => correct)).toEqual([true, true, false, false]);
});

it('holds writing in marking until it gets a mark that fits', async () => {
  const { college, parent } = await openFamily();
  await college.writingPaper('story');
  await college.write('sat', { childId: 'kid', paperId: 'story' }, 'One two three.');
  expect(await parent.get('/attempts/sat/report')).toMatchObject({ state: 'marking', score: null, passed: null });
  await expect(college.mark('sat', 20.5)).rejects.toThrow('out of 20');
  await college.mark('sat', 14.35, 'Good **start**');
  const report = await parent.get('/attempts/sat/report');
  expect(report).toMatchObject({ state: 'marked', score: 14.35, percent: 71.8 });
  expect(report.questions[0]).toMatchObject({
    writtenText: 'One two three.',
    feedbackHtml: '<p>Good <strong>start</strong></p>\n',
  });
});

it('marks again when a key is corrected, with no new notice', async () => {
  const { college, parent, trial } = await openFamily();
  await college.paper('trial', 'ABCD', { kind: 'challenge' });
  await college.sit('sat', trial, 'ABCA');
  const { cursor, notifications } = await parent.get('/notifications');
  expect(notifications.map(({ type }) => type)).toEqual(['paper_started', 'challenge_report']);
  await college.paper('trial', 'ABCA', { kind: 'challenge' });
  expect((await parent.get('/attempts/sat/report')).score).toBe(4);
  expect((await parent.get(`/notifications?after=${cursor}`)).notifications).toEqual([]);
});

it('fixes the number of questions once a paper has an attempt', async () => {
  const { college, trial } = await openFamily('ABCD');
  await college.paper('trial', 'ABC');
  await college.begin('sat', trial);
  await expect(college.paper('trial', '', { questions: choiceQuestions('AB') })).rejects.toThrow('409');
});

it('lets a sync repeat an attempt or correct its start, but not hand it to another child', async () => {
  const { college, parent, trial } = await openFamily('ABCD');
  const start = college.clock() - 5 * MINUTE;
  await college.sit('sat', trial, 'ABCD', start);
  await college.begin('sat', trial, start);
  expect(await parent.get('/attempts/sat/report')).toMatchObject({ score: 4, activeSeconds: 40 });
  await college.begin('sat', trial, start - MINUTE);
  expect(await parent.get('/attempts/sat/report')).toMatchObject({
    score: 4,
    activeSeconds: 100,
    startedAt: iso(start - MINUTE),
  });
  await college.child('other');
  await expect(college.begin('sat', { ...trial, childId: 'other' }, start)).rejects.toThrow('attempt_fixed');
});
