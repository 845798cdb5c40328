import type { TrialResult } from '@tracker/core/contract/leaderboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';

import { extremesOf } from './wording';

function Takeaway({ icon, label, papers }: { icon: IconName; label: string; papers: string }): ReactNode {
  return (
    <Card accessible className="grow basis-32 gap-1">
      <View className="flex-row items-center gap-1">
        <Icon name={icon} size={16} color="accent" />
        <Text variant="caption" weight="semibold" color="secondary" className="shrink">
          {label}
        </Text>
      </View>
      <Text variant="label" weight="extrabold">
        {papers}
      </Text>
    </Card>
  );
}

/** Every child has a strongest paper, whatever their band. */
export function Takeaways({ trial }: { trial: TrialResult }): ReactNode {
  const extremes = extremesOf(trial);
  if (!extremes) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Takeaway icon="star" label="Strongest" papers={extremes.strongest} />
      <Takeaway icon="trendUp" label="Practise next" papers={extremes.weakest} />
    </View>
  );
}
