import { HOUR } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { answerEvents, openFamily } from '../../testing/college';

it('reports the score, the times and each question, with a blank as wrong', async () => {
  const { college, parent, trial } = await openFamily('ABC', { at: '2027-03-10T13:30:00Z' });
  const start = college.clock() - 230_000;
  await college.begin('sat', trial, start);
  const flag = { type: 'flag', questionIndex: 3, flagged: true, at: start + 30_000 };
  await college.record('sat', ...answerEvents(start, 'AA-'), flag, { type: 'submit' });
  expect(await parent.get('/attempts/sat/report')).toMatchObject({
    ...{ state: 'marked', score: 1, maxScore: 3, percent: 33.3, passed: false, endedOn: '2027-03-11' },
    ...{ activeSeconds: 90, idleSeconds: 140, allowedSeconds: 2400 },
    questions: [
      { index: 1, chosenKey: 'A', correct: true, secondsSpent: 10, flagged: false },
      { index: 2, chosenKey: 'A', correct: false, secondsSpent: 10, flagged: false },
      { index: 3, chosenKey: null, correct: false, secondsSpent: 210, flagged: true },
    ],
  });
});

it('shows writing at once, and its mark and feedback when they come', async () => {
  const { college, parent } = await openFamily();
  await college.writingPaper('essay');
  await college.write('sat', { childId: 'kid', paperId: 'essay' }, 'A <b>sample</b> story.');
  expect(await parent.get('/attempts/sat/report')).toMatchObject({
    ...{ state: 'marking', score: null, passed: null },
    questions: [{ writtenText: 'A <b>sample</b> story.', score: null, feedbackHtml: null, feedback: null }],
  });
  await college.mark('sat', 14.5, '**Vivid** <i>');
  const marked = { score: 14.5, correct: null, feedbackHtml: '<p><strong>Vivid</strong> &lt;i&gt;</p>\n' };
  expect(await parent.get('/attempts/sat/report')).toMatchObject({ percent: 72.5, questions: [marked] });
  expect(await parent.get('/questions/essay.1?attempt=sat')).toMatchObject({ ...marked, choices: [] });
});

it('gives an abandoned paper its times and picks, but no sign of what is right', async () => {
  const { college, parent, trial } = await openFamily('AB');
  const start = college.clock() - 2 * HOUR;
  await college.begin('left', trial, start);
  await college.record('left', ...answerEvents(start, 'AA'));
  const unmarked = { chosenKey: 'A', correct: null, score: null };
  expect(await parent.get('/attempts/left/report')).toMatchObject({
    ...{ state: 'abandoned', score: null, percent: null, activeSeconds: 20, idleSeconds: 0 },
    questions: [unmarked, unmarked],
  });
});

it('answers 409 while in progress, and to another family as for a missing attempt', async () => {
  const { college, parent, trial } = await openFamily();
  await college.begin('open', trial);
  expect((await parent.send('GET', '/attempts/open/report')).status).toBe(409);
  const stranger = await college.parent('stranger@example.com');
  const theirs = await stranger.send('GET', '/attempts/open/report');
  expect([theirs.status, theirs.text]).toEqual([404, (await stranger.send('GET', '/attempts/none/report')).text]);
});
