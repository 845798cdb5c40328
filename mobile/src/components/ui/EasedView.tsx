import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

export { useReducedMotion };

export interface EasedViewProps {
  /** The styles that ease to each new value, unless the person has asked for reduced motion. */
  eased: ('backgroundColor' | 'borderColor' | 'width')[];
  style: ViewStyle;
  children?: ReactNode;
}

export function EasedView({ eased, style, children }: EasedViewProps): ReactNode {
  const transition = { transitionProperty: eased, transitionDuration: useReducedMotion() ? 0 : 200 };
  return <Animated.View style={[style, transition]}>{children}</Animated.View>;
}
