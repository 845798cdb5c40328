import { counted } from '@tracker/core/rules/counted';
import { clockText } from '@tracker/core/rules/time';
import type { ComponentProps, ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { serverNow } from '@/services/serverClock';
import { timeOfDay } from '@/services/timeOfDay';

import { idleSecondsNow, isLost, quietOf, silenceLooks, type Figures } from './silence';

interface PresenceBadgeProps {
  live: Figures;
  frozen: boolean;
  /** For figures that do not tick, where a count of seconds would stand still. */
  inMinutes?: boolean;
}

function idleText(seconds: number, inMinutes: boolean): string {
  if (!inMinutes) return `Idle for ${clockText(seconds)}`;
  return seconds < 60 ? 'Idle' : `Idle for ${counted(Math.floor(seconds / 60), 'minute')}`;
}

function presenceOf({ live, frozen, inMinutes = false }: PresenceBadgeProps): ComponentProps<typeof Badge> {
  if (live.state === 'abandoned') return { label: 'Not submitted', icon: 'pause' };
  if (live.state !== 'in_progress') return { label: 'Submitted', icon: 'check' };
  // With either end out of reach nothing is known of the child, so the badge says neither working nor idle.
  if (frozen) return { label: `As of ${timeOfDay(Date.parse(live.serverNow), serverNow())}`, ...silenceLooks.phone };
  if (isLost(live)) return { label: 'Device out of contact', ...silenceLooks.device };
  const idle = idleSecondsNow(live);
  if (idle === null) return { label: 'Working', icon: 'writing' };
  return { label: idleText(idle, inMinutes), ...silenceLooks[quietOf(live) ?? 'idle'] };
}

export function PresenceBadge(props: PresenceBadgeProps): ReactNode {
  return <Badge tone="glass" testID="presence" {...presenceOf(props)} />;
}
