import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { ChallengesReply } from '@tracker/core/contract/challenges';
import type { TodayReply } from '@tracker/core/contract/today';
import { useEffect } from 'react';

import { api, path } from '@/services/http';
import { keptOffline, queryKeys } from '@/services/queryClient';

import { useServerMinute } from './clock';
import { useScreenInView } from './presence';

function childPartQuery<Reply>(childId: string, part: string): UseQueryOptions<Reply> {
  return {
    queryKey: queryKeys.child(childId, part),
    queryFn: ({ signal }) => api.get<Reply>(path`/children/${childId}/${part}`, { signal }),
    ...keptOffline,
  };
}

export const todayQuery = (childId: string): UseQueryOptions<TodayReply> => childPartQuery(childId, 'today');
export const challengesQuery = (childId: string): UseQueryOptions<ChallengesReply> =>
  childPartQuery(childId, 'challenges');

/** Asks again on each return to the screen, and when the clock outdates the reply. The parent's poll tells of the rest. */
function useInView<Reply extends { changesAt: string }>(options: UseQueryOptions<Reply>): UseQueryResult<Reply> {
  const inView = useScreenInView();
  const query = useQuery({ ...options, enabled: inView });
  const { data, refetch } = query;
  const minute = useServerMinute();
  const isOutdated = data !== undefined && minute >= Date.parse(data.changesAt);
  useEffect(() => {
    if (inView && isOutdated) void refetch({ cancelRefetch: false });
  }, [inView, isOutdated, minute, refetch]);
  return query;
}

export const useToday = (childId: string): UseQueryResult<TodayReply> => useInView(todayQuery(childId));
export const useChallenges = (childId: string): UseQueryResult<ChallengesReply> => useInView(challengesQuery(childId));
