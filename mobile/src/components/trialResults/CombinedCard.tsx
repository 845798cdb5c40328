import type { TrialResult } from '@tracker/core/contract/leaderboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { dayAndMonth } from '@/components/leaderboard/wording';
import { Badge } from '@/components/ui/Badge';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';

import { BandSteps } from './BandSteps';
import { verdictOf } from './wording';

export function CombinedCard({ trial, firstName }: { trial: TrialResult; firstName: string }): ReactNode {
  const { percent, median, band, heldOn } = trial;
  const { title, message } = verdictOf(trial, firstName);
  return (
    <FeatureCard
      eyebrow="Combined result"
      trailing={<Badge tone="glass" icon="calendar" label={dayAndMonth(heldOn)} />}
    >
      <View className="gap-1">
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          <Text
            role="heading"
            aria-level={2}
            variant={percent === null ? 'heading' : 'display'}
            color="on-fill"
            tabular
          >
            {title}
          </Text>
          {percent !== null && median !== null && (
            <Text weight="semibold" color="on-fill-soft" tabular>
              Median {median}%
            </Text>
          )}
        </View>
        <Text color="on-fill-soft">{message}</Text>
      </View>
      {band && <BandSteps band={band} />}
    </FeatureCard>
  );
}
