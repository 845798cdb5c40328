import type { ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COAST_SECONDS } from '@/constants/gestures';
import { useEntrance } from '@/hooks/motion';

import { Overlay } from './Overlay';
import { RoundButton } from './RoundButton';
import { SheetPanel } from './SheetPanel';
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
      <RisingSheet {...props} />
    </Overlay>
  );
}

function RisingSheet({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const translateY = useEntrance().interpolate({ inputRange: [0, 1], outputRange: [320, 0] });
  const release = (distance: number, speed: number): void => {
    if (distance + speed * COAST_SECONDS > DISMISS_DRAG) onClose();
  };
  const grip = (
    <View className="px-5 pb-2 pt-2">
      <View className="mb-2 h-1 w-10 self-center rounded-full bg-control" />
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="lead" className="flex-1">
          {title}
        </Text>
        <RoundButton icon="close" label="Close" onPress={onClose} />
      </View>
    </View>
  );

  return (
    <Animated.View
      style={{ width: '100%', maxWidth: 560, flexShrink: 1, marginTop: insets.top + 24, transform: [{ translateY }] }}
    >
      <SheetPanel grip={grip} onRelease={release}>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 px-5 pt-2" style={{ paddingBottom: insets.bottom + 20 }}>
            {children}
          </View>
        </ScrollView>
      </SheetPanel>
    </Animated.View>
  );
}
