import { expect, it } from 'vitest';
import { foldEvents, startActivity } from './activity';
import { liveFigures } from './live';
import { paceOf } from './pace';

const PAPER = { questionCount: 30, allowedSeconds: 2400 };

it.each([
  [10, 719, 'ahead'],
  [10, 720, 'on_pace'],
  [10, 880, 'on_pace'],
  [10, 881, 'behind'],
  [10, 960, 'behind'],
  [0, 0, 'on_pace'],
  [0, 88, 'on_pace'],
  [0, 89, 'behind'],
])('with %i of 30 answered on a 40-minute paper, %i s is %s', (answered, elapsed, pace) => {
  expect(paceOf(PAPER, answered, elapsed)).toEqual({ pace, expectedSeconds: answered * 80 });
});

it.each([1, 2])('takes no draft for a finished answer, on a paper of %i writing tasks', (questionCount) => {
  const paper = { questionCount, allowedSeconds: 1800 * questionCount, writingIndexes: [1, 2].slice(0, questionCount) };
  const draft = { seq: 1, at: 0, type: 'answer', questionIndex: 1, chosenKey: null, words: 12, flagged: 0 };
  const at = (elapsed) =>
    liveFigures(foldEvents(startActivity(0, questionCount), [draft]), paper, 'in_progress', elapsed * 1000, []);
  expect([60, 1980, 1981].map((elapsed) => at(elapsed).pace)).toEqual(['on_pace', 'on_pace', 'behind']);
  expect(at(1000)).toMatchObject({ expectedSeconds: 0, outlook: null });
});
