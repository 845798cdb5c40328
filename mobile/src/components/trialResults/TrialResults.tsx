import type { Leaderboard, TrialResult } from '@tracker/core/contract/leaderboard';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BoardList, RowsHead } from '@/components/leaderboard/BoardList';
import { HeadCard } from '@/components/leaderboard/HeadCard';
import { trialHead } from '@/components/leaderboard/heads';
import { classNameOf, placesOf } from '@/components/leaderboard/wording';
import { Button } from '@/components/ui/Button';
import { SectionHead } from '@/components/ui/SectionHead';
import type { PullToRefresh } from '@/hooks/refresh';

import { CombinedCard } from './CombinedCard';
import { PaperResult } from './PaperResult';
import { Takeaways } from './Takeaways';
import { WhoIsCompared } from './WhoIsCompared';

interface TrialResultsProps {
  firstName: string;
  board: Leaderboard;
  trial: TrialResult;
  refresh: PullToRefresh;
}

/** The child's own result comes first. The class's ranks wait to be asked for, since a child may be looking on. */
export function TrialResults({ firstName, board, trial, refresh }: TrialResultsProps): ReactNode {
  const [showsBoard, setShowsBoard] = useState(false);
  const places = showsBoard ? placesOf(board.rows, 'percent') : [];
  const header = (
    <View className="gap-4 pb-3 pt-1">
      <CombinedCard trial={trial} firstName={firstName} />
      <Takeaways trial={trial} />
      <View className="gap-2">
        <SectionHead title="Paper by paper" />
        {trial.papers.map((paper, slot) => (
          <PaperResult key={slot} paper={paper} position={slot + 1} />
        ))}
      </View>
      <WhoIsCompared trial={trial} />
      {board.rows.length > 0 && (
        <Button
          variant="tint"
          icon="leaderboard"
          label={`${showsBoard ? 'Hide' : 'Show'} the board for ${classNameOf(board)}`}
          aria-expanded={showsBoard}
          onPress={() => setShowsBoard(!showsBoard)}
        />
      )}
      {showsBoard && <HeadCard head={trialHead(trial)} places={places} />}
      <RowsHead title="Standings" places={places} />
    </View>
  );
  return <BoardList places={places} header={header} refresh={refresh} />;
}
