import { useQuery, type QueryState, type UseQueryResult } from '@tanstack/react-query';
import type { Live, Sitting, Unchanged } from '@tracker/core/contract/live';
import { isFinished } from '@tracker/core/rules/activity';
import { advanceLive, type LiveFigures } from '@tracker/core/rules/live';
import { secondOnClock } from '@tracker/core/rules/paper-clock';
import { SECOND } from '@tracker/core/rules/time';
import { stageAt } from '@tracker/core/rules/trial-stage';
import { router } from 'expo-router';
import { useEffect } from 'react';

import type { ApiError } from '@/services/apiError';
import { api, path } from '@/services/http';
import { useFamilyPoll } from '@/services/notices/familyPoll';
import { queryClient, queryKeys } from '@/services/queryClient';
import { serverNow } from '@/services/serverClock';

import { useServerNow } from './clock';
import { useOnline, useScreenInView } from './presence';
import { useSittings } from './sittings';

export type Connection = 'live' | 'reconnecting' | 'offline';

const POLL = 2 * SECOND;
/** The server holds a poll for three seconds at most, so a longer silence is the connection's, never the child's. */
const SILENCE_LIMIT = 6 * SECOND;
/** Several reads a second keep the displayed second within a blink of the server's. */
const CLOCK_READ_MS = 200;

const isFresh = (live: Live, now: number): boolean => now - Date.parse(live.serverNow) < SILENCE_LIMIT;

/** With the time of the last whole reply. */
type Heard = Live & { wholeAt: number };

function afterReply(known: Heard, reply: Live | Unchanged): Heard {
  const at = Date.parse(reply.serverNow);
  return 'state' in reply ? { ...reply, wholeAt: at } : { ...advanceLive(known, at), serverNow: reply.serverNow };
}

function nextPollIn({ data, error, fetchStatus }: QueryState<Live, ApiError>): number | false {
  // A failed poll is repeated as any other query is.
  if (!data || error || fetchStatus !== 'idle') return false;
  if (isFinished(data.state)) {
    // Results can be days away, so once no paper is to come the parent's poll is left to tell of them.
    return data.trialProgress && stageAt(data.trialProgress, Date.parse(data.serverNow)).name === 'between' ? 1 : false;
  }
  // The server does the waiting while a paper is open. An abandoned one is watched in case it reopens.
  return data.state === 'in_progress' ? 1 : POLL;
}

export function useLive(attemptId: string): UseQueryResult<Live> {
  const queryKey = queryKeys.attempt(attemptId, 'live');
  return useQuery({
    queryKey,
    queryFn: async ({ signal }): Promise<Live> => {
      const { data: known, error, isInvalidated } = queryClient.getQueryState<Heard>(queryKey) ?? {};
      // Catching up after a gap must not wait out a held poll.
      const held = known && !error && isFresh(known, serverNow());
      const wholeAt = isInvalidated ? undefined : known?.wholeAt;
      const options = held ? { params: { after: known.revision, wholeAt }, timeout: SILENCE_LIMIT } : {};
      const reply = await api.get<Live | Unchanged>(path`/attempts/${attemptId}/live`, { signal, ...options });
      const latest = queryClient.getQueryData<Heard>(queryKey) ?? known;
      return latest && latest.revision > reply.revision ? latest : afterReply(latest as Heard, reply);
    },
    enabled: useScreenInView(),
    refetchInterval: ({ state }) => nextPollIn(state),
    gcTime: 0,
  });
}

/** Puts another attempt's Live in place of this screen, as soon as there is one and the screen is in view. */
export function useMoveOn(attemptId: string | null): void {
  const inView = useScreenInView();
  useEffect(() => {
    if (inView && attemptId !== null) router.replace({ pathname: '/live/[attemptId]', params: { attemptId } });
  }, [inView, attemptId]);
}

/** The figures at the last whole second of the paper's clock before `now`. */
function tickedTo<Figures extends LiveFigures>(reply: Figures, now: number): Figures {
  const zeroAt = Date.parse(reply.clockZeroAt);
  const tick = zeroAt + secondOnClock(zeroAt, now) * SECOND;
  return tick > Date.parse(reply.serverNow) ? advanceLive(reply, tick) : reply;
}

/** Ticks a reply forward on the server's clock. Without a connection it stays as the server last gave it. */
export function useTickingLive(reply: Live, failing: boolean): { live: Live; connection: Connection } {
  const online = useOnline();
  const running = reply.state === 'in_progress';
  const now = useServerNow(useScreenInView() && running && online && !failing ? CLOCK_READ_MS : null);
  const connection = !online ? 'offline' : failing || (running && !isFresh(reply, now)) ? 'reconnecting' : 'live';
  return { live: connection === 'live' ? tickedTo(reply, now) : reply, connection };
}

/** The same for one of `useSittings`, whose clock waits while there may be news that has yet to be fetched. */
export function useTickingSitting(reply: Sitting): { live: Sitting; connection: Connection } {
  const online = useOnline();
  const { isError, isStale } = useSittings();
  const poll = useFamilyPoll(({ status }) => status);
  const connection = !online ? 'offline' : isError || poll === 'failing' ? 'reconnecting' : 'live';
  const isCurrent = connection === 'live' && poll === 'current' && !isStale;
  const now = useServerNow(useScreenInView() && isCurrent ? CLOCK_READ_MS : null);
  return { live: connection === 'live' ? tickedTo(reply, now) : reply, connection };
}
