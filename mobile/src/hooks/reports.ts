import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { Question } from '@tracker/core/contract/question';
import type { Report, ReportQuestion } from '@tracker/core/contract/report';
import { useEffect } from 'react';

import type { ApiError } from '@/services/apiError';
import { api, path } from '@/services/http';
import { DOWNLOADED_CHARACTERS } from '@/services/offlineCache';
import { keptOffline, queryClient, queryKeys } from '@/services/queryClient';
import { forgetQuestion } from '@/services/sealedPapers';

import { useOnline } from './presence';
import { questionsOfPaper } from './sittings';

/** The cached question, if it is as its report now describes it. */
export function keptQuestion(attemptId: string, { id, stamp }: Pick<ReportQuestion, 'id' | 'stamp'>): Question | null {
  const kept = queryClient.getQueryData<Question>(queryKeys.question(attemptId, id));
  return stamp !== null && kept?.stamp === stamp ? kept : null;
}

/** At once, since the network may go before their replacements have been fetched. */
function dropOutdatedQuestions({ attemptId, questions }: Report): void {
  for (const question of questions) {
    const queryKey = queryKeys.question(attemptId, question.id);
    const isOutdated = queryClient.getQueryData(queryKey) !== undefined && !keptQuestion(attemptId, question);
    if (isOutdated) void queryClient.resetQueries({ queryKey });
  }
}

export const reportQuery = (attemptId: string): UseQueryOptions<Report> => ({
  queryKey: queryKeys.report(attemptId),
  queryFn: async ({ signal }) => {
    const report = await api.get<Report>(path`/attempts/${attemptId}/report`, { signal });
    dropOutdatedQuestions(report);
    return report;
  },
  ...keptOffline,
});

export const useReport = (attemptId: string): UseQueryResult<Report> => useQuery(reportQuery(attemptId));

function forgetQuestions(attemptId: string): void {
  const report = queryClient.getQueryData<Report>(queryKeys.report(attemptId));
  const filter = report ? questionsOfPaper(report) : { queryKey: queryKeys.attempt(attemptId, 'question') };
  queryClient.getQueryCache().findAll(filter).forEach(forgetQuestion);
}

export const questionQuery = (attemptId: string, questionId: string): UseQueryOptions<Question> => ({
  queryKey: queryKeys.question(attemptId, questionId),
  queryFn: ({ signal }) =>
    api
      .get<Question>(path`/questions/${questionId}`, { signal, params: { attempt: attemptId } })
      .catch((error: ApiError) => {
        if (error.code === 'retake' || error.code === 'sealed') forgetQuestions(attemptId);
        // Its marks must go too.
        if (error.code === 'sealed') void queryClient.refetchQueries({ queryKey: queryKeys.report(attemptId) });
        throw error;
      }),
  ...keptOffline,
  meta: { ...keptOffline.meta, spare: true },
});

export function useQuestion(attemptId: string, questionId: string, sealed: boolean): UseQueryResult<Question> {
  return useQuery({ ...questionQuery(attemptId, questionId), enabled: !sealed });
}

async function prefetchQuestions({ attemptId, questions }: Report, signal: AbortSignal): Promise<void> {
  let room = DOWNLOADED_CHARACTERS;
  for (const question of questions.filter(({ stamp }) => stamp !== null)) {
    if (signal.aborted || room <= 0) return;
    const kept = keptQuestion(attemptId, question);
    room -= JSON.stringify(kept ?? (await queryClient.fetchQuery(questionQuery(attemptId, question.id)))).length;
  }
}

/** Fetches a report's questions one by one, so that they open at once and can be read offline. */
export function usePrefetchedQuestions(report: Report): void {
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    const leaving = new AbortController();
    // A question that failed here says why when it is opened.
    prefetchQuestions(report, leaving.signal).catch(() => undefined);
    return () => leaving.abort();
  }, [report, online]);
}
