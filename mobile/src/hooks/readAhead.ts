import type { FetchQueryOptions } from '@tanstack/react-query';
import type { Sitting } from '@tracker/core/contract/live';
import type { ChildStamps, NoticesReply } from '@tracker/core/contract/notices';
import type { Report } from '@tracker/core/contract/report';
import type { TodayReply } from '@tracker/core/contract/today';
import { BETWEEN_CALLS, readAheadAfter } from '@tracker/core/rules/read-ahead';
import { HOUR } from '@tracker/core/rules/time';
import { useEffect } from 'react';

import { isWithdrawn, type ApiError } from '@/services/apiError';
import { askForNotices, onFamilyNews, useFamilyPoll } from '@/services/notices/familyPoll';
import { readCursor } from '@/services/notices/ledger';
import { DOWNLOADED_CHARACTERS, spareRoom, storedSize } from '@/services/offlineCache';
import type { ReadAheadMark } from '@/services/offlineCacheShapes';
import { pause } from '@/services/pause';
import { keptOffline, queryClient, queryKeys } from '@/services/queryClient';
import { serverNow } from '@/services/serverClock';

import { homeworkQuery } from './homework';
import { progressQuery } from './progress';
import { keptQuestion, questionQuery, reportQuery } from './reports';
import { refreshSittings } from './sittings';
import { challengesQuery, todayQuery } from './today';

/** A new week or term changes no stamp. */
const TRUSTED_FOR = 12 * HOUR;

interface Reading {
  childId: string;
  records: string;
  /** As of the last reading that was finished. */
  mark: ReadAheadMark | undefined;
  signal: AbortSignal;
}

const markKey = (childId: string): unknown[] => queryKeys.child(childId, 'readAhead');

function isRead({ childId, records }: ChildStamps): boolean {
  const state = queryClient.getQueryState<ReadAheadMark>(markKey(childId));
  return state?.data?.records === records && Date.now() - state.dataUpdatedAt < TRUSTED_FOR;
}

/** A first reading does not wait for that child's trial, since until then there is nothing to show offline. */
const hasBeenRead = ({ childId }: ChildStamps): boolean => queryClient.getQueryData(markKey(childId)) !== undefined;

const trialsOf = ({ childId }: ChildStamps): TodayReply['trials'] =>
  queryClient.getQueryData<TodayReply>(todayQuery(childId).queryKey)?.trials ?? [];

async function isTrialBeingSat(): Promise<boolean> {
  if (queryClient.getQueryState(queryKeys.sittings)?.error) await refreshSittings();
  return queryClient.getQueryData<Sitting[]>(queryKeys.sittings)?.some(({ trial }) => trial) ?? false;
}

/** The kept reply if it is current, or else a fresh one. What the server withholds is passed over. */
async function read<Reply>(query: FetchQueryOptions<Reply>, signal: AbortSignal): Promise<Reply | undefined> {
  if (queryClient.getQueryCache().find(query)?.isStaleByTime(TRUSTED_FOR) ?? true) await pause(BETWEEN_CALLS);
  if (signal.aborted) throw new Error('Reading ahead has stopped.');
  return queryClient.fetchQuery({ ...query, staleTime: TRUSTED_FOR }).catch((error: ApiError) => {
    if (!isWithdrawn(error)) throw error;
    return undefined;
  });
}

/** Gives the latest reports, newest first. */
async function readScreens({ childId, signal }: Reading): Promise<Report[]> {
  const today = await read(todayQuery(childId), signal);
  await read(homeworkQuery(childId), signal);
  await read(progressQuery(childId), signal);
  await read(challengesQuery(childId), signal);
  const reports: Report[] = [];
  for (const { attemptId } of today?.reports ?? []) {
    const report = await read(reportQuery(attemptId), signal);
    if (report) reports.push(report);
  }
  return reports;
}

/** Stops once `share` characters of the cache are filled. Gives the stamps of the questions that did not fit. */
async function readQuestions({ mark, signal }: Reading, reports: Report[], share: number): Promise<string[]> {
  const oversized: string[] = [];
  let [filled, downloaded] = [0, 0];
  for (const { attemptId, questions } of reports) {
    for (const { id, stamp } of questions) {
      if (filled >= share || downloaded >= DOWNLOADED_CHARACTERS) return oversized;
      if (stamp === null) continue;
      const query = questionQuery(attemptId, id);
      const isKnownOversized = mark?.oversized.includes(stamp) === true;
      const isWanted = !isKnownOversized && !keptQuestion(attemptId, { id, stamp });
      if (isWanted) await read(query, signal);
      const size = storedSize(query.queryKey);
      if (isWanted) downloaded += size;
      if (isKnownOversized || size > share) oversized.push(stamp);
      else filled += size;
    }
  }
  return oversized;
}

/** Every child's screens come before anyone's questions, which share the room that is left. */
async function readFamily(children: ChildStamps[], signal: AbortSignal): Promise<void> {
  const readings: [Reading, Report[]][] = [];
  for (const { childId, records } of children.filter((child) => !isRead(child))) {
    const reading = { childId, records, mark: queryClient.getQueryData<ReadAheadMark>(markKey(childId)), signal };
    readings.push([reading, await readScreens(reading)]);
  }
  for (const [reading, reports] of readings) {
    const oversized = await readQuestions(reading, reports, spareRoom() / children.length);
    const mark: ReadAheadMark = { records: reading.records, oversized };
    if (signal.aborted) return;
    await queryClient.fetchQuery({ queryKey: markKey(reading.childId), queryFn: () => mark, ...keptOffline });
  }
}

/** Keeps what Today points to readable offline, for every child, reading again only when their records change. */
export function useReadAhead(): void {
  useEffect(() => {
    const leaving = new AbortController();
    let family: ChildStamps[] = [];
    let isReading = false;

    async function catchUp(): Promise<void> {
      while (!leaving.signal.aborted && !family.every(isRead)) {
        await pause(readAheadAfter(family.filter(hasBeenRead).flatMap(trialsOf), serverNow()));
        // Its hand-in would outdate the reading.
        if (family.every(hasBeenRead) && (await isTrialBeingSat())) return;
        await readFamily(family, leaving.signal);
      }
    }
    function hear({ children }: NoticesReply): void {
      family = children;
      if (isReading) return;
      isReading = true;
      // After a failure, the next reply of the poll starts it again.
      void catchUp()
        .catch(() => undefined)
        .finally(() => (isReading = false));
    }

    // Joining a poll that is already held, it would otherwise hear nothing until that ends.
    if (useFamilyPoll.getState().status === 'current') {
      readCursor()
        .then((after) => askForNotices({ after, visible: false }, leaving.signal))
        .then(hear, () => undefined);
    }
    const stopHearing = onFamilyNews(hear);
    return () => {
      leaving.abort();
      stopHearing();
    };
  }, []);
}
