import { queryOptions, useQuery, type QueryFilters, type UseQueryResult } from '@tanstack/react-query';
import type { Sitting, SittingsReply } from '@tracker/core/contract/live';
import type { Report } from '@tracker/core/contract/report';
import { advanceLive } from '@tracker/core/rules/live';
import { useEffect } from 'react';

import { api } from '@/services/http';
import { followSittings } from '@/services/notices/familyPoll';
import { queryClient, queryKeys } from '@/services/queryClient';

import { useScreenInView } from './presence';

/** A question shows its key, so it goes unless its report proves that it is from another paper. */
export function questionsOfPaper({ childId, paperId }: Pick<Sitting, 'childId' | 'paperId'>): QueryFilters {
  return {
    predicate: ({ queryKey: [scope, attemptId, part] }) => {
      if (scope !== 'attempt' || part !== 'question') return false;
      const report = queryClient.getQueryData<Report>(queryKeys.report(String(attemptId)));
      return !report || (report.childId === childId && report.paperId === paperId);
    },
  };
}

function hideRetakenPapers(before: Sitting[], after: Sitting[]): void {
  const started = after.filter((sitting) => !before.some(({ attemptId }) => attemptId === sitting.attemptId));
  for (const sitting of started) void queryClient.resetQueries(questionsOfPaper(sitting));
}

const sittingsQuery = queryOptions({
  queryKey: queryKeys.sittings,
  queryFn: async ({ signal }): Promise<Sitting[]> => {
    const { sittings } = await api.get<SittingsReply>('/sittings', { signal });
    hideRetakenPapers(queryClient.getQueryData<Sitting[]>(queryKeys.sittings) ?? [], sittings);
    return sittings;
  },
  // The parent's poll says when it is stale.
  staleTime: Infinity,
});

/** Fetches them if they are stale, though no screen shows them. */
export const refreshSittings = (): Promise<void> => queryClient.prefetchQuery(sittingsQuery);

/** The parent's poll found no change at `instant`, so sittings that were current are known up to then. */
export function confirmSittings(instant: number): void {
  const state = queryClient.getQueryState(sittingsQuery.queryKey);
  if (state?.status !== 'success' || state.isInvalidated || state.fetchStatus !== 'idle') return;
  queryClient.setQueryData(sittingsQuery.queryKey, (sittings) =>
    sittings?.map((sitting) => (instant > Date.parse(sitting.serverNow) ? advanceLive(sitting, instant) : sitting)),
  );
}

/** For a screen that must not miss a retake: while it is on top, a failed fetch of the sittings is repeated. */
export function useRetakeWatch(): void {
  const inView = useScreenInView();
  useQuery({ ...sittingsQuery, enabled: ({ state }) => inView && state.status !== 'success', notifyOnChangeProps: [] });
}

/** The open attempts of every linked child, as the server last vouched for them. Like Live, they are never kept offline. */
export function useSittings(): UseQueryResult<Sitting[]> {
  const inView = useScreenInView();
  useEffect(() => (inView ? followSittings() : undefined), [inView]);
  return useQuery({ ...sittingsQuery, enabled: inView });
}
