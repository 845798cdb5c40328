import type { Query, QueryFilters } from '@tanstack/react-query';
import type { Live } from '@tracker/core/contract/live';
import type { ChildStamps, NoticesReply } from '@tracker/core/contract/notices';
import type { Report } from '@tracker/core/contract/report';
import { useEffect } from 'react';

import { onFamilyNews } from '@/services/notices/familyPoll';
import { queryClient, queryKeys } from '@/services/queryClient';

import { confirmSittings, refreshSittings } from './sittings';

/** A request that is under way may have been answered before the change, so it is followed by another. */
async function markStale(filters: QueryFilters): Promise<void> {
  const mark = async ({ queryKey, state, promise }: Query): Promise<void> => {
    if (state.fetchStatus === 'fetching') await promise?.catch(() => undefined);
    void queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
  };
  await Promise.all(queryClient.getQueryCache().findAll(filters).map(mark));
}

/** All that is fetched about these children but their list. A report or question counts unless it is known to be a sibling's. */
function recordsOf(childIds: unknown[]): QueryFilters {
  return {
    predicate: ({ queryKey: [scope, id, part], state }) => {
      if (scope === 'children') return id !== undefined;
      if (scope !== 'attempt') return scope === 'child' && childIds.includes(id);
      // Live has its own poll, except while a trial's paper waits for its results.
      if (part === 'live') return Boolean((state.data as Live | undefined)?.trialProgress);
      const report = queryClient.getQueryData<Report>(queryKeys.report(String(id)));
      return !report || childIds.includes(report.childId);
    },
  };
}

async function followStamps(before: ChildStamps[] | undefined, reply: NoticesReply): Promise<void> {
  const after = reply.children;
  const changed = (stamp: 'details' | 'records' | 'sittings'): string[] =>
    after
      .filter((child) => child[stamp] !== before?.find(({ childId }) => childId === child.childId)?.[stamp])
      .map(({ childId }) => childId);
  const hasNewDetails = changed('details').length > 0 || before?.length !== after.length;
  if (hasNewDetails) void markStale({ queryKey: queryKeys.children, exact: true });
  const hasNewRecords = hasNewDetails || changed('records').length > 0;
  if (hasNewRecords) void markStale(recordsOf(changed('records')));
  if (hasNewRecords || changed('sittings').length > 0) await markStale({ queryKey: queryKeys.sittings });
  else confirmSittings(Date.parse(reply.serverNow));
  // Whichever screen is open, a retake must be seen, since it takes that paper's answers off the phone.
  if (hasNewRecords) await refreshSittings();
}

/** Fetches again whatever the parent's poll says has changed. At first, that may be anything. */
export function useFreshRecords(): void {
  useEffect(() => {
    let known: ChildStamps[] | undefined;
    return onFamilyNews((reply) => {
      void followStamps(known, reply);
      known = reply.children;
    });
  }, []);
}
