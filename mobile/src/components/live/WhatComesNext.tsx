import type { ChildTrial } from '@tracker/core/contract/trials';
import { SECOND } from '@tracker/core/rules/time';
import { stageAt } from '@tracker/core/rules/trial-stage';
import type { ReactNode } from 'react';

import { TrialCard } from '@/components/trialDay/TrialCard';
import { phoneTime } from '@/components/trialDay/wording';
import { Text } from '@/components/ui/Text';
import { useServerNow } from '@/hooks/clock';
import { useScreenInView } from '@/hooks/presence';

interface WhatComesNextProps {
  trial: ChildTrial;
  name: string;
  heardAt: number;
  frozen: boolean;
}

/** Leads Live once a trial's paper is in. */
export function WhatComesNext({ trial, name, heardAt, frozen }: WhatComesNextProps): ReactNode {
  const now = Math.max(useServerNow(useScreenInView() ? SECOND : null), heardAt);
  return (
    <TrialCard trial={trial} name={name} heardAt={heardAt} now={now} isInTouch={!frozen} tell={phoneTime(now)}>
      {!frozen && stageAt(trial, now).name === 'between' && (
        <Text variant="caption" color="on-fill-soft">
          This screen will move on to the next paper by itself.
        </Text>
      )}
    </TrialCard>
  );
}
