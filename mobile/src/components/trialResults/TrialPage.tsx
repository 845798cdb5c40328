import type { ReactNode } from 'react';

import { QueryState } from '@/components/query/QueryState';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { useChild } from '@/hooks/children';
import { useLeaderboard } from '@/hooks/leaderboard';
import { goHome } from '@/hooks/navigation';
import { usePullToRefresh } from '@/hooks/refresh';
import type { ApiError } from '@/services/apiError';

import { TrialResults } from './TrialResults';

const skeleton = (
  <>
    <Skeleton className="h-64 rounded-hero" />
    <SkeletonRows count={4} />
  </>
);

/** An unreleased trial answers as a missing one, so these words are true of both. */
const explainMissing = ({ status }: ApiError): EmptyStateProps | undefined =>
  status === 404
    ? {
        icon: 'hourglass',
        title: 'No results here',
        message: 'A trial’s results show once the college releases them, and only for a child it was set for.',
        action: { label: 'Go to Today', onPress: goHome },
      }
    : undefined;

export function TrialPage({
  childId,
  trialId,
  classId,
}: {
  childId: string;
  trialId: string;
  classId?: string;
}): ReactNode {
  const firstName = useChild(childId)?.firstName;
  const query = useLeaderboard(childId, { trial: trialId, class: classId });
  const refresh = usePullToRefresh(query.refetch);
  return (
    <>
      <ScreenHeader
        title={query.data?.trial?.title ?? 'Trial results'}
        subtitle={firstName && `${firstName}’s results`}
      />
      <QueryState query={query} skeleton={skeleton} explain={explainMissing}>
        {(board) =>
          board.trial && (
            <TrialResults firstName={firstName ?? 'Your child'} board={board} trial={board.trial} refresh={refresh} />
          )
        }
      </QueryState>
    </>
  );
}
