import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { EasedViewProps } from './EasedView';

// A library that two routes share is downloaded with the first screen, and Reanimated would add half again to it.

export const useReducedMotion = (): boolean => matchMedia('(prefers-reduced-motion: reduce)').matches;

export function EasedView({ eased, style, children }: EasedViewProps): ReactNode {
  const transition = { transitionProperty: eased.join(), transitionDuration: useReducedMotion() ? '0s' : '200ms' };
  return <View style={[style, transition as ViewStyle]}>{children}</View>;
}
