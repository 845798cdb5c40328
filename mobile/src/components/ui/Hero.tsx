import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/hooks/palette';

/** The violet gradient card. Text on it is `on-fill` or `on-fill-soft`; its facts are `glass` badges. */
export function Hero({ className, children, ...rest }: ViewProps): ReactNode {
  const palette = usePalette();
  return (
    <View className={clsx('overflow-hidden rounded-hero bg-hero-to p-5', className)} {...rest}>
      <LinearGradient
        colors={[palette['hero-from'], palette['hero-to']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
