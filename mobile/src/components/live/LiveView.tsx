import type { ReactNode } from 'react';

import { ATTEMPT_NOT_FOUND } from '@/components/query/NotFound';
import { QueryState } from '@/components/query/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useChild } from '@/hooks/children';
import { useLive } from '@/hooks/live';
import { isWithdrawn } from '@/services/apiError';

import { LiveSitting } from './LiveSitting';
import { VoidedStart } from './VoidedStart';

const skeleton = (
  <>
    <Skeleton className="h-44 rounded-hero" />
    <Skeleton className="h-80 rounded-panel" />
    <Skeleton className="h-32 rounded-panel" />
  </>
);

export function LiveView({ attemptId }: { attemptId: string }): ReactNode {
  const query = useLive(attemptId);
  const child = useChild(query.data?.childId);
  const voidedIn = query.error?.status === 404 && query.data?.trial;
  return (
    <>
      {(!query.data || isWithdrawn(query.error)) && <ScreenHeader title="Live" />}
      {voidedIn && child ? (
        <VoidedStart attemptId={attemptId} trial={voidedIn} child={child} />
      ) : (
        <QueryState
          query={query}
          skeleton={skeleton}
          explain={({ status }) => (status === 404 ? ATTEMPT_NOT_FOUND : undefined)}
          quiet
        >
          {(reply) => <LiveSitting attemptId={attemptId} reply={reply} failing={query.isError} />}
        </QueryState>
      )}
    </>
  );
}
