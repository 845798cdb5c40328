import type { TrialPlace } from '@tracker/core/contract/trials';
import type { ReactNode } from 'react';

import { placeInText } from '@/components/trialDay/wording';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScroll } from '@/components/ui/Screen';
import type { LinkedChild } from '@/hooks/children';
import { useMoveOn } from '@/hooks/live';
import { goHome } from '@/hooks/navigation';
import { useSittings } from '@/hooks/sittings';

interface VoidedStartProps {
  attemptId: string;
  trial: TrialPlace;
  child: LinkedChild;
}

/** For a linked child's trial paper that went while it was being watched, which only voiding does. */
export function VoidedStart({ attemptId, trial, child }: VoidedStartProps): ReactNode {
  const restart = useSittings().data?.find(
    (sitting) => sitting.attemptId !== attemptId && sitting.childId === child.id && sitting.trial?.id === trial.id,
  );
  useMoveOn(restart?.attemptId ?? null);
  return (
    <ScreenScroll>
      <EmptyState
        icon="revisit"
        title="The college voided this start"
        message={`Nothing from it counts. If ${child.firstName} starts ${placeInText(trial)} again, this screen will follow.`}
        action={{ label: 'Go to Today', onPress: goHome }}
      />
    </ScreenScroll>
  );
}
