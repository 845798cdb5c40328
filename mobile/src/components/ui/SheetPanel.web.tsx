import { SECOND } from '@tracker/core/rules/time';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Animated, PanResponder, View, type ViewStyle } from 'react-native';

import { DRAG_STARTS_AT } from '@/constants/gestures';

import type { SheetPanelProps } from './SheetPanel';

/** Otherwise the browser takes the drag, to reload the page or select the title. */
const ownsTouches = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

/** Every tab has a sheet, so gesture-handler and Reanimated here would be downloaded with the first screen. */
export function SheetPanel({ grip, onRelease, children }: SheetPanelProps): ReactNode {
  const [drag] = useState(() => new Animated.Value(0));
  const [released, setReleased] = useState<{ distance: number; speed: number }>();
  const tell = useEffectEvent(onRelease);
  useEffect(() => {
    if (released) tell(released.distance, released.speed);
  }, [released]);

  // A responder holds the distance so far, so one made afresh by a render would lose it.
  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dy }) => dy > DRAG_STARTS_AT,
      onPanResponderMove: (_, { dy }) => drag.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_, { dy, vy }) => {
        drag.setValue(0);
        setReleased({ distance: dy, speed: vy * SECOND });
      },
      onPanResponderTerminate: () => drag.setValue(0),
    }),
  );

  return (
    <Animated.View style={{ flexShrink: 1, transform: [{ translateY: drag }] }}>
      <View className="shrink rounded-t-hero bg-card">
        <View style={ownsTouches} {...panHandlers}>
          {grip}
        </View>
        {children}
      </View>
    </Animated.View>
  );
}
