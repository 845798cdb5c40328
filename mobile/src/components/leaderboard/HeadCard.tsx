import type { BoardTerm } from '@tracker/core/contract/leaderboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

import { Podium } from './Podium';
import { termStatus, type Place } from './wording';

const EMPTY_BOARD = {
  upcoming: ['A fresh start', 'The board opens with the term. Everyone begins level.'],
  running: ['Everyone starts level', 'The first marked paper of the term will open the board.'],
  final: ['A quiet term', 'No papers were marked for this class, so nobody was ranked.'],
} as const;

export function HeadCard({ term, places }: { term: BoardTerm; places: readonly Place[] }): ReactNode {
  const isFinal = term.state === 'final';
  const rankedCount = places.filter(({ rank }) => rank !== null).length;
  const [title, message] = EMPTY_BOARD[term.state];
  return (
    <FeatureCard
      eyebrow={rankedCount >= 3 ? 'Top three' : 'Term board'}
      trailing={<Badge tone="glass" icon={isFinal ? 'checkCircle' : 'clock'} label={termStatus(term)} />}
    >
      {rankedCount > 0 ? (
        <Podium places={places} />
      ) : (
        <View className="flex-row items-center gap-4 pt-1">
          <IconTile icon="leaderboard" tone="glass" size={56} />
          <View className="flex-1 gap-0.5">
            <Text variant="section" color="on-fill">
              {title}
            </Text>
            <Text color="on-fill-soft">{message}</Text>
          </View>
        </View>
      )}
    </FeatureCard>
  );
}
