import { focusManager, type Query, type QueryCache } from '@tanstack/react-query';

import { isPassing, retryDelay } from './apiError';

/**
 * Asks again, backing off, for whatever failed for a passing reason and is still being shown. The library's own
 * `retry` would hide the failure until it gave up. What is out of view is asked for when it returns.
 */
export function repeatFailedQueries(cache: QueryCache): void {
  const failing = new WeakMap<Query, { failures: number; timer: ReturnType<typeof setTimeout> }>();
  const repeat = (query: Query): void => {
    if (query.isActive() && focusManager.isFocused()) query.fetch().catch(() => undefined);
  };

  cache.subscribe((event) => {
    const query = event.query as Query;
    const action = event.type === 'updated' ? event.action : undefined;
    if (event.type !== 'removed' && action?.type !== 'success' && action?.type !== 'error') return;
    const before = failing.get(query);
    clearTimeout(before?.timer);
    failing.delete(query);
    if (action?.type !== 'error' || !isPassing(action.error)) return;
    const failures = (before?.failures ?? 0) + 1;
    failing.set(query, { failures, timer: setTimeout(repeat, retryDelay(failures, action.error), query) });
  });
}
