import type { Child } from '@tracker/core/contract/children';
import type { Leaderboard } from '@tracker/core/contract/leaderboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScroll } from '@/components/ui/Screen';
import type { PullToRefresh } from '@/hooks/refresh';

import { BoardList, RowsHead } from './BoardList';
import { HeadCard } from './HeadCard';
import { termHead, trialHead } from './heads';
import { StandingCard } from './StandingCard';
import { TrialStandingCard } from './TrialStandingCard';
import { placesOf } from './wording';

interface BoardViewProps {
  child: Child;
  board: Leaderboard;
  refresh: PullToRefresh;
  onExplain: () => void;
}

export function BoardView({ child, board, refresh, onExplain }: BoardViewProps): ReactNode {
  const { trial, subject, standing, classId } = board;
  const term = trial ? undefined : board.terms.find(({ id }) => id === board.termId);
  if (!term && !trial) {
    const message =
      board.classes.length === 0
        ? `${child.firstName} will appear here as ${child.nickname} once the course places them in a class.`
        : `The board will appear here once ${child.firstName} is in a class and the course has set its term dates.`;
    return (
      <ScreenScroll refresh={refresh}>
        <EmptyState icon="leaderboard" title="No leaderboard yet" message={message} />
      </ScreenScroll>
    );
  }

  const places = placesOf(board.rows, trial ? 'percent' : 'marks');
  const card = { child, standing, onExplain, own: places.find(({ isOwnChild }) => isOwnChild) };
  const header = (
    <View className="gap-4 pb-3 pt-1">
      {term && <HeadCard head={termHead(term, subject)} places={places} />}
      {term && <StandingCard {...card} board={board} term={term} />}
      {trial && classId !== null && <HeadCard head={trialHead(trial)} places={places} />}
      {trial && <TrialStandingCard {...card} trial={trial} />}
      <RowsHead title={term?.state === 'final' ? 'Final standings' : 'Standings'} places={places} />
    </View>
  );
  return (
    <BoardList
      key={[classId, term?.id, subject, trial?.id].join()}
      places={places}
      header={header}
      refresh={refresh}
      onExplain={onExplain}
    />
  );
}
