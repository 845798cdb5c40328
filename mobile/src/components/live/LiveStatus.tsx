import type { Live } from '@tracker/core/contract/live';
import type { TrialPlace } from '@tracker/core/contract/trials';
import { isFinished } from '@tracker/core/rules/activity';
import { LOST_AFTER } from '@tracker/core/rules/contact';
import type { ComponentProps, ReactNode } from 'react';

import { placeText } from '@/components/trialDay/wording';
import { Callout } from '@/components/ui/Callout';
import type { Connection } from '@/hooks/live';

import { connectionWords, isLost, lostText, silenceLooks, stalledMinutes } from './silence';
import { isCutOff, stallText } from './wording';

type Status = ComponentProps<typeof Callout>;

interface LiveStatusProps {
  live: Live;
  name: string;
  connection: Connection;
}

/** A trial paper may have been handed in for the child, so it is never said that they finished. */
function trialPaperStatus(live: Live, trial: TrialPlace, name: string): Status {
  const title = `${placeText(trial)} is in`;
  const { cutOffAt, heardAt, trialProgress } = live;
  if (!isCutOff(live)) return { tone: 'success', icon: 'checkCircle', title };
  const wasUnheard = cutOffAt !== null && heardAt !== null && Date.parse(cutOffAt) - Date.parse(heardAt) >= LOST_AFTER;
  if (!wasUnheard || trialProgress?.releasedAt)
    return { tone: 'success', icon: 'checkCircle', title, message: 'It was handed in at time up.' };
  const message = `${name}’s device was out of contact at time up. Answers given in time count if they arrive before the results.`;
  return { ...silenceLooks.device, title, message };
}

/** A lost device is told here only once the paper is abandoned; until then the hero leads with it. */
function statusOf({ live, name, connection }: LiveStatusProps): Status | undefined {
  if (isFinished(live.state) && !live.trial) {
    const message = live.state === 'marked' ? 'The report is ready.' : 'The paper is in, awaiting marking.';
    return { tone: 'success', icon: 'checkCircle', title: `${name} has finished`, message };
  }
  if (connection !== 'live') return { ...silenceLooks.phone, ...connectionWords[connection] };
  if (isFinished(live.state) && live.trial) return trialPaperStatus(live, live.trial, name);
  if (live.state === 'abandoned' && isLost(live)) {
    const message = `The paper hasn’t been handed in. It reopens if the device has more answers, or ${name} carries on.`;
    return { ...silenceLooks.device, title: lostText(live, name), message };
  }
  if (live.state === 'abandoned') {
    const message = `No work arrived for an hour. The answers are kept, and it reopens if ${name} carries on.`;
    return { ...silenceLooks.stalled, title: 'This paper was abandoned', message };
  }
  const stalled = stalledMinutes(live);
  if (stalled !== null) return { ...silenceLooks.stalled, title: stallText(name, stalled) };
}

export function LiveStatus(props: LiveStatusProps): ReactNode {
  const status = statusOf(props);
  return status && <Callout {...status} className="mx-4 mb-2" />;
}
