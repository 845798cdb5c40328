import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface OptionRowProps {
  label: string;
  detail?: string;
  selected: boolean;
  onPress: () => void;
  leading?: ReactNode;
  /** Sits beside the label, such as a badge. */
  tag?: ReactNode;
}

/** One choice of several, in a sheet. */
export function OptionRow({ label, detail, selected, onPress, leading, tag }: OptionRowProps): ReactNode {
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={clsx(
        'flex-row items-center gap-3 rounded-row border px-4 py-3.5',
        selected ? 'border-accent bg-accent-tint' : 'border-outline bg-card',
      )}
    >
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {tag}
        </View>
        {detail !== undefined && <Text color="secondary">{detail}</Text>}
      </View>
      <View
        className={clsx(
          'h-6 w-6 items-center justify-center rounded-full border',
          selected ? 'border-primary bg-primary' : 'border-control',
        )}
      >
        {selected && <Icon name="check" size={16} color="on-fill" />}
      </View>
    </Tappable>
  );
}
