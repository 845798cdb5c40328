import type { Pace } from '@tracker/core/contract/live';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/constants/icons';

import type { Figures } from './silence';
import { hasPace } from './wording';

const looks: Record<Pace, { label: string; icon: IconName }> = {
  ahead: { label: 'Ahead', icon: 'trendUp' },
  on_pace: { label: 'On pace', icon: 'check' },
  behind: { label: 'Behind', icon: 'trendDown' },
};

/** A reading of this second that changes often, so it has no colour of its own. */
export function PaceBadge({ live }: { live: Figures }): ReactNode {
  return hasPace(live) && <Badge testID="pace" tone="glass" {...looks[live.pace]} />;
}
