import { counted } from '@tracker/core/rules/counted';
import { DAY, HOUR, MINUTE, SECOND } from '@tracker/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** Seconds show only on the last day. */
function partsOf(left: number): [count: number, unit: string][] {
  const whole = Math.ceil(left / SECOND) * SECOND;
  const parts: [number, string][] = [
    [Math.floor(whole / DAY), 'day'],
    [Math.floor((whole % DAY) / HOUR), 'hour'],
    [Math.floor((whole % HOUR) / MINUTE), 'minute'],
    [(whole % MINUTE) / SECOND, 'second'],
  ];
  return whole >= DAY ? parts.slice(0, 3) : parts.slice(1);
}

/** `left` is in milliseconds. */
export function Countdown({ left }: { left: number }): ReactNode {
  const parts = partsOf(left);
  const spoken = parts.filter(([, unit]) => unit !== 'second').map(([count, unit]) => counted(count, unit));
  return (
    <View accessible role="timer" aria-label={`${spoken.join(', ')} to go`} className="flex-row gap-2">
      {parts.map(([count, unit]) => (
        <View key={unit} className="flex-1 items-center rounded-tile bg-glass py-2">
          <Text variant="heading" color="on-fill" tabular maxFontSizeMultiplier={1.3}>
            {count}
          </Text>
          <Text variant="caption" color="on-fill-soft" maxFontSizeMultiplier={1.3}>
            {count === 1 ? unit : `${unit}s`}
          </Text>
        </View>
      ))}
    </View>
  );
}
