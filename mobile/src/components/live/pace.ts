import type { Pace } from '@tracker/core/contract/live';
import type { Tone } from '@tracker/core/design/tokens';

import type { IconName } from '@/constants/icons';

export const paceLooks: Record<Pace, { label: string; icon: IconName; tone: Tone }> = {
  ahead: { label: 'Ahead', icon: 'trendUp', tone: 'success' },
  on_pace: { label: 'On pace', icon: 'check', tone: 'info' },
  behind: { label: 'Behind', icon: 'trendDown', tone: 'warning' },
};
