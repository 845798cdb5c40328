import type { TodayReply } from '@tracker/core/contract/today';
import type { ChildTrial } from '@tracker/core/contract/trials';
import { DAY, SECOND } from '@tracker/core/rules/time';
import { latestAttemptId, stageAt } from '@tracker/core/rules/trial-stage';
import { useEffect, type ReactNode } from 'react';

import { isOvertaken, TrialCard } from '@/components/trialDay/TrialCard';
import { sydneyTime } from '@/components/trialDay/wording';
import { Tappable } from '@/components/ui/Tappable';
import type { LinkedChild } from '@/hooks/children';
import { useServerNow } from '@/hooks/clock';
import { openLive, openTrialResults } from '@/hooks/navigation';
import { useOnline, useScreenInView } from '@/hooks/presence';
import { useFamilyPoll } from '@/services/notices/familyPoll';

import { CardLink } from './CardLink';
import { openHomework } from './DueCard';
import { LinkCard } from './LinkCard';

/** Until then a trial has one line, and leaves the top of Today to this week's work. */
const COUNTED_DOWN_FOR = 7 * DAY;

function linkOf(trial: ChildTrial, childId: string, heardAt: number): { label: string; onPress: () => void } {
  const { name } = stageAt(trial, heardAt);
  const attemptId = latestAttemptId(trial);
  if (name === 'released') return { label: 'See results', onPress: () => openTrialResults(trial.id, childId) };
  if (attemptId !== null && name !== 'awaiting_results')
    return { label: 'Follow the trial', onPress: () => openLive(attemptId) };
  return { label: 'See in Homework', onPress: openHomework };
}

interface TodayTrialsProps {
  child: LinkedChild;
  today: TodayReply;
  failing: boolean;
  refetch: (options: { cancelRefetch: boolean }) => unknown;
}

/** Every trial that has started, and the next to come. */
export function TodayTrials({ child, today, failing, refetch }: TodayTrialsProps): ReactNode {
  const inView = useScreenInView();
  const repliedAt = Date.parse(today.serverNow);
  const now = Math.max(useServerNow(inView ? SECOND : null), repliedAt);
  const poll = useFamilyPoll(({ status }) => status);
  const isInTouch = useOnline() && !failing && poll !== 'failing';
  const tell = sydneyTime(today.sydneyOffsets, now);

  /** The poll would have told of a start, so a whole college need not ask again at the moment of opening. */
  function heardAt(trial: ChildTrial): number {
    const opensAt = Date.parse(trial.opensAt);
    return isInTouch && poll === 'current' && opensAt <= now ? Math.max(repliedAt, opensAt) : repliedAt;
  }

  // No stamp changes when a child's time to start runs out.
  const needsNews = inView && today.trials.some((trial) => isOvertaken(trial, heardAt(trial), now));
  useEffect(() => {
    if (needsNews) refetch({ cancelRefetch: false });
  }, [needsNews, repliedAt, refetch]);

  const [, ...further] = today.trials.filter(({ opensAt }) => Date.parse(opensAt) > now);
  const isReleased = ({ releasedAt }: ChildTrial): number => Number(releasedAt !== null);
  const isDistant = ({ opensAt }: ChildTrial): number => Number(Date.parse(opensAt) - now > COUNTED_DOWN_FOR);
  const shown = today.trials
    .filter((trial) => !further.includes(trial))
    .sort((a, b) => isDistant(a) - isDistant(b) || isReleased(a) - isReleased(b));

  return shown.map((trial) => {
    const { label, onPress } = linkOf(trial, child.id, heardAt(trial));
    return isDistant(trial) ? (
      <LinkCard
        key={trial.id}
        icon="calendar"
        tone="info"
        title={trial.title}
        detail={`Starts ${tell(trial.opensAt)}`}
        onPress={onPress}
      />
    ) : (
      <Tappable key={trial.id} onPress={onPress}>
        <TrialCard
          trial={trial}
          name={child.firstName}
          heardAt={heardAt(trial)}
          now={now}
          isInTouch={isInTouch}
          tell={tell}
        >
          <CardLink label={label} />
        </TrialCard>
      </Tappable>
    );
  });
}
