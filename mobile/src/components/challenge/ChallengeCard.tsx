import type { Challenge } from '@tracker/core/contract/challenges';
import { counted } from '@tracker/core/rules/counted';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';
import { subjectLooks } from '@/constants/subjects';
import { useServerMinute } from '@/hooks/clock';

import { figureOf, statusLooks, statusNow } from './wording';

interface ChallengeCardProps {
  challenge: Challenge;
  eyebrow: string;
  /** Sits at the foot, such as a button. */
  children?: ReactNode;
}

export function ChallengeCard({ challenge, eyebrow, children }: ChallengeCardProps): ReactNode {
  const { title, subject, questionCount, allowedSeconds } = challenge;
  const now = useServerMinute();
  const status = statusNow(challenge, now);
  const [figure, detail] = figureOf(challenge, now);
  return (
    <FeatureCard eyebrow={eyebrow} trailing={<Badge {...statusLooks[status]} />}>
      <View className="gap-1">
        <Text variant="section" color="on-fill">
          {title}
        </Text>
        <Text color="on-fill-soft">
          {subjectLooks[subject].shortLabel} · {counted(questionCount, 'question')} · {Math.ceil(allowedSeconds / 60)}{' '}
          min
        </Text>
      </View>
      <View className="gap-0.5 rounded-row bg-glass px-4 py-3">
        <Text variant="lead" color="on-fill" tabular>
          {figure}
        </Text>
        <Text variant="caption" color="on-fill-soft">
          {detail}
        </Text>
      </View>
      {children}
    </FeatureCard>
  );
}
