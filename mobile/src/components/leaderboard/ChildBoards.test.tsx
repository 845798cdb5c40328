import { FlashList } from '@shopify/flash-list';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { answerCalls, refusal, renderPart, sampleChild } from '@/testing/render';
import {
  sampleBoard,
  samplePaper,
  sampleRows,
  sampleTrial,
  sampleTrialBoard,
  sampleUnsat,
} from '@/testing/sampleBoard';

import { ChildBoards } from './ChildBoards';

const OWN_ROW = '=4 Swift Wombat Your child 62 marks';

// The list lays itself out again a frame after it loads; on fake timers that frame falls inside `act`.
beforeEach(() => jest.useFakeTimers());

function open(reply) {
  const calls = answerCalls({ 'GET /children/mia/leaderboard': reply });
  renderPart(<ChildBoards child={sampleChild} />);
  return calls;
}

const asChosen = ({ params }) => ({ ...sampleBoard, classId: params.class ?? '6b', termId: params.term ?? 't2' });

async function choose(selector, option) {
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^${selector}:`) }));
  fireEvent.press(screen.getByRole('radio', { name: new RegExp(option) }));
}

const showRows = (...indices) =>
  act(() =>
    screen
      .UNSAFE_getByType(FlashList)
      .props.onViewableItemsChanged({ viewableItems: indices.map((index) => ({ index })) }),
  );

it('shows the standing, the days left, and rows in which ties read "=4"', async () => {
  open(sampleBoard);
  await screen.findByText('Equal 4th of 5');
  for (const text of ['30 days left', 'Up 1 since Monday', '2.5 marks to reach 3rd']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Rank week by week: week 2 5th, week 3 4th')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Equal 4th, Jolly Gecko, 62 marks')).toHaveTextContent('=4Jolly Gecko62');
  expect(screen.getByLabelText('Cosy Quoll, no marked work')).toHaveTextContent('–Cosy QuollNo marked work');
});

it('opens the child’s own row, and no other', async () => {
  open(sampleBoard);
  fireEvent.press(await screen.findByLabelText('Equal 4th, Jolly Gecko, 62 marks'));
  expect(router.navigate).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: `${OWN_ROW}. See how this score is made` }));
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/score', params: { child: 'mia' } });
});

it('pins the child’s row only while it is out of view', async () => {
  open(sampleBoard);
  await screen.findByText('Equal 4th of 5');
  const pinned = () => screen.queryByRole('button', { name: `${OWN_ROW}. Jump to this row` });
  showRows(0, 1);
  expect(pinned()).toBeOnTheScreen();
  showRows(3, 4);
  expect(pinned()).toBeNull();
  showRows(5);
  expect(pinned()).toBeOnTheScreen();
});

it('takes the class from the term that is chosen, and reads a past term as final', async () => {
  const calls = open(asChosen);
  await choose('Term', 'Term 1 2027');
  await screen.findByText('Final standings');
  expect(calls.at(-1).params).toEqual({ class: '6a', term: 't1' });
  expect(screen.getByRole('button', { name: 'Class: 6A' })).toBeOnTheScreen();
  expect(screen.getByText('2.5 marks behind 3rd')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'How this score is made' }));
  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/score',
    params: { child: 'mia', class: '6a', term: 't1' },
  });
});

it('says how many papers are counted, and which can still be sat', async () => {
  const papers = [80, 76].map((percent) => ({ ...samplePaper(`got-${percent}`, 'counted', 20), percent }));
  const unsat = [sampleUnsat('gone', 'missed'), sampleUnsat('poems', 'open')];
  open({ ...sampleBoard, breakdown: { subjects: [], papers: [...papers, samplePaper('again', 'retake', 30)], unsat } });
  await screen.findByText('2 of 4 papers counted');
  for (const text of [
    'Averaging 78%',
    '1 not sat',
    '1 can still be sat',
    'Paper poems can still add up to 30 marks.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('keeps a subject through a change of term, and leads to that subject’s score', async () => {
  const calls = open((call) => ({ ...asChosen(call), subject: call.params.subject ?? null }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Reading' }));
  await screen.findByText('Reading board');
  expect(screen.queryByRole('radio', { name: 'Trials' })).toBeNull();
  await choose('Term', 'Term 1 2027');
  await screen.findByText('Final standings');
  const chosen = { class: '6a', term: 't1', subject: 'reading' };
  expect(calls.at(-1).params).toEqual(chosen);
  fireEvent.press(screen.getByRole('button', { name: 'How this score is made' }));
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/score', params: { child: 'mia', ...chosen } });
});

it('shows the latest trial’s board in percents, and leads to its page', async () => {
  const calls = open(({ params }) =>
    params.trial ? { ...sampleTrialBoard, termId: 't1' } : { ...sampleBoard, trials: [sampleTrial] },
  );
  fireEvent.press(await screen.findByRole('radio', { name: 'Trials' }));
  await screen.findByText('Swift Wombat · 74.2%');
  expect(calls.at(-1).params).toEqual({ trial: 'may', class: '6b' });
  expect(await screen.findByLabelText('Cosy Quoll, not ranked')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'See the result of each paper' }));
  const params = { trialId: 'may', child: 'mia', class: '6b' };
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/trial/[trialId]', params });
  fireEvent.press(screen.getByRole('radio', { name: 'Overall' }));
  await screen.findByText('Equal 4th of 5');
  expect(screen.getByRole('button', { name: 'Term: Term 2 2027' })).toBeOnTheScreen();
});

it('keeps the selectors offline, so that the saved board can be returned to', async () => {
  open(asChosen);
  await screen.findByText('Equal 4th of 5');
  act(() => onlineManager.setOnline(false));
  await choose('Class', 'Writing Club');
  await screen.findByText('Needs a connection');
  await choose('Class', '6B');
  await screen.findByText('Equal 4th of 5');
  expect(screen.getByText(/^Offline – last updated/)).toBeOnTheScreen();
});

it('leads back from a board that the child has since left', async () => {
  open(({ params }) => (params.class ? Promise.reject(refusal(404)) : sampleBoard));
  await choose('Class', 'Writing Club');
  fireEvent.press(await screen.findByRole('button', { name: 'Show the current board' }));
  expect(await screen.findByText('Equal 4th of 5')).toBeOnTheScreen();
});

const unranked = { standing: null, rows: sampleRows([1, 'Calm Koala', 9], [null, 'Swift Wombat', 0]) };
const noBoard = { classId: null, termId: null, terms: [], rows: [], standing: null };

it.each([
  ['an empty board', { standing: null, rows: sampleRows([null, 'Swift Wombat', 0]) }, /Everyone starts level/],
  ['a child with no marked work', unranked, /all it takes to give Mia a rank/],
  ['a past term without any', { ...unranked, termId: 't1', classId: '6a' }, /Each term starts afresh/],
  [
    'writing that awaits its mark',
    { ...unranked, breakdown: { subjects: [], papers: [samplePaper('a', 'awaiting_marking', null)], unsat: [] } },
    /writing is with the marker/,
  ],
  [
    'a trial that awaits its release',
    { ...unranked, breakdown: { subjects: [], papers: [samplePaper('a', 'awaiting_results', null)], unsat: [] } },
    /once the college releases them/,
  ],
  ['a subject that is still unsat', { ...unranked, subject: 'thinking' }, /One marked Thinking paper this term/],
  ['a child who joined later', { ...unranked, rows: unranked.rows.slice(0, 1) }, /joined after this term ended/],
  ['a child with no class', { ...noBoard, classes: [] }, /once the course places them in a class/],
  ['a college with no terms', noBoard, /has set its term dates/],
])('has kind words for %s', async (_, changes, words) => {
  open({ ...sampleBoard, ...changes });
  expect(await screen.findByText(words)).toBeOnTheScreen();
});
