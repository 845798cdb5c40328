import { clockText } from '@tracker/core/rules/time';
import type { ComponentProps, ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { serverNow } from '@/services/serverClock';
import { timeOfDay } from '@/services/timeOfDay';

import { idleSecondsNow, isLost, silenceLooks, stalledMinutes, type Figures } from './silence';

function presenceOf(live: Figures, frozen: boolean): ComponentProps<typeof Badge> {
  if (live.state === 'abandoned') return { label: 'Not submitted', icon: 'pause' };
  if (live.state !== 'in_progress') return { label: 'Submitted', icon: 'check' };
  // With either end out of reach nothing is known of the child, so the badge says neither working nor idle.
  if (frozen) return { label: `As of ${timeOfDay(Date.parse(live.serverNow), serverNow())}`, ...silenceLooks.phone };
  if (isLost(live)) return { label: 'Device out of contact', ...silenceLooks.device };
  const idle = idleSecondsNow(live);
  if (idle === null) return { label: 'Working', icon: 'writing' };
  return { label: `Idle for ${clockText(idle)}`, ...silenceLooks[stalledMinutes(live) === null ? 'idle' : 'stalled'] };
}

export function PresenceBadge({ live, frozen }: { live: Figures; frozen: boolean }): ReactNode {
  return <Badge tone="glass" testID="presence" {...presenceOf(live, frozen)} />;
}
