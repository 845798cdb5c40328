import {
  keepPreviousData,
  useInfiniteQuery,
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { HomeworkReply } from '@tracker/core/contract/homework';
import { agendaAt, type AgendaDay } from '@tracker/core/rules/homework-agenda';
import { MINUTE, SECOND } from '@tracker/core/rules/time';
import { wallClock, type WallClock } from '@tracker/core/rules/wall-clock';
import { useState } from 'react';

import { api, path } from '@/services/http';
import { keptOffline, queryClient, queryKeys } from '@/services/queryClient';

import { useChildren, type LinkedChild } from './children';
import { useServerMinute } from './clock';
import { useScreenInView } from './presence';

/** Starts and finishes arrive with the sittings poll; this brings newly set work and marks. */
const POLL_MS = 30 * SECOND;
const READ_AHEAD_MS = 5 * MINUTE;

const fetchPage = (childId: string, signal: AbortSignal, before?: string): Promise<HomeworkReply> =>
  api.get<HomeworkReply>(path`/children/${childId}/homework`, { signal, params: { before } });

/** The tab's badge must not contradict the list above it. */
function refreshStaleBadge(childId: string, { days, serverNow }: HomeworkReply): void {
  const outstanding = agendaAt(days, Date.parse(serverNow)).flatMap(({ tasks }) =>
    tasks.filter((task) => task.outstanding),
  );
  const child = queryClient.getQueryData<LinkedChild[]>(queryKeys.children)?.find(({ id }) => id === childId);
  if (child?.outstanding !== outstanding.length) void queryClient.invalidateQueries({ queryKey: queryKeys.children });
}

function homeworkQuery(childId: string): UseQueryOptions<HomeworkReply> {
  return {
    queryKey: queryKeys.child(childId, 'homework'),
    queryFn: async ({ signal }) => {
      const reply = await fetchPage(childId, signal);
      refreshStaleBadge(childId, reply);
      return reply;
    },
    ...keptOffline,
  };
}

export function useHomework(childId: string): UseQueryResult<HomeworkReply> {
  return useQuery({ ...homeworkQuery(childId), enabled: useScreenInView(), refetchInterval: POLL_MS });
}

/** Reads every child's homework ahead, so that it is there offline even if its tab was never opened. */
export function useHomeworkReadAhead(): void {
  const children = useChildren().data ?? [];
  useQueries({
    queries: children.map(({ id }) => ({ ...homeworkQuery(id), staleTime: READ_AHEAD_MS, notifyOnChangeProps: [] })),
  });
}

export interface EarlierWork {
  /** Days before this one are not loaded. */
  before: string;
  termLabel: string | null;
  state: 'idle' | 'loading' | 'offline' | 'failed';
  load: () => void;
}

function useEarlierPages(childId: string, first: HomeworkReply): [HomeworkReply[], EarlierWork | null] {
  const [wanted, setWanted] = useState(false);
  const query = useInfiniteQuery({
    queryKey: queryKeys.child(childId, 'homework', first.earlier?.before),
    queryFn: ({ signal, pageParam }) => fetchPage(childId, signal, pageParam),
    initialPageParam: first.earlier?.before,
    getNextPageParam: (page) => page.earlier?.before,
    enabled: wanted && first.earlier !== null,
    placeholderData: keepPreviousData,
  });
  const pages = (wanted && first.earlier && query.data?.pages) || [];
  const { earlier } = pages.at(-1) ?? first;
  const state = query.isPaused ? 'offline' : query.isFetching ? 'loading' : query.isError ? 'failed' : 'idle';
  const load = (): void => (wanted ? void query.fetchNextPage({ cancelRefetch: false }) : setWanted(true));
  return [pages, earlier && { ...earlier, state, load }];
}

/** Sydney's calendar, wherever the phone is. */
export interface SydneyTime {
  today: string;
  at: (instant: string) => WallClock;
}

export interface Agenda {
  days: AgendaDay[];
  sydney: SydneyTime;
  earlier: EarlierWork | null;
}

/** The loaded days as they stand this minute: statuses and "today" move on without the server. */
export function useAgenda(childId: string, first: HomeworkReply): Agenda {
  const [earlierPages, earlier] = useEarlierPages(childId, first);
  const now = Math.max(useServerMinute(), Date.parse(first.serverNow));
  const pages = [first, ...earlierPages];
  const offsets = pages.flatMap((page) => page.sydneyOffsets).sort((a, b) => Date.parse(a.from) - Date.parse(b.from));
  return {
    days: agendaAt(
      pages.flatMap((page) => page.days),
      now,
    ),
    sydney: { today: wallClock(offsets, now).day, at: (instant) => wallClock(offsets, Date.parse(instant)) },
    earlier,
  };
}
