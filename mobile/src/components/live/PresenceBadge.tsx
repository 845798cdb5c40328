import type { Live } from '@tracker/core/contract/live';
import { clockText } from '@tracker/core/rules/time';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/constants/icons';
import { serverNow } from '@/services/serverClock';
import { timeOfDay } from '@/services/timeOfDay';

import { idleSecondsNow } from './wording';

function presenceOf(live: Live, frozen: boolean): { label: string; icon: IconName } {
  if (live.state === 'abandoned') return { label: 'Not submitted', icon: 'pause' };
  if (live.state !== 'in_progress') return { label: 'Submitted', icon: 'check' };
  // Without a connection nothing is known of the child, so the screen says neither working nor idle.
  if (frozen) return { label: `As of ${timeOfDay(Date.parse(live.serverNow), serverNow())}`, icon: 'history' };
  const idle = idleSecondsNow(live);
  return idle === null
    ? { label: 'Working', icon: 'writing' }
    : { label: `Idle for ${clockText(idle)}`, icon: 'hourglass' };
}

export function PresenceBadge({ live, frozen }: { live: Live; frozen: boolean }): ReactNode {
  return <Badge large tone="glass" testID="presence" {...presenceOf(live, frozen)} />;
}
