import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { COAST_SECONDS, DRAG_STARTS_AT } from '@/constants/gestures';

export interface TourPagerHandle {
  turnTo: (index: number) => void;
}

export interface TourPagerProps {
  ref: Ref<TourPagerHandle>;
  /** Of one page. */
  size: { width: number; height: number };
  pages: ReactNode[];
  onShow: (index: number) => void;
}

const SETTLE = { duration: 240, easing: Easing.out(Easing.cubic) };

export function TourPager({ ref, size, pages, onShow }: TourPagerProps): ReactNode {
  const { width } = size;
  const last = pages.length - 1;
  // Both count pages, so that a change of width moves nothing.
  const position = useSharedValue(0);
  const grabbedAt = useSharedValue(0);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));

  const turnTo = (index: number): void => {
    'worklet';
    position.set(withTiming(index, SETTLE));
    scheduleOnRN(onShow, index);
  };
  useImperativeHandle(ref, () => ({ turnTo }));

  const swipe = Gesture.Pan()
    .withTestId('tour-swipe')
    .activeOffsetX([-DRAG_STARTS_AT, DRAG_STARTS_AT])
    .onStart(() => {
      'worklet';
      grabbedAt.set(position.get());
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      position.set(clamp(grabbedAt.get() - translationX / width, 0, last));
    })
    .onEnd(({ translationX, velocityX }) => {
      'worklet';
      const turned = clamp(Math.round(-(translationX + velocityX * COAST_SECONDS) / width), -1, 1);
      turnTo(clamp(Math.round(grabbedAt.get()) + turned, 0, last));
    });

  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden' }}>
      <GestureDetector gesture={swipe}>
        <Animated.View style={[{ flexDirection: 'row', width: width * pages.length }, slid]}>
          {pages.map((page, index) => (
            <View key={index} style={size}>
              {page}
            </View>
          ))}
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
