import type { Child } from '@tracker/core/contract/children';
import type { Standing, TrialResult } from '@tracker/core/contract/leaderboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BAND_NAMES, verdictOf } from '@/components/trialResults/wording';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';

import { OwnCard } from './OwnCard';
import type { Place } from './wording';

interface TrialStandingCardProps {
  child: Child;
  trial: TrialResult;
  own: Place | undefined;
  standing: Standing | null;
  onExplain: () => void;
}

export function TrialStandingCard({ trial, onExplain, ...card }: TrialStandingCardProps): ReactNode {
  const { title, message } = verdictOf(trial, card.child.firstName);
  const link = { label: 'See the result of each paper', onPress: onExplain };
  return (
    <OwnCard {...card} unrankedTitle={trial.percent === null ? title : 'Not ranked'} link={link}>
      {trial.band && trial.band !== 'lower_50' && (
        <View className="flex-row">
          <Badge icon="star" label={`${BAND_NAMES[trial.band]} across all classes`} />
        </View>
      )}
      <Text color="secondary">{message}</Text>
    </OwnCard>
  );
}
