import type { Live } from '@tracker/core/contract/live';
import { isFinished } from '@tracker/core/rules/activity';
import type { ComponentProps, ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import type { Connection } from '@/hooks/live';

import { connectionWords, isLost, lostText, silenceLooks, stalledMinutes } from './silence';
import { stallText } from './wording';

interface LiveStatusProps {
  live: Live;
  name: string;
  connection: Connection;
}

/** A lost device is told here only once the paper is abandoned; until then the hero leads with it. */
function statusOf({ live, name, connection }: LiveStatusProps): ComponentProps<typeof Callout> | undefined {
  if (isFinished(live.state)) {
    const message = live.state === 'marked' ? 'The report is ready.' : 'The paper is in, awaiting marking.';
    return { tone: 'success', icon: 'checkCircle', title: `${name} has finished`, message };
  }
  if (connection !== 'live') return { ...silenceLooks.phone, ...connectionWords[connection] };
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
