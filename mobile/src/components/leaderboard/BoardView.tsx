import type { Child } from '@tracker/core/contract/children';
import type { Leaderboard } from '@tracker/core/contract/leaderboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScroll } from '@/components/ui/Screen';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';
import type { PullToRefresh } from '@/hooks/refresh';

import { BoardList } from './BoardList';
import { HeadCard } from './HeadCard';
import { StandingCard } from './StandingCard';
import { placesOf } from './wording';

interface BoardViewProps {
  child: Child;
  board: Leaderboard;
  refresh: PullToRefresh;
  onExplain: () => void;
}

export function BoardView({ child, board, refresh, onExplain }: BoardViewProps): ReactNode {
  const term = board.terms.find(({ id }) => id === board.termId);
  if (!term) {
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

  const places = placesOf(board.rows);
  const header = (
    <View className="gap-4 pb-3 pt-1">
      <HeadCard term={term} places={places} />
      <StandingCard child={child} board={board} term={term} onExplain={onExplain} />
      {places.length > 0 && (
        <SectionHead
          title={term.state === 'final' ? 'Final standings' : 'Standings'}
          trailing={
            <Text variant="caption" weight="semibold" color="secondary" className="pr-3.5">
              Marks
            </Text>
          }
        />
      )}
    </View>
  );
  return (
    <BoardList
      key={`${board.classId} ${term.id}`}
      places={places}
      header={header}
      refresh={refresh}
      onExplain={onExplain}
    />
  );
}
