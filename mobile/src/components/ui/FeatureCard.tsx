import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';

interface FeatureCardProps extends ViewProps {
  eyebrow: string;
  /** Sits across from the eyebrow, such as a badge. */
  trailing?: ReactNode;
}

/** The dark card. Text on it is `on-fill` or `on-fill-soft`. */
export function FeatureCard({ eyebrow, trailing, className, children, ...rest }: FeatureCardProps): ReactNode {
  return (
    <View className={clsx('gap-3 rounded-hero bg-feature p-5', className)} {...rest}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="caption" weight="bold" color="eyebrow" className="uppercase tracking-[1px]">
          {eyebrow}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}
