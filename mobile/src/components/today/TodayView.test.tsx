import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { sydneyOffsets } from '@tracker/core/rules/sydney';
import { DAY, HOUR, iso, MINUTE } from '@tracker/core/rules/time';
import { router } from 'expo-router';

import { useFamilyPoll } from '@/services/notices/familyPoll';
import { queryClient, queryKeys } from '@/services/queryClient';
import { timeOfDay } from '@/services/timeOfDay';
import { done, homeworkReply, task } from '@/testing/homework';
import { answerCalls, renderPart, sampleChild } from '@/testing/render';
import { sampleChallenge, sampleReport } from '@/testing/reports';
import { childTrial, trialPlace } from '@/testing/trials';

import { TodayView } from './TodayView';

/** Saturday 13 March, 4 pm in Sydney. */
const NOW = '2027-03-13T05:00:00Z';
const NOTHING = {
  changesAt: '2027-03-14T13:00:00Z',
  live: [],
  challenge: null,
  otherChallenges: 0,
  trials: [],
  reports: [],
};

function show(fields, homework = {}, at = NOW) {
  jest.useFakeTimers({ now: new Date(at) });
  answerCalls({
    'GET /children/mia/today': () => ({
      ...NOTHING,
      serverNow: new Date().toISOString(),
      ...(typeof fields === 'function' ? fields() : fields),
    }),
    'GET /children/mia/homework': () => homeworkReply(homework),
  });
  renderPart(<TodayView child={sampleChild} />);
}

it('says that there is nothing yet', async () => {
  show({});
  expect(await screen.findByText('Nothing yet – papers your child starts appear here.')).toBeOnTheScreen();
});

it('shows this week’s challenge, and how many more there are', async () => {
  show({ challenge: sampleChallenge, otherChallenges: 1 });
  fireEvent.press(await screen.findByText('1 more this week'));
  expect(screen.getByText('Due')).toBeOnTheScreen();
  expect(router.navigate).toHaveBeenCalledWith('/challenge');
});

it('lists the latest reports, and keeps past challenges within reach', async () => {
  const report = { ...sampleReport, submittedOn: '2027-03-10' };
  show({ reports: [report, { ...report, attemptId: 'essay', subject: 'writing', score: null }] });
  fireEvent.press(await screen.findByText('Awaiting marking'));
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/report/[attemptId]', params: { attemptId: 'essay' } });
  for (const text of ['Maths · Wed 10 Mar', '1/2 · Pass', 'No challenge this week'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText(/Nothing yet/)).toBeNull();
});

it('says what is overdue or due soon in one card, which leads to Homework', async () => {
  show(
    {},
    {
      '2027-03-11': [task('Shut', { closesAt: '2027-03-11T12:59:59Z' }), task('Late sums')],
      '2027-03-13': [done('Finished'), task('Poems'), task('Puzzles')],
      '2027-03-14': [task('Locked', { opensAt: '2027-03-13T13:00:00Z' })],
      '2027-03-20': [task('Distant')],
    },
  );
  const card = await screen.findByRole('button', { name: /4 to do · 1 missed/ });
  expect(card).toHaveTextContent(
    /1Overdue2Today0Tomorrow.*Late sums.*Poems.*Puzzles.*and 1 more.*Not open yet: 1 paper/,
  );
  fireEvent.press(card);
  expect(router.navigate).toHaveBeenCalledWith('/homework');
  expect(screen.queryByText(/Nothing yet/)).toBeNull();
});

it('tells of a first paper from its own reply when the banners cannot be fetched', async () => {
  show({ live: [{ attemptId: 'open', childId: 'mia', paper: { title: 'Trial 1' } }] });
  fireEvent.press(await screen.findByText('Mia was sitting a paper'));
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/live/[attemptId]', params: { attemptId: 'open' } });
  expect(screen.queryByText(/Nothing yet/)).toBeNull();
});

it('dates itself offline by the older of its own reply and the homework', async () => {
  const now = Date.parse(NOW);
  onlineManager.setOnline(false);
  queryClient.setQueryData(queryKeys.child('mia', 'today'), NOTHING, { updatedAt: now - MINUTE });
  queryClient.setQueryData(queryKeys.child('mia', 'homework'), homeworkReply({}), { updatedAt: now - 9.5 * MINUTE });
  show({});
  expect(await screen.findByText(`Offline – last updated ${timeOfDay(now - 9.5 * MINUTE, now)}`)).toBeOnTheScreen();
});

it('asks for the new week’s challenge when Monday comes, and not before', async () => {
  const fields = { challenge: sampleChallenge };
  show(fields, {}, '2027-03-14T12:57:00Z');
  await screen.findByText('Sample challenge');
  Object.assign(fields, { challenge: { ...sampleChallenge, title: 'Next' }, changesAt: '2027-03-21T13:00:00Z' });
  await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE));
  expect(screen.queryByText('Next')).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(MINUTE + 1000));
  expect(await screen.findByText('Next')).toBeOnTheScreen();
});

describe('a trial', () => {
  const now = Date.parse(NOW);
  const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
  const card = () => screen.getByTestId('trial-card');
  /** `trialsNow` is asked at each call, as the server would be. */
  async function showTrials(trialsNow, fields?) {
    show(() => ({ sydneyOffsets: sydneyOffsets([now]), trials: trialsNow(), ...fields }));
    await pass(10);
  }

  it('opens with no call while the poll is in touch', async () => {
    useFamilyPoll.setState({ status: 'current' });
    const trialsNow = jest.fn(() => [childTrial(now + 5000, [])]);
    await showTrials(trialsNow);
    await pass(6000);
    expect(screen.getByText('Mia hasn’t started yet')).toBeOnTheScreen();
    expect(trialsNow).toHaveBeenCalledTimes(1);
    act(() => useFamilyPoll.setState({ status: 'catching_up' }));
    await pass(10);
    expect(trialsNow).toHaveBeenCalledTimes(2);
  });

  it('counts down to the next one, opens, and is missed, with no word from the poll', async () => {
    await showTrials(() => [
      childTrial(now + 5000, [], { extraMinutes: 10 }),
      childTrial(now + DAY, [], { id: 'later' }),
    ]);
    expect(card()).toHaveTextContent(
      /Starts 4:00 pm \(Sydney\)0hours0minutes5seconds.*Sample reading.*Sample writing.*10 minutes of extra time/,
    );
    await pass(5100);
    await pass(10);
    expect(screen.getByText('It can be started until 4:30 pm (Sydney).')).toBeOnTheScreen();
    jest.setSystemTime(now + 31 * MINUTE);
    await pass(1100);
    await pass(10);
    expect(screen.getByText('Mia didn’t start before it closed')).toBeOnTheScreen();
  });

  it.each([
    [now + 5000, [], 'Was set for 4:00 pm \\(Sydney\\)'],
    [now, [], 'Mia hadn’t startedAs of the last update'],
    [now - HOUR, [now], 'Mia was between papersAs of the last update'],
  ])('is never called missed by a phone that lost touch: %#', async (opensAt, handIns, words) => {
    await showTrials(() => [childTrial(opensAt, handIns)]);
    act(() => onlineManager.setOnline(false));
    jest.setSystemTime(now + HOUR);
    await pass(1100);
    expect(card()).toHaveTextContent(new RegExp(words));
    expect(card()).not.toHaveTextContent(/missed|Next/i);
  });

  const live = { pathname: '/live/[attemptId]', params: { attemptId: 'a2' } };
  const results = { pathname: '/trial/[trialId]', params: { trialId: 'sat', child: 'mia' } };
  it.each([
    ['Mia is on paper 2 of 4', [now, null], {}, live],
    ['Paper 3 must be started by 4:30 pm (Sydney).', [now, now], {}, live],
    ['1 of 4 papers was sat', [now - HOUR], {}, '/homework'],
    ['Results are expected from 6:00 pm (Sydney).', [now, now, now, now], {}, '/homework'],
    ['Results follow once everyone has finished.', [now, now, now, now], { releaseAt: NOW }, '/homework'],
    ['Mia’s results are out', [now, now, now, now], { releasedAt: NOW }, results],
  ])('says “%s”, and leads on', async (words, handIns, fields, destination) => {
    await showTrials(() => [childTrial(now - 2 * HOUR, handIns, fields)]);
    fireEvent.press(screen.getByText(words));
    expect(router.navigate).toHaveBeenCalledWith(destination);
  });

  it('takes one line of the homework card, which still counts each paper', async () => {
    show(
      {},
      {
        '2027-03-13': [
          ...[1, 2, 3, 4].map((place) => task(`Part ${place}`, { trial: trialPlace(place) })),
          task('Poems'),
        ],
      },
    );
    expect(await screen.findByRole('button', { name: /5 to do/ })).toHaveTextContent(
      /Sample trial \(4 papers\)TodayPoemsToday$/,
    );
  });

  it('has one line while it is weeks away, and its papers await results, not marking', async () => {
    const report = { ...sampleReport, score: null, submittedOn: '2027-03-13', resultsDueAt: iso(now + HOUR) };
    await showTrials(() => [childTrial(now + 28 * DAY)], { reports: [report] });
    for (const text of [
      'Starts Sat 10 Apr, 3:00 pm (Sydney)',
      'Awaiting results',
      `Expected ${timeOfDay(now + HOUR, now)}`,
    ])
      expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryByTestId('trial-card')).toBeNull();
  });
});
