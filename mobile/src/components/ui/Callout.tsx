import type { Tone } from '@tracker/core/design/tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';
import { Text } from './Text';

interface CalloutProps extends ViewProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Sits at the right, such as a compact button. */
  trailing?: ReactNode;
}

/** A tinted line of status or warning, in the flow of a screen. */
export function Callout({
  icon,
  title,
  message,
  tone = 'info',
  trailing,
  className,
  ...rest
}: CalloutProps): ReactNode {
  return (
    <View
      role="status"
      className={clsx(`flex-row items-center gap-3 rounded-row px-4 bg-${tone}-tint`, className)}
      {...rest}
    >
      <Icon name={icon} color={tone} />
      <View className="flex-1 py-3">
        <Text weight="semibold" color={tone}>
          {title}
        </Text>
        {message !== undefined && <Text color={tone}>{message}</Text>}
      </View>
      {trailing}
    </View>
  );
}
