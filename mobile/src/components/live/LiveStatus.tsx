import type { Live } from '@tracker/core/contract/live';
import { isFinished, STALLED_AFTER } from '@tracker/core/rules/activity';
import { MINUTE, SECOND } from '@tracker/core/rules/time';
import type { ComponentProps, ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import type { Connection } from '@/hooks/live';

import { secondsSinceWork } from './wording';

interface LiveStatusProps {
  live: Live;
  name: string;
  connection: Connection;
}

/** This phone's trouble is blue, with a network icon; the child's silence is amber, and has the child's name. */
function statusOf({ live, name, connection }: LiveStatusProps): ComponentProps<typeof Callout> | undefined {
  if (isFinished(live.state)) {
    const message = live.state === 'marked' ? 'The report is ready.' : 'The paper is in, awaiting marking.';
    return { tone: 'success', icon: 'checkCircle', title: `${name} has finished`, message };
  }
  if (connection === 'offline') {
    return { icon: 'offline', title: 'Needs a connection', message: 'This phone is offline. The test isn’t affected.' };
  }
  if (connection === 'reconnecting') {
    return { icon: 'refresh', title: 'Reconnecting…', message: 'This phone can’t reach the server just now.' };
  }
  if (live.state === 'abandoned') {
    const message = `Nothing happened for an hour. The answers are kept, and it reopens if ${name} carries on.`;
    return { tone: 'warning', icon: 'pause', title: 'This paper was abandoned', message };
  }
  const silence = secondsSinceWork(live) * SECOND;
  if (silence >= STALLED_AFTER) {
    return {
      tone: 'warning',
      icon: 'pause',
      title: `No activity from ${name} for ${Math.floor(silence / MINUTE)} minutes`,
    };
  }
}

export function LiveStatus(props: LiveStatusProps): ReactNode {
  const status = statusOf(props);
  return status && <Callout {...status} className="mx-4 mb-2" />;
}
