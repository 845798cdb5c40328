import { queryOptions, useQuery, type QueryFilters, type UseQueryResult } from '@tanstack/react-query';
import type { Sitting, SittingsReply } from '@tracker/core/contract/live';
import type { Report } from '@tracker/core/contract/report';
import { SECOND } from '@tracker/core/rules/time';

import { api } from '@/services/http';
import { queryClient, queryKeys } from '@/services/queryClient';

import { useScreenInView } from './presence';

const POLL_MS = 3 * SECOND;

const missingFrom = (others: Sitting[], sittings: Sitting[]): Sitting[] =>
  sittings.filter((sitting) => !others.some((other) => other.attemptId === sitting.attemptId));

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

function followSittings(before: Sitting[], after: Sitting[]): void {
  const started = missingFrom(before, after);
  const ended = missingFrom(after, before);
  for (const sitting of started) void queryClient.resetQueries(questionsOfPaper(sitting));
  const changed = [...started, ...ended];
  if (changed.length === 0) return;
  const stale = [
    queryKeys.children,
    ...[...new Set(changed.map(({ childId }) => childId))].map((childId) => queryKeys.child(childId)),
    ...changed.map(({ attemptId }) => queryKeys.report(attemptId)),
  ];
  for (const queryKey of stale) void queryClient.invalidateQueries({ queryKey });
}

const sittingsQuery = queryOptions({
  queryKey: queryKeys.sittings,
  queryFn: async ({ signal }): Promise<Sitting[]> => {
    const { sittings } = await api.get<SittingsReply>('/sittings', { signal });
    followSittings(queryClient.getQueryData<Sitting[]>(queryKeys.sittings) ?? [], sittings);
    return sittings;
  },
});

/** For when a paper is known to have started, since not every screen polls. */
export const refreshSittings = (): Promise<void> => queryClient.prefetchQuery(sittingsQuery);

/** Polls while the calling screen is on top. Parts read the result through `useSittings`. */
export function useSittingsPoll(): void {
  useQuery({ ...sittingsQuery, enabled: useScreenInView(), refetchInterval: POLL_MS, notifyOnChangeProps: [] });
}

/** The open attempts of every linked child. Like Live, they are never kept offline. */
export function useSittings(): UseQueryResult<Sitting[]> {
  return useQuery({ ...sittingsQuery, enabled: false });
}
