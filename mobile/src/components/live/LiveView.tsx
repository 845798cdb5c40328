import type { ReactNode } from 'react';

import { QueryState } from '@/components/query/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLive } from '@/hooks/live';
import { isWithdrawn } from '@/services/apiError';

import { LiveSitting } from './LiveSitting';

const skeleton = (
  <>
    <Skeleton className="h-44 rounded-hero" />
    <Skeleton className="h-80 rounded-panel" />
    <Skeleton className="h-32 rounded-panel" />
  </>
);

export function LiveView({ attemptId }: { attemptId: string }): ReactNode {
  const query = useLive(attemptId);
  return (
    <>
      {(!query.data || isWithdrawn(query.error)) && <ScreenHeader title="Live" />}
      <QueryState query={query} skeleton={skeleton} quiet>
        {(reply) => <LiveSitting attemptId={attemptId} reply={reply} failing={query.isError} />}
      </QueryState>
    </>
  );
}
