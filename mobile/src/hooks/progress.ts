import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { Progress } from '@tracker/core/contract/progress';

import { api, path } from '@/services/http';
import { keptOffline, queryKeys } from '@/services/queryClient';

import { useScreenInView } from './presence';

/** Every attempt at once: the phone applies the server's own rules to it, so that any filter works offline. */
export const progressQuery = (childId: string): UseQueryOptions<Progress> => ({
  queryKey: queryKeys.child(childId, 'progress'),
  queryFn: ({ signal }) => api.get<Progress>(path`/children/${childId}/progress`, { signal }),
  ...keptOffline,
});

export function useProgress(childId: string): UseQueryResult<Progress> {
  return useQuery({ ...progressQuery(childId), enabled: useScreenInView() });
}
