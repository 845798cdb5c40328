import { QueryClient } from '@tanstack/react-query';

import type { ApiError } from './apiError';
import { repeatFailedQueries } from './repeatFailed';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    /** A `spare` reply is kept offline only in the room that the others leave. */
    queryMeta: { offline?: boolean; spare?: boolean };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure shows at once with Retry, so that nobody waits through several time-outs.
    queries: { retry: false },
    // Nothing is queued for later: a reminder that waited for a network could outlive its paper.
    mutations: { networkMode: 'always' },
  },
});
repeatFailedQueries(queryClient.getQueryCache());

/** Spread into a query's options to keep its reply readable offline and after a restart. */
export const keptOffline = { meta: { offline: true }, gcTime: Infinity } as const;

/** Each function gives a prefix; add what else the reply depends on: `queryKeys.child(id, 'homework')`. */
export const queryKeys = {
  children: ['children'] as const,
  sittings: ['sittings'] as const,
  /** Fetched again whenever that child's work, marks or details change, and dropped when the child is unlinked. */
  child: (childId: string, ...rest: unknown[]): unknown[] => ['child', childId, ...rest],
  attempt: (attemptId: string, ...rest: unknown[]): unknown[] => ['attempt', attemptId, ...rest],
  report: (attemptId: string): unknown[] => ['attempt', attemptId, 'report'],
  /** Dropped when the child sits that attempt's paper again. */
  question: (attemptId: string, questionId: string): unknown[] => ['attempt', attemptId, 'question', questionId],
};
