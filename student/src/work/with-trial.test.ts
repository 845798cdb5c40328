import { expect, it } from 'vitest';
import { withTrial } from './with-trial';

const [today, next] = [
  { id: 'today', opensAt: '2027-03-12T22:00:00.000Z' },
  { id: 'next', opensAt: '2027-03-19T22:00:00.000Z' },
];
const homework = { assignmentId: 'homework', trialId: null };
const listed = {
  serverNow: 'then',
  trials: [today, next],
  work: [{ assignmentId: 'one', trialId: 'today' }, homework],
};

it('replaces one trial’s part of the list, and keeps the rest', () => {
  const reply = {
    serverNow: 'now',
    trials: [{ ...today, papers: [] }],
    work: [{ assignmentId: 'two', trialId: 'today' }],
  };
  expect(withTrial(listed, 'today', reply)).toEqual({
    serverNow: 'now',
    trials: [...reply.trials, next],
    work: [homework, ...reply.work],
  });
});

it('drops a trial that has been released', () => {
  expect(withTrial(listed, 'today', { trials: [], work: [] })).toEqual({ trials: [next], work: [homework] });
});
