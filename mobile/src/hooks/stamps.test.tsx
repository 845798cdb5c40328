import { focusManager, useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { iso } from '@tracker/core/rules/time';

import { LiveBanners } from '@/components/live/LiveBanners';
import { queryClient, queryKeys } from '@/services/queryClient';
import { familyServer } from '@/testing/family';
import { liveReply, START } from '@/testing/live';
import { answerCalls, refusal, renderPart, sampleChild } from '@/testing/render';

import { useFreshRecords } from './stamps';

const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const isStale = (queryKey) => queryClient.getQueryState(queryKey).isInvalidated;

let family, sittings, replies, calls;
const callsTo = (url) => calls.filter((call) => call.url === url);

function App({ children }) {
  useFreshRecords();
  return children;
}

async function open(part = null) {
  renderPart(<App>{part}</App>);
  await pass(500);
}

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  family = familyServer();
  family.stamps.leo = { sittings: 1, records: 1 };
  sittings = [];
  replies = {
    'GET /children': { children: [sampleChild, { ...sampleChild, id: 'leo' }] },
    'GET /sittings': () => ({ serverNow: iso(Date.now()), sittings }),
    'GET /notifications': family.answer,
  };
  calls = answerCalls(replies);
});
afterEach(() => act(() => focusManager.setFocused(undefined)));

it('makes one call in 25 seconds while nothing happens', async () => {
  await open(<LiveBanners />);
  calls.length = 0;
  await pass(55_000);
  expect(calls.map(({ url, params }) => [url, params.wait, params.visible])).toEqual(
    Array(2).fill(['/notifications', 25, true]),
  );
});

it('on a retake, on any screen, drops that paper’s questions and marks that child’s records stale', async () => {
  await open();
  for (const [paperId, childId] of Object.entries({ retaken: 'mia', other: 'mia', siblings: 'leo' })) {
    queryClient.setQueryData(queryKeys.report(paperId), { childId, paperId });
    queryClient.setQueryData(queryKeys.question(paperId, 'q1'), { correctKey: 'A' });
    queryClient.setQueryData(queryKeys.child(childId, 'progress'), {});
  }
  sittings = [{ ...liveReply([]), attemptId: 'again', paperId: 'retaken' }];
  family.stamps.mia = { sittings: 2, records: 2 };
  await pass(500);

  expect(queryClient.getQueryData(queryKeys.question('retaken', 'q1'))).toBeUndefined();
  expect(queryClient.getQueryData(queryKeys.question('other', 'q1'))).toBeDefined();
  const recordsOf = (id, paper) => [
    queryKeys.child(id, 'progress'),
    queryKeys.report(paper),
    queryKeys.question(paper, 'q1'),
  ];
  expect(recordsOf('mia', 'other').map(isStale)).toEqual([true, true, true]);
  expect(recordsOf('leo', 'siblings').map(isStale)).toEqual([false, false, false]);
});

it('hears of and fetches changed sittings only once a screen shows them', async () => {
  await open();
  calls.length = 0;
  sittings = [{ ...liveReply([]), attemptId: 'a1' }];
  family.stamps.mia.sittings = 2;
  await pass(500);
  expect(calls).toEqual([]);
  screen.rerender(
    <App>
      <LiveBanners />
    </App>,
  );
  await pass(10);
  expect(screen.getByText('Mia is sitting a paper')).toBeOnTheScreen();
});

it.each([
  ['unlinked', () => delete family.stamps.leo],
  ['renamed', () => (family.stamps.leo = { sittings: 1, records: 2, details: 2 })],
])('fetches the children again when one is %s, but not for new work', async (_name, change) => {
  await open();
  queryClient.setQueryData(queryKeys.children, []);
  family.stamps.mia.records = 2;
  await pass(500);
  expect(isStale(queryKeys.children)).toBe(false);
  change();
  await pass(500);
  expect(isStale(queryKeys.children)).toBe(true);
});

it('follows a request that was under way at the first reply with another', async () => {
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 1000, 'marks')));
  const Progress = () => void useQuery({ queryKey: queryKeys.child('mia', 'progress'), queryFn });
  await open(<Progress />);
  await pass(3000);
  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('gives up a held poll when the app is hidden, and says so in the next', async () => {
  await open();
  const held = calls.at(-1);
  act(() => focusManager.setFocused(false));
  await pass(500);
  expect(held.signal.aborted).toBe(true);
  expect(callsTo('/notifications').at(-1).params).toMatchObject({ visible: false, wait: 25 });
});

it('waits as long as a busy server asks, then catches up', async () => {
  await open();
  queryClient.setQueryData(queryKeys.child('mia', 'progress'), {});
  replies['GET /notifications'] = () => Promise.reject(refusal(429, 'too_soon', '', { 'retry-after': '60' }));
  await pass(26_000);
  replies['GET /notifications'] = family.answer;
  family.stamps.mia.records = 2;
  await pass(55_000);
  expect(isStale(queryKeys.child('mia', 'progress'))).toBe(false);
  await pass(5000);
  expect(isStale(queryKeys.child('mia', 'progress'))).toBe(true);
});

it('leaves Live to its own poll, unless it is of a trial’s paper that is in', async () => {
  await open();
  const keys = [null, { id: 'sat' }].map((trialProgress, slot) => {
    queryClient.setQueryData(queryKeys.attempt(`a${slot}`, 'live'), { trialProgress });
    return queryKeys.attempt(`a${slot}`, 'live');
  });
  family.stamps.mia = { sittings: 1, records: 2 };
  await pass(500);
  expect(keys.map(isStale)).toEqual([false, true]);
});
