import type { Tone } from '@tracker/core/design/tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps extends ViewProps {
  label: string;
  /** `glass` is for a hero or a feature card. */
  tone?: Tone | 'glass';
  icon?: IconName;
  large?: boolean;
}

export function Badge({ label, tone = 'accent', icon, large, className, ...rest }: BadgeProps): ReactNode {
  const color = tone === 'glass' ? 'on-fill' : tone;
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-full',
        large ? 'px-3 py-1.5' : 'px-2.5 py-1',
        tone === 'glass' ? 'bg-glass' : `bg-${tone}-tint`,
        className,
      )}
      {...rest}
    >
      {icon && <Icon name={icon} size={large ? 16 : 14} color={color} />}
      <Text
        variant={large ? 'body' : 'caption'}
        weight={large ? 'bold' : 'semibold'}
        color={color}
        tabular
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
