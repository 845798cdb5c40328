import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';

import { Podium } from './Podium';
import type { Place } from './wording';

export interface BoardHead {
  /** What the board is of, where it is not the whole term. */
  name?: string;
  icon: IconName;
  status: { icon: IconName; label: string };
  whenEmpty: readonly [title: string, message: string];
}

export function HeadCard({ head, places }: { head: BoardHead; places: readonly Place[] }): ReactNode {
  const { name, icon, status, whenEmpty } = head;
  const rankedCount = places.filter(({ rank }) => rank !== null).length;
  return (
    <FeatureCard
      eyebrow={name ?? (rankedCount >= 3 ? 'Top three' : 'Term board')}
      trailing={<Badge tone="glass" {...status} />}
    >
      {rankedCount > 0 ? (
        <Podium places={places} />
      ) : (
        <View className="flex-row items-center gap-4 pt-1">
          <IconTile icon={icon} tone="glass" size={56} />
          <View className="flex-1 gap-0.5">
            <Text variant="section" color="on-fill">
              {whenEmpty[0]}
            </Text>
            <Text color="on-fill-soft">{whenEmpty[1]}</Text>
          </View>
        </View>
      )}
    </FeatureCard>
  );
}
