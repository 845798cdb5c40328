import {
  useMutation,
  useQuery,
  type QueryState,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Live } from '@tracker/core/contract/live';
import type { ReminderBody, ReminderReply } from '@tracker/core/contract/reminders';
import { isFinished } from '@tracker/core/rules/activity';
import { advanceLive } from '@tracker/core/rules/live';
import { secondOnClock } from '@tracker/core/rules/paper-clock';
import { SECOND } from '@tracker/core/rules/time';

import type { ApiError } from '@/services/apiError';
import { api, path } from '@/services/http';
import { queryClient, queryKeys } from '@/services/queryClient';
import { serverNow } from '@/services/serverClock';

import { useServerNow } from './clock';
import { useOnline, useScreenInView } from './presence';

export type Connection = 'live' | 'reconnecting' | 'offline';

const POLL = 2 * SECOND;
/** The server holds a poll for two seconds at most, so a longer silence is the connection's, never the child's. */
const SILENCE_LIMIT = 6 * SECOND;
/** Several reads a second keep the displayed second within a blink of the server's. */
const CLOCK_READ_MS = 200;

const isFresh = (live: Live, now: number): boolean => now - Date.parse(live.serverNow) < SILENCE_LIMIT;

function nextPollIn({ data, error, fetchStatus }: QueryState<Live, ApiError>): number | false {
  // A failed poll is repeated as any other query is.
  if (!data || error || fetchStatus !== 'idle' || isFinished(data.state)) return false;
  // The server does the waiting while a paper is open. An abandoned one is watched in case it reopens.
  return data.state === 'in_progress' ? 1 : POLL;
}

export function useLive(attemptId: string): UseQueryResult<Live> {
  const queryKey = queryKeys.attempt(attemptId, 'live');
  return useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      const { data: known, error } = queryClient.getQueryState<Live>(queryKey) ?? {};
      // Catching up after a gap must not wait out a held poll.
      const held = known && !error && isFresh(known, serverNow());
      const options = held ? { params: { after: known.revision }, timeout: SILENCE_LIMIT } : {};
      const reply = await api.get<Live>(path`/attempts/${attemptId}/live`, { signal, ...options });
      const latest = queryClient.getQueryData<Live>(queryKey);
      return latest && latest.revision > reply.revision ? latest : reply;
    },
    enabled: useScreenInView(),
    refetchInterval: ({ state }) => nextPollIn(state),
    gcTime: 0,
  });
}

/** Ticks a reply forward on the server's clock. Without a connection it stays as the server last gave it. */
export function useTickingLive(reply: Live, failing: boolean): { live: Live; connection: Connection } {
  const online = useOnline();
  const running = reply.state === 'in_progress';
  const now = useServerNow(useScreenInView() && running && online && !failing ? CLOCK_READ_MS : null);
  const connection = !online ? 'offline' : failing || (running && !isFresh(reply, now)) ? 'reconnecting' : 'live';
  const zeroAt = Date.parse(reply.clockZeroAt);
  const tick = zeroAt + secondOnClock(zeroAt, now) * SECOND;
  const ticking = connection === 'live' && tick > Date.parse(reply.serverNow);
  return { live: ticking ? advanceLive(reply, tick) : reply, connection };
}

export function useSendReminder(attemptId: string): UseMutationResult<ReminderReply, ApiError, ReminderBody> {
  return useMutation({
    mutationFn: (body: ReminderBody) => api.post<ReminderReply>(path`/attempts/${attemptId}/reminders`, body),
  });
}
