import type { ChildTrial } from '@tracker/core/contract/trials';
import { counted } from '@tracker/core/rules/counted';
import { papersAt, stageAt, type TrialStage } from '@tracker/core/rules/trial-stage';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';

import { Countdown } from './Countdown';
import { TrialPapers } from './TrialPapers';
import { AWAITING_RESULTS, stageWords, type TellTime } from './wording';

const looks: Record<TrialStage['name'], ComponentProps<typeof Badge>> = {
  coming: { label: 'Coming up', icon: 'calendar', tone: 'info' },
  open: { label: 'Open now', icon: 'clock', tone: 'warning' },
  sitting: { label: 'Under way', icon: 'live', tone: 'warning' },
  between: { label: 'Break', icon: 'pause', tone: 'info' },
  missed: { label: 'Missed', icon: 'close', tone: 'neutral' },
  awaiting_results: { label: AWAITING_RESULTS, icon: 'hourglass', tone: 'info' },
  released: { label: 'Results', icon: 'star', tone: 'success' },
};

/** Whether the clock has taken a trial past the stage that it was heard to be at. */
export const isOvertaken = (trial: ChildTrial, heardAt: number, now: number): boolean =>
  stageAt(trial, heardAt).name !== stageAt(trial, now).name;

interface TrialCardProps {
  trial: ChildTrial;
  name: string;
  /** When the server said this. */
  heardAt: number;
  now: number;
  /** Whether a change on the server would have reached this phone. */
  isInTouch: boolean;
  tell: TellTime;
  /** Sits at the foot, such as a link. */
  children?: ReactNode;
}

/**
 * One child's way through a trial. The stage is always the server's: a phone that heard "not started" and then lost
 * touch cannot know that the trial was missed.
 */
export function TrialCard({ trial, name, heardAt, now, isInTouch, tell, children }: TrialCardProps): ReactNode {
  const stage = stageAt(trial, heardAt);
  const needsNoNews = stage.name === 'coming' || stage.name === 'released';
  const isCurrent = (isInTouch || needsNoNews) && !isOvertaken(trial, heardAt, now);
  const { title, note } = stageWords(trial, stage, { name, now, tell, isCurrent });
  const isCountingDown = stage.name === 'coming' && isCurrent;
  const hasPapersAhead = stage.name === 'coming' || 'paper' in stage;

  return (
    <FeatureCard testID="trial-card" eyebrow="Trial test" trailing={isCurrent && <Badge {...looks[stage.name]} />}>
      <View className="gap-1">
        <Text variant="section" color="on-fill">
          {trial.title}
        </Text>
        {isCountingDown && <Text color="on-fill-soft">{title}</Text>}
      </View>
      {isCountingDown ? (
        <Countdown left={Date.parse(trial.opensAt) - now} />
      ) : (
        <View className="gap-0.5 rounded-row bg-glass px-4 py-3">
          <Text variant="lead" color="on-fill" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {note !== undefined && <Text color="on-fill-soft">{note}</Text>}
        </View>
      )}
      {stage.name !== 'released' && stage.name !== 'missed' && (
        <TrialPapers papers={papersAt(trial, heardAt)} withTurns={isCurrent && !isCountingDown} />
      )}
      {hasPapersAhead && trial.extraMinutes > 0 && (
        <Text variant="caption" color="on-fill-soft">
          {`With ${counted(trial.extraMinutes, 'minute')} of extra time a paper`}
        </Text>
      )}
      {children}
    </FeatureCard>
  );
}
