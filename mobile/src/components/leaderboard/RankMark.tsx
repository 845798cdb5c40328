import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { rankMark, type Place } from './wording';

const MEDALS = ['bg-warning-fill', 'bg-silver', 'bg-bronze'];

/** A rank, on its medal if it has one. */
export function RankMark({ place, className }: { place: Place; className?: string }): ReactNode {
  const medal = place.rank === null ? undefined : MEDALS[place.rank - 1];
  return (
    <View className={clsx('min-h-7 min-w-7 items-center justify-center rounded-full px-1', medal, className)}>
      <Text weight="extrabold" color={medal ? 'on-warning-fill' : 'secondary'} tabular maxFontSizeMultiplier={1.3}>
        {rankMark(place)}
      </Text>
    </View>
  );
}
