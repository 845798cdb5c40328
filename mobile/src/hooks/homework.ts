import {
  keepPreviousData,
  useInfiniteQuery,
  useQueries,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { HomeworkReply } from '@tracker/core/contract/homework';
import { agendaAt, duesOf, type AgendaDay, type Dues } from '@tracker/core/rules/homework-agenda';
import { MINUTE } from '@tracker/core/rules/time';
import { wallClock, type WallClock } from '@tracker/core/rules/wall-clock';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { api, path } from '@/services/http';
import { keptOffline, queryKeys } from '@/services/queryClient';

import { useChildren, type LinkedChild } from './children';
import { useServerMinute } from './clock';
import { useScreenInView } from './presence';

/** The parent's poll says when a list has changed, so nothing but its own tab needs to ask often. */
const FRESH_FOR = 5 * MINUTE;

const fetchPage = (childId: string, signal: AbortSignal, before?: string): Promise<HomeworkReply> =>
  api.get<HomeworkReply>(path`/children/${childId}/homework`, { signal, params: { before } });

export const homeworkQuery = (childId: string): UseQueryOptions<HomeworkReply> => ({
  queryKey: queryKeys.child(childId, 'homework'),
  queryFn: ({ signal }) => fetchPage(childId, signal),
  staleTime: FRESH_FOR,
  ...keptOffline,
});

/**
 * Reads every child's homework ahead, so that it is there offline even if its tab was never opened. Under another screen,
 * such as Live while a whole room hands in, that is left to `useReadAhead`.
 */
export function useHomeworkReadAhead(): void {
  const children = useChildren().data ?? [];
  const enabled = useIsFocused();
  useQueries({ queries: children.map(({ id }) => ({ ...homeworkQuery(id), enabled, notifyOnChangeProps: [] })) });
}

export type ChildPage = HomeworkReply & { childId: string };

export interface Homework {
  /** The query with most to answer for: one with nothing to show, else one that failed, else the oldest. */
  query: UseQueryResult<HomeworkReply> | undefined;
  /** Each child's first page. Undefined until all have come, since part of a family's work would mislead. */
  pages: ChildPage[] | undefined;
  refetch: () => Promise<unknown>;
}

function useFirstPages(children: LinkedChild[], options?: Partial<UseQueryOptions<HomeworkReply>>): Homework {
  const queries = useQueries({ queries: children.map(({ id }) => ({ ...homeworkQuery(id), ...options })) });
  const pages = children.flatMap(({ id }, slot) => {
    const reply = queries[slot]?.data;
    return reply ? [{ ...reply, childId: id }] : [];
  });
  const oldestFirst = [...queries].sort((a, b) => a.dataUpdatedAt - b.dataUpdatedAt);
  return {
    query: queries.find(({ data }) => !data) ?? queries.find(({ error }) => error) ?? oldestFirst[0],
    pages: pages.length === children.length ? pages : undefined,
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}

/** For the tab itself, which asks again on each return to it. */
export function useHomework(children: LinkedChild[]): Homework {
  return useFirstPages(children, { enabled: useScreenInView(), staleTime: 0 });
}

/** Sydney's calendar, wherever the phone is. */
export interface SydneyTime {
  today: string;
  at: (instant: string) => WallClock;
}

export interface Timetable {
  days: AgendaDay[];
  dues: Dues;
  sydney: SydneyTime;
}

/** These pages as they stand this minute: statuses, counts and "today" move on without the server. */
function useTimetable(pages: ChildPage[]): Timetable {
  const now = Math.max(useServerMinute(), ...pages.map(({ serverNow }) => Date.parse(serverNow)));
  const offsets = pages.flatMap((page) => page.sydneyOffsets).sort((a, b) => Date.parse(a.from) - Date.parse(b.from));
  const days = agendaAt(pages, now);
  const today = wallClock(offsets, now).day;
  return {
    days,
    dues: duesOf(days, today),
    sydney: { today, at: (instant) => wallClock(offsets, Date.parse(instant)) },
  };
}

export type HomeworkSummary = Homework & Timetable;

/** For a count away from the tab. It reads the tab's own list, whose first page holds all that is counted. */
export function useHomeworkSummary(children: LinkedChild[]): HomeworkSummary {
  const homework = useFirstPages(children, { enabled: useIsFocused() });
  return { ...homework, ...useTimetable(homework.pages ?? []) };
}

export const hasWork = ({ days, earlier }: HomeworkReply): boolean => days.length > 0 || earlier !== null;

export interface EarlierWork {
  /** Days before this one are not loaded. */
  before: string;
  termLabel: string | null;
  state: 'idle' | 'loading' | 'offline' | 'failed';
  load: () => void;
}

type Cursor = NonNullable<HomeworkReply['earlier']> & { childId: string };

/** Where each child's list stops, latest first. */
const cursorsOf = (pages: ChildPage[]): Cursor[] =>
  pages
    .flatMap(({ childId, earlier }) => (earlier ? [{ childId, ...earlier }] : []))
    .sort((a, b) => b.before.localeCompare(a.before));

function useEarlierPages(first: ChildPage[]): [ChildPage[], EarlierWork | null] {
  const [wanted, setWanted] = useState(false);
  const cursors = cursorsOf(first);
  const enabled = wanted && cursors.length > 0;
  const query = useInfiniteQuery({
    // Under the children's key, which goes stale when any one child's work changes.
    queryKey: [...queryKeys.children, 'earlier homework', cursors],
    queryFn: ({ signal, pageParam }) =>
      Promise.all(
        pageParam.map(async ({ childId, before }) => ({ ...(await fetchPage(childId, signal, before)), childId })),
      ),
    initialPageParam: cursors,
    getNextPageParam: (pages) => (pages.some(({ earlier }) => earlier) ? cursorsOf(pages) : undefined),
    enabled,
    placeholderData: keepPreviousData,
  });
  const loads = (enabled && query.data?.pages) || [];
  const [next] = cursorsOf(loads.at(-1) ?? first);
  const state = query.isPaused ? 'offline' : query.isFetching ? 'loading' : query.isError ? 'failed' : 'idle';
  const load = (): void => (wanted ? void query.fetchNextPage({ cancelRefetch: false }) : setWanted(true));
  return [loads.flat(), next ? { ...next, state, load } : null];
}

export interface Agenda extends Timetable {
  earlier: EarlierWork | null;
}

export function useAgenda(first: ChildPage[]): Agenda {
  const [earlierPages, earlier] = useEarlierPages(first);
  return { ...useTimetable([...first, ...earlierPages]), earlier };
}
