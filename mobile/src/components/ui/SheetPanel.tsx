import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DRAG_STARTS_AT } from '@/constants/gestures';

export interface SheetPanelProps {
  /** The part at the top by which the panel is dragged. */
  grip: ReactNode;
  /** Given how far down it was dragged, and how fast in points a second. The panel then returns to its place. */
  onRelease: (distance: number, speed: number) => void;
  children: ReactNode;
}

/** A Modal claims each touch at its start, so React Native's own responders never hear the move. */
export function SheetPanel({ grip, onRelease, children }: SheetPanelProps): ReactNode {
  const drag = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({ flexShrink: 1, transform: [{ translateY: drag.get() }] }));
  const pan = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_STARTS_AT)
    .onUpdate(({ translationY }) => {
      'worklet';
      drag.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }, released) => {
      'worklet';
      drag.set(withTiming(0));
      if (released) scheduleOnRN(onRelease, translationY, velocityY);
    });

  return (
    // On Android a modal is outside the app's own root, where gestures would go unheard.
    <GestureHandlerRootView style={{ flexShrink: 1 }}>
      <Animated.View style={dragged}>
        <View className="shrink rounded-t-hero bg-card">
          <GestureDetector gesture={pan}>
            <View collapsable={false}>{grip}</View>
          </GestureDetector>
          {children}
        </View>
      </Animated.View>
    </GestureHandlerRootView>
  );
}
