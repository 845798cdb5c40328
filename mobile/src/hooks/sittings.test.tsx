import { act, screen } from '@testing-library/react-native';
import { iso } from '@tracker/core/rules/time';

import { LiveBanners } from '@/components/live/LiveBanners';
import { queryClient, queryKeys } from '@/services/queryClient';
import { liveReply, START } from '@/testing/live';
import { answerCalls, renderPart, sampleChild } from '@/testing/render';

import { useSittingsPoll } from './sittings';

function Tabs() {
  useSittingsPoll();
  return <LiveBanners />;
}

it('on a retake shows the banner, refreshes that child, and drops that paper’s questions alone', async () => {
  jest.useFakeTimers({ now: START });
  let sittings = [];
  answerCalls({
    'GET /children': { children: [sampleChild, { ...sampleChild, id: 'leo' }] },
    'GET /sittings': () => ({ serverNow: iso(Date.now()), sittings }),
  });
  for (const paperId of ['retaken', 'other']) {
    queryClient.setQueryData(queryKeys.report(paperId), { childId: 'mia', paperId });
    queryClient.setQueryData(queryKeys.question(paperId, 'q1'), { correctKey: 'A' });
  }
  for (const childId of ['mia', 'leo']) queryClient.setQueryData(queryKeys.child(childId, 'homework'), {});
  renderPart(<Tabs />);
  await act(() => jest.advanceTimersByTimeAsync(10));

  sittings = [{ ...liveReply([]), attemptId: 'again', paperId: 'retaken' }];
  await act(() => jest.advanceTimersByTimeAsync(3100));

  expect(await screen.findByText('Mia is sitting a paper')).toBeOnTheScreen();
  expect(queryClient.getQueryData(queryKeys.question('retaken', 'q1'))).toBeUndefined();
  expect(queryClient.getQueryData(queryKeys.question('other', 'q1'))).toBeDefined();
  expect(queryClient.getQueryState(queryKeys.child('mia', 'homework')).isInvalidated).toBe(true);
  expect(queryClient.getQueryState(queryKeys.child('leo', 'homework')).isInvalidated).toBe(false);
});
