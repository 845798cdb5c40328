import type { Child } from '@tracker/core/contract/children';
import type { BoardTerm, Leaderboard, Standing } from '@tracker/core/contract/leaderboard';
import { termWeekStarts } from '@tracker/core/rules/terms';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';

import { OwnCard } from './OwnCard';
import { PapersCounted } from './PapersCounted';
import { RankChart } from './RankChart';
import { gapText, moveText, paperOf, type Place } from './wording';

interface StandingCardProps {
  child: Child;
  board: Leaderboard;
  term: BoardTerm;
  own: Place | undefined;
  onExplain: () => void;
}

/** A fall is stated without alarm: it usually means only that others sat their papers sooner. */
function MoveBadge({ move }: { move: number }): ReactNode {
  const icon = move > 0 ? 'arrowUp' : move < 0 ? 'arrowDown' : 'minus';
  return <Badge tone={move > 0 ? 'success' : 'neutral'} icon={icon} label={moveText(move)} />;
}

function Movement({ standing, term }: { standing: Standing; term: BoardTerm }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {standing.move !== null && <MoveBadge move={standing.move} />}
      <Badge icon={standing.next ? undefined : 'star'} label={gapText(standing, term.state === 'final')} />
    </View>
  );
}

function unrankedWords({ child, board, term, own }: StandingCardProps): [title: string, message: string] {
  const { firstName } = child;
  const statuses = board.breakdown.papers.map(({ status }) => status);
  if (statuses.includes('awaiting_results')) {
    return ['Awaiting trial results', `${firstName}’s trial marks will count here once the college releases them.`];
  }
  if (statuses.includes('awaiting_marking')) {
    return ['Awaiting a mark', `${firstName}’s writing is with the marker. A rank will follow once it has its mark.`];
  }
  if (!own) {
    return [
      'New to this class',
      `${firstName} joined after this term ended, and starts level with everyone next term.`,
    ];
  }
  const paper = paperOf(board.subject);
  return term.state === 'final'
    ? ['Not ranked this term', `${firstName} had no marked ${paper}s that count in this term. Each term starts afresh.`]
    : ['Not ranked yet', `One marked ${paper} this term is all it takes to give ${firstName} a rank.`];
}

export function StandingCard(props: StandingCardProps): ReactNode {
  const { child, board, term, own, onExplain } = props;
  const { standing } = board;
  const [unrankedTitle, unrankedMessage] = unrankedWords(props);
  const link = { label: 'How this score is made', onPress: onExplain };
  return (
    <OwnCard child={child} own={own} standing={standing} unrankedTitle={unrankedTitle} link={link}>
      {standing ? <Movement standing={standing} term={term} /> : <Text color="secondary">{unrankedMessage}</Text>}
      <PapersCounted breakdown={board.breakdown} />
      {standing && standing.weeks.filter(({ rank }) => rank !== null).length > 1 && (
        <View className="gap-1">
          <Text variant="caption" weight="semibold" color="secondary">
            Rank by week of term
          </Text>
          <RankChart weeks={standing.weeks} weekCount={termWeekStarts(term).length} />
        </View>
      )}
    </OwnCard>
  );
}
