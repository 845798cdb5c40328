import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ChallengesReply } from '@tracker/core/contract/challenges';
import type { TodayReply } from '@tracker/core/contract/today';
import { MINUTE } from '@tracker/core/rules/time';

import { api, path } from '@/services/http';
import { keptOffline, queryKeys } from '@/services/queryClient';

import { useScreenInView } from './presence';

/** Asks again on each return to the screen and once a minute, since marks and new weeks come unannounced. */
function useChildPart<Reply>(childId: string, part: string): UseQueryResult<Reply> {
  return useQuery({
    queryKey: queryKeys.child(childId, part),
    queryFn: ({ signal }) => api.get<Reply>(path`/children/${childId}/${part}`, { signal }),
    enabled: useScreenInView(),
    refetchInterval: MINUTE,
    ...keptOffline,
  });
}

export const useToday = (childId: string): UseQueryResult<TodayReply> => useChildPart(childId, 'today');
export const useChallenges = (childId: string): UseQueryResult<ChallengesReply> => useChildPart(childId, 'challenges');
