import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { ChallengesReply } from '@tracker/core/contract/challenges';
import type { TodayReply } from '@tracker/core/contract/today';
import { MINUTE } from '@tracker/core/rules/time';

import { api, path } from '@/services/http';
import { keptOffline, queryKeys } from '@/services/queryClient';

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

/** Asks again on each return to the screen and once a minute, since marks and new weeks come unannounced. */
function useInView<Reply>(query: UseQueryOptions<Reply>): UseQueryResult<Reply> {
  return useQuery({ ...query, enabled: useScreenInView(), refetchInterval: MINUTE });
}

export const useToday = (childId: string): UseQueryResult<TodayReply> => useInView(todayQuery(childId));
export const useChallenges = (childId: string): UseQueryResult<ChallengesReply> => useInView(challengesQuery(childId));
