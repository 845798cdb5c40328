import { expect, it } from 'vitest';
import { marksByTopic, weakestTopics } from './topics';

it('sums marks by topic whatever its case, leaving out voided questions and those with none', () => {
  const question = (topic, more) => ({ kind: 'choice', rightKeys: ['A'], voided: false, marks: 100, topic, ...more });
  const questions = [
    question('Fractions'),
    question(null),
    question('fractions', { marks: 200 }),
    question('Area', { voided: true }),
  ];
  expect(marksByTopic(questions, ['A', 'A', 'B', 'A'], new Map())).toEqual([
    { topic: 'Fractions', score: 1, maxScore: 3, questionCount: 2 },
  ]);
});

it('names the three weakest with five questions behind them, each within its subject', () => {
  const entry = (topic, score, count, subject = 'maths') => ({
    topic,
    subject,
    score,
    maxScore: count,
    questionCount: count,
  });
  const entries = [
    entry('Few', 0, 4),
    entry('Split', 0, 2),
    entry('Split', 2, 3),
    entry('Few', 0, 4, 'thinking'),
    entry('Perfect', 9, 9),
  ];
  const names = (more) => weakestTopics([...entries, ...more]).map(({ topic }) => topic);
  expect(names([])).toEqual(['Split']);
  expect(names([entry('Good', 9, 10), entry('Worst', 1, 10), entry('Middle', 5, 10)])).toEqual([
    'Worst',
    'Split',
    'Middle',
  ]);
});
