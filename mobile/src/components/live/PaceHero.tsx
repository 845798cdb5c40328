import type { Live } from '@tracker/core/contract/live';
import { clockText } from '@tracker/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Hero } from '@/components/ui/Hero';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

import { paceLooks } from './pace';
import { PresenceBadge } from './PresenceBadge';
import { paceText, progressText } from './wording';

/** The answer at a glance: is the child working, how much time has gone, and is that enough. */
export function PaceHero({ live, frozen }: { live: Live; frozen: boolean }): ReactNode {
  const { elapsedSeconds, paper } = live;
  const running = live.state === 'in_progress';
  const over = elapsedSeconds > paper.allowedSeconds;
  return (
    <Hero className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <PresenceBadge live={live} frozen={frozen} />
        {running && <Badge large testID="pace" {...paceLooks[live.pace]} />}
      </View>
      <Text testID="elapsed" variant="display" color="on-fill" tabular maxFontSizeMultiplier={1.3}>
        {clockText(elapsedSeconds)}
        <Text variant="label" color="on-fill-soft" tabular>
          {` of ${clockText(paper.allowedSeconds)}`}
        </Text>
      </Text>
      <ProgressBar
        label="Time used"
        value={elapsedSeconds / paper.allowedSeconds}
        color={over ? 'warning-fill' : 'on-fill'}
        track="glass"
      />
      <Text weight="semibold" color="on-fill" tabular className="pt-1">
        {running ? paceText(live) : progressText(live)}
      </Text>
    </Hero>
  );
}
