import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';

/** The dark card. Text on it is `on-fill` or `on-fill-soft`. */
export function FeatureCard({ eyebrow, className, children, ...rest }: ViewProps & { eyebrow: string }): ReactNode {
  return (
    <View className={clsx('gap-3 rounded-hero bg-feature p-5', className)} {...rest}>
      <Text variant="caption" weight="bold" color="eyebrow" className="uppercase tracking-[1px]">
        {eyebrow}
      </Text>
      {children}
    </View>
  );
}
