import type { Child } from '@tracker/core/contract/children';
import type { LeaderboardQuery } from '@tracker/core/contract/leaderboard';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { QueryState } from '@/components/query/QueryState';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { useLeaderboard } from '@/hooks/leaderboard';
import { usePullToRefresh } from '@/hooks/refresh';
import type { ApiError } from '@/services/apiError';

import { BoardSelectors } from './BoardSelectors';
import { BoardView } from './BoardView';

/** No choice: the server picks the class and term. */
const OPENING: LeaderboardQuery = {};

const skeleton = (
  <>
    <Skeleton className="h-60 rounded-hero" />
    <SkeletonRows count={4} />
  </>
);

export function ChildBoards({ child }: { child: Child }): ReactNode {
  const [choice, setChoice] = useState(OPENING);
  const query = useLeaderboard(child.id, choice);
  const opening = useLeaderboard(child.id, OPENING, false).data;
  const refresh = usePullToRefresh(query.refetch);
  // The selectors stay while another board loads or cannot be had, so there is always a way back.
  const known = query.data ?? opening;

  // The opening board has one cache entry however it is reached, so it can be returned to offline.
  const choose = (next: LeaderboardQuery): void => {
    const isOpening = next.class === opening?.classId && next.term === opening?.termId && !next.subject;
    setChoice(isOpening ? OPENING : next);
  };
  const explainGone = ({ status }: ApiError): EmptyStateProps | undefined =>
    status === 404 && choice !== OPENING
      ? {
          icon: 'group',
          title: 'This board has closed',
          message: `${child.firstName}’s classes or terms have changed since you opened it.`,
          action: { label: 'Show the current board', onPress: () => setChoice(OPENING) },
        }
      : undefined;
  const openScore = (): void => {
    const { trial: trialId, ...rest } = choice;
    if (trialId) router.navigate({ pathname: '/trial/[trialId]', params: { trialId, child: child.id, ...rest } });
    else router.navigate({ pathname: '/score', params: { child: child.id, ...rest } });
  };

  return (
    <>
      {known && <BoardSelectors board={known} choice={choice} onChoose={choose} />}
      <QueryState query={query} skeleton={skeleton} explain={explainGone}>
        {(board) => <BoardView child={child} board={board} refresh={refresh} onExplain={openScore} />}
      </QueryState>
    </>
  );
}
