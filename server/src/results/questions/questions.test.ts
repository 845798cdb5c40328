import { HOUR } from '@tracker/core/rules/time';
import { expect, it } from 'vitest';
import { choiceQuestions, openFamily } from '../../testing/college';

const refusalOf = async (parent, path) => {
  const { status, body } = await parent.send('GET', path);
  return [status, body.error?.code];
};

it('shows a question as it was typed, with the pick, the key and the explanation', async () => {
  const { college, parent, trial } = await openFamily('AB');
  const stemMd = 'Sam has $5 and spends $2. Is 3 < 4? 2*3*4\n<b>Say</b> \\(x^2\\)';
  const choices = [
    { key: 'A', textMd: '1. one' },
    { key: 'B', textMd: '# *two*' },
  ];
  const [first, second] = choiceQuestions('AB');
  await college.paper('trial', '', { questions: [first, { ...second, stemMd, choices }] });
  await college.sit('sat', trial, 'AA');
  const { questions } = await parent.get('/attempts/sat/report');
  expect(await parent.get(`/questions/${questions[1].id}?attempt=sat`)).toMatchObject({
    index: 2,
    stemHtml: expect.stringMatching(
      /^<p>Sam has \$5 and spends \$2\. Is 3 &lt; 4\? 2\*3\*4<br>\n&lt;b&gt;Say&lt;\/b&gt; <math><msup>/,
    ),
    choices: [
      { key: 'A', html: '1. one' },
      { key: 'B', html: '# <em>two</em>' },
    ],
    ...{ chosenKey: 'A', correctKey: 'B', correct: false, explanationHtml: '<p>Sample explanation 2</p>\n' },
  });
});

it('opens a question of a paper with the longest id', async () => {
  const { college, parent } = await openFamily();
  const paperId = 'p'.repeat(64);
  await college.paper(paperId, 'A');
  await college.sit('sat', { childId: 'kid', paperId }, 'A');
  const { questions } = await parent.get('/attempts/sat/report');
  expect((await parent.get(`/questions/${questions[0].id}?attempt=sat`)).correct).toBe(true);
});

it('answers for another family exactly as for a missing attempt, and opens no other paper', async () => {
  const { college, parent, trial } = await openFamily();
  await college.paper('unsat', 'A');
  await college.sit('sat', trial, 'ABCD');
  const stranger = await college.parent('stranger@example.com');
  const missing = await stranger.send('GET', '/questions/trial.1?attempt=none');
  const theirs = await stranger.send('GET', '/questions/trial.1?attempt=sat');
  expect([theirs.status, theirs.text]).toEqual([404, missing.text]);
  expect(await refusalOf(parent, '/questions/unsat.1?attempt=sat')).toEqual([404, 'not_found']);
  expect(await refusalOf(parent, '/questions/trial.1')).toEqual([400, 'invalid_request']);
});

it('keeps the key back from an open or abandoned attempt', async () => {
  const { college, parent, trial } = await openFamily();
  await college.begin('left', trial, college.clock() - 2 * HOUR);
  expect(await refusalOf(parent, '/questions/trial.1?attempt=left')).toEqual([409, 'not_submitted']);
  await college.begin('open', trial);
  expect(await refusalOf(parent, '/questions/trial.1?attempt=open')).toEqual([409, 'not_submitted']);
});

it('closes during that child’s retake, and opens again after it', async () => {
  const { college, parent, trial } = await openFamily();
  const path = '/questions/trial.1?attempt=sat';
  await college.sit('sat', trial, 'ABCD');
  await college.child('classmate');
  await college.begin('theirs', { ...trial, childId: 'classmate' });
  await college.begin('left', trial, college.clock() - 2 * HOUR);
  expect((await parent.get(path)).correctKey).toBe('A');

  await college.record('left', { type: 'question_view', questionIndex: 1 });
  expect(await refusalOf(parent, path)).toEqual([409, 'retake']);
  await college.record('left', { type: 'submit' });
  expect((await parent.get(path)).correctKey).toBe('A');
});

it('stamps a question in its report, so that a correction shows though the mark stays, but never while it is closed', async () => {
  const { college, parent, trial } = await openFamily('ABC');
  const stampsOf = async (id) => (await parent.get(`/attempts/${id}/report`)).questions.map(({ stamp }) => stamp);
  await college.sit('sat', trial, 'EEE');
  await college.begin('left', trial, college.clock() - 2 * HOUR);
  const before = await stampsOf('sat');
  expect((await parent.get('/questions/trial.1?attempt=sat')).stamp).toBe(before[0]);

  const [first, second, third] = choiceQuestions('DBC');
  await college.paper('trial', '', { questions: [first, { ...second, explanationMd: 'Clearer' }, third] });
  expect((await stampsOf('sat')).map((stamp, slot) => stamp === before[slot])).toEqual([false, false, true]);

  expect(await stampsOf('left')).toEqual([null, null, null]);
  await college.begin('again', trial);
  expect(await stampsOf('sat')).toEqual([null, null, null]);
});
