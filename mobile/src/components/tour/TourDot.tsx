import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { usePalette } from '@/hooks/palette';

/** Stretches as its card is swiped in. */
export function TourDot({ active }: { active: boolean }): ReactNode {
  const color = usePalette()[active ? 'accent-fill' : 'control'];
  const motion = useAnimatedStyle(() => ({ width: withTiming(active ? 24 : 8), backgroundColor: withTiming(color) }));
  return <Animated.View style={[{ height: 8, borderRadius: 4 }, motion]} />;
}
