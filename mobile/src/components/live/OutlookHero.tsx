import type { Live } from '@tracker/core/contract/live';
import { isAllWriting } from '@tracker/core/rules/pace';
import { clockText } from '@tracker/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TrialSteps } from '@/components/trialDay/TrialSteps';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';

import { headlineOf } from './headline';
import { HeadlineText, TimeUsedBar } from './HeroParts';
import { PaceBadge } from './PaceBadge';
import { PresenceBadge } from './PresenceBadge';
import { paceText } from './wording';

/** The answer at a glance: will the child finish, are they working, and how much time has gone. */
export function OutlookHero({ live, name, frozen }: { live: Live; name: string; frozen: boolean }): ReactNode {
  const running = live.state === 'in_progress';
  return (
    <Hero className="gap-3">
      {live.trial && <TrialSteps trial={live.trial} />}
      {running && <HeadlineText {...headlineOf(live, name)} />}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text testID="elapsed" variant="heading" color="on-fill" tabular maxFontSizeMultiplier={1.3}>
          {clockText(live.elapsedSeconds)}
          <Text color="on-fill-soft" tabular>
            {` of ${clockText(live.paper.allowedSeconds)}`}
          </Text>
        </Text>
        <PresenceBadge live={live} frozen={frozen} />
      </View>
      <TimeUsedBar live={live} />
      {!(running && isAllWriting(live.paper)) && (
        <View className="min-h-6 flex-row items-center gap-2">
          <Text color="on-fill-soft" tabular className="flex-1">
            {paceText(live)}
          </Text>
          <PaceBadge live={live} />
        </View>
      )}
    </Hero>
  );
}
