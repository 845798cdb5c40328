import type { ColorName } from '@tracker/core/design/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; anything outside is clamped. */
  value: number;
  color?: ColorName;
  track?: ColorName;
}

export function ProgressBar({
  label,
  value,
  color = 'accent-fill',
  track = 'neutral-tint',
}: ProgressBarProps): ReactNode {
  const percent = Math.min(1, Math.max(0, value || 0)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={`h-2 overflow-hidden rounded-full bg-${track}`}
    >
      <View className={`h-full rounded-full bg-${color}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
