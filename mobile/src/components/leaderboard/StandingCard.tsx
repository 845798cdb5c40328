import type { Child } from '@tracker/core/contract/children';
import type { BoardTerm, Leaderboard, Standing } from '@tracker/core/contract/leaderboard';
import { counted } from '@tracker/core/rules/counted';
import { termWeekStarts } from '@tracker/core/rules/terms';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';

import { Emblem } from './Emblem';
import { RankChart } from './RankChart';
import { figure, gapText, moveText, rankWords } from './wording';

interface StandingCardProps {
  child: Child;
  board: Leaderboard;
  term: BoardTerm;
  onExplain: () => void;
}

/** A fall is stated without alarm: it usually means only that others sat their papers sooner. */
function MoveBadge({ move }: { move: number }): ReactNode {
  const icon = move > 0 ? 'arrowUp' : move < 0 ? 'arrowDown' : 'minus';
  return <Badge tone={move > 0 ? 'success' : 'neutral'} icon={icon} label={moveText(move)} />;
}

function Movement({ standing, term }: { standing: Standing; term: BoardTerm }): ReactNode {
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {standing.move !== null && <MoveBadge move={standing.move} />}
        <Badge icon={standing.next ? undefined : 'star'} label={gapText(standing, term.state === 'final')} />
      </View>
      {standing.weeks.filter(({ rank }) => rank !== null).length > 1 && (
        <View className="gap-1">
          <Text variant="caption" weight="semibold" color="secondary">
            Rank by week of term
          </Text>
          <RankChart weeks={standing.weeks} weekCount={termWeekStarts(term).length} />
        </View>
      )}
    </>
  );
}

function unrankedWords({ child: { firstName }, board, term }: StandingCardProps): [title: string, message: string] {
  if (board.breakdown.papers.some(({ status }) => status === 'awaiting_marking')) {
    return ['Awaiting a mark', `${firstName}’s writing is with the marker. A rank will follow once it has its mark.`];
  }
  if (!board.rows.some(({ isOwnChild }) => isOwnChild)) {
    return [
      'New to this class',
      `${firstName} joined after this term ended, and starts level with everyone next term.`,
    ];
  }
  return term.state === 'final'
    ? ['Not ranked this term', `${firstName} had no marked papers that count in this term. Each term starts afresh.`]
    : ['Not ranked yet', `One marked paper this term is all it takes to give ${firstName} a rank.`];
}

export function StandingCard(props: StandingCardProps): ReactNode {
  const { child, board, term, onExplain } = props;
  const { standing } = board;
  const own = board.rows.find(({ isOwnChild }) => isOwnChild);
  const nickname = own?.nickname ?? child.nickname;
  const [unrankedTitle, unrankedMessage] = unrankedWords(props);
  return (
    <Card flush>
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <Emblem nickname={nickname} size={48} />
          <View className="flex-1">
            <Text role="heading" aria-level={2} variant="lead">
              {standing
                ? `${rankWords(standing.rank, standing.isShared)} of ${figure(standing.rankedCount)}`
                : unrankedTitle}
            </Text>
            <Text color="secondary">
              {own && standing ? `${nickname} · ${counted(own.score, 'mark')}` : `Appears as ${nickname}`}
            </Text>
          </View>
        </View>
        {standing ? <Movement standing={standing} term={term} /> : <Text color="secondary">{unrankedMessage}</Text>}
      </View>
      <Tappable onPress={onExplain} className="flex-row items-center gap-2 border-t border-outline px-4 py-3">
        <Text weight="bold" color="accent" className="flex-1">
          How this score is made
        </Text>
        <Icon name="chevronRight" color="accent" />
      </Tappable>
    </Card>
  );
}
