import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { answerCalls, refusal, renderPart, sampleChild } from '@/testing/render';
import { sampleTrial, sampleTrialBoard } from '@/testing/sampleBoard';

import { TrialPage } from './TrialPage';
import { extremesOf, verdictOf } from './wording';

// The list lays itself out again a frame after it loads; on fake timers that frame falls inside `act`.
beforeEach(() => jest.useFakeTimers());

function open(reply) {
  answerCalls({ 'GET /children': { children: [sampleChild] }, 'GET /children/mia/leaderboard': reply });
  renderPart(<TrialPage childId="mia" trialId="may" />);
}

const withPapers = (...changes) => sampleTrial.papers.map((paper, slot) => ({ ...paper, ...changes[slot] }));
const UNMARKED = { percent: null, band: null };
const UNSAT = { ...UNMARKED, attemptId: null };

it('leads with the result and band, sets each paper against its median, and shows ranks only when asked', async () => {
  open(sampleTrialBoard);
  await screen.findByText('Of this college’s 140 results, fewer than a quarter are higher than Mia’s.');
  expect(screen.getByLabelText('Band: Next 15%')).toBeOnTheScreen();
  for (const text of [
    '74.2%',
    '26.7 points above the median of 63.3%',
    'Right on the median of 60%',
    /predict no placement/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  fireEvent.press(screen.getByText('2.5 points below the median of 75%'));
  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/report/[attemptId]',
    params: { attemptId: 'sat-writing' },
  });

  expect(screen.queryByText('Calm Koala')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Show the board for 6B' }));
  expect(await screen.findAllByLabelText('2nd, Swift Wombat, your child, 74.2%')).not.toEqual([]);
});

it('says when results come, for a trial that has none to show', async () => {
  open(() => Promise.reject(refusal(404)));
  expect(await screen.findByText(/once the college releases them/)).toBeOnTheScreen();
});

const LOWER = { percent: 55, band: 'lower_50' };

it.each([
  ['the lower half', LOWER, /^Mia reached the median in Reading and Maths\. .* below the median this time/],
  ['it in every paper', { ...LOWER, papers: withPapers(LOWER, LOWER, LOWER) }, /where there are marks to gain/],
  ['too few results', { band: null, sat: 12, awaiting: 9 }, /takes 20 combined results, and this trial has 12 so far/],
  ['a paper sat before', { band: null, papers: withPapers({}, { satBefore: true }) }, /had sat Maths before/],
  ['unmarked writing', { ...UNMARKED, papers: withPapers({}, {}, UNMARKED) }, /the marker has finished Writing/],
  ['a missed paper', { ...UNMARKED, papers: withPapers({}, UNMARKED, UNSAT) }, /takes all 3 papers, and Mia sat 2/],
  ['an absence', { ...UNMARKED, papers: withPapers(UNSAT, UNSAT, UNSAT) }, /didn’t sit this trial/],
])('has true and kind words for %s', (_, changes, words) => {
  expect(verdictOf({ ...sampleTrial, ...changes }, 'Mia').message).toMatch(words);
});

it('finds the strongest and weakest papers by their medians, not their percents', () => {
  expect(extremesOf(sampleTrial)).toEqual({ strongest: 'Reading', weakest: 'Writing' });
  expect(extremesOf({ ...sampleTrial, papers: withPapers({}, UNSAT, UNSAT) })).toBeUndefined();
});
