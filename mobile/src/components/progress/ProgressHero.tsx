import type { ProgressFigures } from '@tracker/core/rules/progress';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Hero } from '@/components/ui/Hero';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

const COMPARED = 'Last three attempts against the three before';
const trendLooks = {
  up: { icon: 'trendUp', title: 'Trending up', detail: COMPARED },
  down: { icon: 'trendDown', title: 'Trending down', detail: COMPARED },
  flat: { icon: 'trendFlat', title: 'Trend is flat', detail: COMPARED },
  none: { icon: 'hourglass', title: 'Not enough attempts for a trend', detail: 'It takes six marked attempts' },
} as const;

export function ProgressHero({ average, passRate, trend, markedCount, passedCount }: ProgressFigures): ReactNode {
  const { icon, title, detail } = trendLooks[trend ?? 'none'];
  return (
    <Hero className="gap-4">
      <View className="flex-row flex-wrap gap-4">
        <Figure label="Average" percent={average} detail={`${markedCount} marked`} />
        <Figure label="Pass rate" percent={passRate} detail={`${passedCount} of ${markedCount} passed`} />
      </View>
      <View accessible className="flex-row items-center gap-3 border-t border-glass pt-4">
        <IconTile icon={icon} tone="glass" size={40} />
        <View className="flex-1">
          <Text weight="bold" color="on-fill">
            {title}
          </Text>
          <Text variant="caption" color="on-fill-soft">
            {detail}
          </Text>
        </View>
      </View>
    </Hero>
  );
}

function Figure({ label, percent, detail }: { label: string; percent: number | null; detail: string }): ReactNode {
  return (
    <View accessible testID={label} className="grow">
      <Text weight="semibold" color="on-fill-soft">
        {label}
      </Text>
      <Text variant="title" color="on-fill" tabular>
        {percent === null ? '–' : `${percent}%`}
      </Text>
      <Text variant="caption" color="on-fill-soft">
        {percent === null ? 'Nothing marked yet' : detail}
      </Text>
    </View>
  );
}
