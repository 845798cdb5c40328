import type { Report } from '@tracker/core/contract/report';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TrialSteps } from '@/components/trialDay/TrialSteps';
import { AWAITING_RESULTS, phoneTime, resultsText } from '@/components/trialDay/wording';
import { Badge } from '@/components/ui/Badge';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { useServerMinute } from '@/hooks/clock';

import { awaitsRelease } from './sealing';

const UNSCORED = {
  abandoned: ['Not finished', 'Work stopped for over an hour. Marks and answers show once the paper is submitted.'],
  marking: ['Awaiting marking', 'The score and feedback will show here once the course has marked the writing.'],
};

export function ResultHero({ report }: { report: Report }): ReactNode {
  const { title, state, score, maxScore, percent, passed, passPercent } = report;
  const now = useServerMinute();
  const isHeld = awaitsRelease(report);
  const [heading, reason] = isHeld
    ? [AWAITING_RESULTS, `The paper is in. ${resultsText(report.releaseAt, now, phoneTime(now))}`]
    : UNSCORED[state === 'abandoned' ? state : 'marking'];
  return (
    <Hero className="gap-3">
      {report.trial && <TrialSteps trial={report.trial} />}
      <Text role="heading" aria-level={2} variant="label" color="on-fill-soft">
        {title}
      </Text>
      {isHeld || score === null ? (
        <View className="gap-1">
          <Text variant="heading" color="on-fill">
            {heading}
          </Text>
          <Text color="on-fill-soft">{reason}</Text>
        </View>
      ) : (
        <>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="display" color="on-fill" tabular>
              {percent}%
            </Text>
            <Badge
              large
              tone={passed ? 'success' : 'danger'}
              icon={passed ? 'checkCircle' : 'closeCircle'}
              label={passed ? 'Pass' : 'Fail'}
            />
          </View>
          <View className="flex-row flex-wrap gap-2">
            <Badge tone="glass" label={`Score ${score} of ${maxScore}`} />
            <Badge tone="glass" label={`Pass mark ${passPercent}%`} />
          </View>
        </>
      )}
    </Hero>
  );
}
