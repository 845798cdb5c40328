import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Question } from '@tracker/core/contract/question';
import type { Report } from '@tracker/core/contract/report';
import { SECOND } from '@tracker/core/rules/time';
import { useEffect } from 'react';

import type { ApiError } from '@/services/apiError';
import { api, path } from '@/services/http';
import { keptOffline, queryClient, queryKeys } from '@/services/queryClient';

import { useOnline, useScreenInView } from './presence';
import { questionsOfPaper } from './sittings';

const MARKING_POLL_MS = 30 * SECOND;
/** Bounds what opening one report can cost in mobile data. */
const PREFETCHED_CHARACTERS = 4_000_000;

export function useReport(attemptId: string): UseQueryResult<Report> {
  const inView = useScreenInView();
  return useQuery({
    queryKey: queryKeys.report(attemptId),
    queryFn: ({ signal }) => api.get<Report>(path`/attempts/${attemptId}/report`, { signal }),
    refetchInterval: ({ state }) => (inView && state.data?.state === 'marking' ? MARKING_POLL_MS : false),
    ...keptOffline,
  });
}

/** Empties the cached questions in place. Resetting them would ask again, and be refused again, for ever. */
function forgetQuestions(attemptId: string): void {
  const report = queryClient.getQueryData<Report>(queryKeys.report(attemptId));
  const filter = report ? questionsOfPaper(report) : { queryKey: queryKeys.attempt(attemptId, 'question') };
  for (const query of queryClient.getQueryCache().findAll(filter)) {
    if (query.state.data !== undefined) query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
  }
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the inferred type ties the key to its data
const questionQuery = (attemptId: string, questionId: string) =>
  queryOptions({
    queryKey: queryKeys.question(attemptId, questionId),
    queryFn: ({ signal }) =>
      api
        .get<Question>(path`/questions/${questionId}`, { signal, params: { attempt: attemptId } })
        .catch((error: ApiError) => {
          if (error.code === 'retake') forgetQuestions(attemptId);
          throw error;
        }),
    ...keptOffline,
    meta: { ...keptOffline.meta, spare: true },
  });

export function useQuestion(attemptId: string, questionId: string): UseQueryResult<Question> {
  return useQuery(questionQuery(attemptId, questionId));
}

async function prefetchQuestions({ attemptId, questions }: Report, signal: AbortSignal): Promise<void> {
  let room = PREFETCHED_CHARACTERS;
  for (const { id, score, feedbackHtml } of questions) {
    if (signal.aborted || room <= 0) return;
    const query = questionQuery(attemptId, id);
    const kept = queryClient.getQueryData(query.queryKey);
    const isCurrent = kept?.score === score && kept.feedbackHtml === feedbackHtml;
    room -= JSON.stringify(isCurrent ? kept : await queryClient.fetchQuery(query)).length;
  }
}

/** Fetches a report's questions one by one, so that they open at once and can be read offline. */
export function usePrefetchedQuestions(report: Report): void {
  const online = useOnline();
  useEffect(() => {
    if (!online || report.submittedAt === null) return;
    const leaving = new AbortController();
    // A question that failed here says why when it is opened.
    prefetchQuestions(report, leaving.signal).catch(() => undefined);
    return () => leaving.abort();
  }, [report, online]);
}
