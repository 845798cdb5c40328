import { useState, type ReactNode } from 'react';
import { Animated, PanResponder, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntrance } from '@/hooks/motion';

import { Overlay } from './Overlay';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  visible: boolean;
  onClose: () => void;
  children: ReactNode;
}

const DISMISS_DRAG = 80;

export function Sheet(props: SheetProps): ReactNode {
  return (
    <Overlay label={props.title} visible={props.visible} onClose={props.onClose} className="justify-end">
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const entrance = useEntrance();
  const [drag] = useState(() => new Animated.Value(0));
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponder: (_, { dy }) => dy > 4,
    onPanResponderMove: (_, { dy }) => drag.setValue(Math.max(0, dy)),
    onPanResponderRelease: (_, { dy }) => (dy > DISMISS_DRAG ? onClose() : drag.setValue(0)),
    onPanResponderTerminate: () => drag.setValue(0),
  });
  const translateY = Animated.add(drag, entrance.interpolate({ inputRange: [0, 1], outputRange: [320, 0] }));

  return (
    <Animated.View
      style={{ width: '100%', maxWidth: 560, flexShrink: 1, marginTop: insets.top + 24, transform: [{ translateY }] }}
    >
      <View className="shrink rounded-t-hero bg-card">
        <View className="px-5 pb-2 pt-2" {...panHandlers}>
          <View className="mb-2 h-1 w-10 self-center rounded-full bg-control" />
          <View className="flex-row items-center gap-3">
            <Text role="heading" variant="lead" className="flex-1">
              {title}
            </Text>
            <RoundButton icon="close" label="Close" onPress={onClose} />
          </View>
        </View>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 px-5 pt-2" style={{ paddingBottom: insets.bottom + 20 }}>
            {children}
          </View>
        </ScrollView>
      </View>
    </Animated.View>
  );
}
