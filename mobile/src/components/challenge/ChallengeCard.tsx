import type { Challenge, ChallengeStatus } from '@tracker/core/contract/challenges';
import { counted } from '@tracker/core/rules/counted';
import { SECOND } from '@tracker/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';
import { subjectLooks } from '@/constants/subjects';
import { useServerNow } from '@/hooks/clock';
import { useScreenInView } from '@/hooks/presence';

import { closingText, statusLooks, statusNow, timeLeftText } from './wording';

function standingOf(challenge: Challenge, status: ChallengeStatus, now: number): [string, string] {
  const { score, maxScore, percent, passed } = challenge;
  if (status === 'missed') return ['Not submitted', `Closed ${closingText(challenge)}`];
  if (status !== 'done') return [timeLeftText(challenge, now), `Closes ${closingText(challenge)}`];
  if (score === null) return ['Awaiting marking', 'Submitted. Feedback comes with the mark.'];
  return [`${percent}%`, `Score ${score} of ${maxScore} · ${passed ? 'Pass' : 'Fail'}`];
}

interface ChallengeCardProps {
  challenge: Challenge;
  eyebrow: string;
  /** Sits at the foot, such as a button. */
  children?: ReactNode;
}

export function ChallengeCard({ challenge, eyebrow, children }: ChallengeCardProps): ReactNode {
  const { title, subject, questionCount, allowedSeconds } = challenge;
  const now = useServerNow(useScreenInView() && challenge.status !== 'done' ? SECOND : null);
  const status = statusNow(challenge, now);
  const [figure, detail] = standingOf(challenge, status, now);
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
