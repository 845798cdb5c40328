import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Leaderboard, LeaderboardQuery } from '@tracker/core/contract/leaderboard';
import { SECOND } from '@tracker/core/rules/time';

import { api, path } from '@/services/http';
import { keptOffline, queryKeys } from '@/services/queryClient';

import { useScreenInView } from './presence';

/** Classmates' papers move the board too, and nothing tells the phone of those. */
const POLL_MS = 20 * SECOND;

/** With an empty choice, the board that the server opens on. Unless `active`, it only reads what is cached. */
export function useLeaderboard(childId: string, choice: LeaderboardQuery, active = true): UseQueryResult<Leaderboard> {
  return useQuery({
    queryKey: queryKeys.child(childId, 'leaderboard', choice),
    queryFn: ({ signal }) => api.get<Leaderboard>(path`/children/${childId}/leaderboard`, { params: choice, signal }),
    enabled: useScreenInView() && active,
    refetchInterval: POLL_MS,
    ...keptOffline,
  });
}
