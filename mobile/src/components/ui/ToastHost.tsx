import { shadows } from '@tracker/core/design/tokens';
import { useEffect, useId, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntrance } from '@/hooks/motion';
import { useToastStore, type ToastMessage } from '@/hooks/toast';

import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_MS = 4000;
/** Clears the tab bar and a screen's pinned button. */
const BOTTOM_CLEARANCE = 124;
const toneIcons = { success: 'checkCircle', danger: 'error', info: 'info' } as const;

/** Draws what `showToast` was last given. */
export function ToastHost({ edge = 'bottom' }: { edge?: 'top' | 'bottom' }): ReactNode {
  const id = useId();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => (state.hosts.at(-1) === id ? state.toast : null));

  useEffect(() => {
    useToastStore.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useToastStore.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const offset = edge === 'top' ? { top: insets.top + 12 } : { bottom: insets.bottom + BOTTOM_CLEARANCE };
  return (
    <View className="absolute inset-x-4 items-center" style={{ ...offset, pointerEvents: 'none' }}>
      <Toast key={toast.text} {...toast} />
    </View>
  );
}

function Toast({ text, tone }: ToastMessage): ReactNode {
  const opacity = useEntrance();
  return (
    <Animated.View style={{ opacity, maxWidth: '100%' }}>
      <View
        role="alert"
        className="flex-row items-center gap-2 rounded-row bg-feature px-4 py-3"
        style={shadows.floating}
      >
        <Icon name={toneIcons[tone]} color={tone === 'danger' ? 'warning-fill' : 'eyebrow'} />
        <Text weight="semibold" color="on-fill" className="shrink">
          {text}
        </Text>
      </View>
    </Animated.View>
  );
}
