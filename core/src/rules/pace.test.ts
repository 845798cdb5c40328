import { expect, it } from 'vitest';
import { isSlowQuestion, paceOf } from './pace';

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
  expect(paceOf(PAPER, { answered, wordCount: 0 }, elapsed)).toEqual({ pace, expectedSeconds: answered * 80 });
});

it('does not take a draft of the one writing task for a finished answer', () => {
  const paceAt = (elapsed) =>
    paceOf({ questionCount: 1, allowedSeconds: 1800 }, { answered: 1, wordCount: 12 }, elapsed).pace;
  expect([60, 1980, 1981].map(paceAt)).toEqual(['on_pace', 'on_pace', 'behind']);
});

it('calls a question slow past twice its share', () => {
  expect([160, 161].map((seconds) => isSlowQuestion(PAPER, seconds))).toEqual([false, true]);
});
