import { clsx } from 'clsx';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/palette';
import type { PullToRefresh } from '@/hooks/refresh';

interface ScreenProps {
  children: ReactNode;
  /** White instead of the grey page, for forms and reading. */
  white?: boolean;
}

/** True under the tab bar, which already keeps content clear of the home bar. */
export const InsideTabs = createContext(false);

/** The frame of every screen: a header, then a `ScreenScroll` or a list, then perhaps a `ScreenFooter`. */
export function Screen({ children, white }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = use(InsideTabs) ? 0 : insets.bottom;
  return (
    <View className={clsx('flex-1', white ? 'bg-card' : 'bg-page')} style={{ paddingTop: insets.top, paddingBottom }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center' }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Scrolling content with the gutter, and its children 16 points apart. */
export function ScreenScroll({ refresh, ...rest }: ScrollViewProps & { refresh?: PullToRefresh }): ReactNode {
  const palette = usePalette();
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow gap-4 px-4 pb-6 pt-1"
      keyboardShouldPersistTaps="handled"
      // So that a keyboard can scroll a screen that holds no control.
      tabIndex={0}
      refreshControl={refresh && <RefreshControl {...refresh} tintColor={palette.accent} colors={[palette.primary]} />}
      {...rest}
    />
  );
}

/** Actions pinned under the scrolling content. */
export function ScreenFooter({ children, className }: { children: ReactNode; className?: string }): ReactNode {
  return <View className={clsx('gap-3 border-t border-outline px-4 py-3', className)}>{children}</View>;
}
