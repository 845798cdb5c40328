import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';

import { usePalette } from '@/hooks/palette';
import type { PullToRefresh } from '@/hooks/refresh';

interface ScreenListProps<Item> extends Pick<FlashListProps<Item>, 'data' | 'keyExtractor' | 'getItemType'> {
  /** Above the rows, with its children 16 points apart. */
  header: ReactNode;
  refresh: PullToRefresh;
  children: (item: Item) => ReactNode;
}

/** A `ScreenScroll` for content that ends in a long list of rows. */
export function ScreenList<Item>({ header, refresh, children, ...rest }: ScreenListProps<Item>): ReactNode {
  const palette = usePalette();
  return (
    <FlashList
      ListHeaderComponent={<View className="gap-4 pb-3 pt-1">{header}</View>}
      renderItem={({ item }) => <View className="pb-2">{children(item)}</View>}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      tabIndex={0}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refresh} tintColor={palette.accent} colors={[palette.primary]} />}
      {...rest}
    />
  );
}
