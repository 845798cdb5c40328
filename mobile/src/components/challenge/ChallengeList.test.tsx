import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { answerCalls, renderPart } from '@/testing/render';
import { sampleChallenge } from '@/testing/reports';

import { ChallengeList } from './ChallengeList';
import { figureOf, statusNow } from './wording';

const done = {
  ...sampleChallenge,
  status: 'done',
  attemptId: 'sat',
  attemptState: 'marked',
  score: 8,
  percent: 80,
  passed: true,
};

beforeEach(() => jest.useFakeTimers());

function show(current, past) {
  answerCalls({ 'GET /children/mia/challenges': { serverNow: '2027-03-10T05:00:00Z', current, past } });
  renderPart(<ChallengeList childId="mia" />);
}

it('counts down to this week’s deadline, and opens a past week’s report', async () => {
  show([sampleChallenge], [done, { ...sampleChallenge, assignmentId: 'missed', status: 'missed' }]);
  fireEvent.press(await screen.findByText('80%'));
  for (const text of ['Open', /^4 days \d hours left$/, 'Closes Sun 14 Mar, 11:59 pm (Sydney)', 'Missed']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/report/[attemptId]', params: { attemptId: 'sat' } });
});

it('leads to the report of a finished paper, and to Live for an open one', async () => {
  show([{ ...sampleChallenge, assignmentId: 'begun', attemptId: 'open' }, done], []);
  fireEvent.press(await screen.findByRole('button', { name: 'Watch live' }));
  fireEvent.press(screen.getByRole('button', { name: 'View report' }));
  expect(router.navigate.mock.calls.map(([{ pathname, params }]) => [pathname, params.attemptId])).toEqual([
    ['/live/[attemptId]', 'open'],
    ['/report/[attemptId]', 'sat'],
  ]);
});

it('says so when there is none', async () => {
  show([], []);
  expect(await screen.findByText('No challenge this week')).toBeOnTheScreen();
});

it.each([
  ['2027-03-12T12:59:59Z', 'open', '2 days left'],
  ['2027-03-13T11:30:00Z', 'due', '1 day 1 hour left'],
  ['2027-03-14T11:30:00Z', 'due', '1 hour 30 min left'],
  ['2027-03-14T12:59:59Z', 'due', '1 min left'],
  ['2027-03-14T13:00:00Z', 'missed', 'Not submitted'],
])('keeps a cached challenge up to date: at %s it is %s with %s', (instant, status, left) => {
  const now = Date.parse(instant);
  expect([statusNow(sampleChallenge, now), figureOf(sampleChallenge, now)[0]]).toEqual([status, left]);
});

const keptOpen = { closesAt: '2027-03-16T12:59:59Z', closesInSydney: { day: '2027-03-16', time: '23:59' } };

it.each([
  [keptOpen, '2027-03-14T12:00:00Z', ['due', '1 hour left', 'Due Sun 14 Mar, 11:59 pm (Sydney)']],
  [
    keptOpen,
    '2027-03-14T13:00:00Z',
    ['overdue', '2 days left', 'Was due Sun 14 Mar\nCloses Tue 16 Mar, 11:59 pm (Sydney)'],
  ],
  [
    { attemptState: 'in_progress' },
    '2027-03-14T13:00:00Z',
    ['overdue', 'In progress', expect.stringContaining('can still')],
  ],
])('is due on its Sunday, and not missed while it can come in: %j at %s', (fields, instant, expected) => {
  const [challenge, now] = [{ ...sampleChallenge, ...fields }, Date.parse(instant)];
  expect([statusNow(challenge, now), ...figureOf(challenge, now)]).toEqual(expected);
});
