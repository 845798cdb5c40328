import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, RefreshControl, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/palette';
import type { PullToRefresh } from '@/hooks/refresh';

import { PlaceRow } from './PlaceRow';
import { rankMark, type Place } from './wording';

interface BoardListProps {
  places: Place[];
  header: ReactElement;
  refresh: PullToRefresh;
  /** Opens the child's own row. */
  onExplain?: () => void;
}

const MOSTLY_IN_VIEW = { itemVisiblePercentThreshold: 90, minimumViewTime: 0 };
/** A change of ranks must not drag the view along with whichever row was at the top. */
const HOLD_SCROLL_POSITION = { disabled: true };

function PrivacyNote(): ReactNode {
  return (
    <View className="flex-row gap-2 px-2 pb-6 pt-2">
      <Icon name="shield" size={16} color="muted" />
      <Text variant="caption" color="muted" className="flex-1">
        Everyone appears under a nickname. Other families see only your child’s nickname, rank and score.
      </Text>
    </View>
  );
}

/** Ends a header: the rows' title, and what their scores are. */
export function RowsHead({ title, places: [first] }: { title: string; places: readonly Place[] }): ReactNode {
  if (!first) return null;
  return (
    <SectionHead
      title={title}
      trailing={
        <Text variant="caption" weight="semibold" color="secondary" className="pr-3.5">
          {first.unit === 'percent' ? 'Combined' : 'Marks'}
        </Text>
      }
    />
  );
}

/** The rows. While the child's own is out of view it is pinned to the edge that it lies beyond. */
export function BoardList({ places, header, refresh, onExplain }: BoardListProps): ReactNode {
  const palette = usePalette();
  const list = useRef<FlashListRef<Place>>(null);
  const [inView, setInView] = useState<number[]>([]);
  const ownIndex = places.findIndex(({ isOwnChild }) => isOwnChild);
  const own = places[ownIndex];
  const isAbove = ownIndex < (inView[0] ?? 0);
  const rankWidth = 12 + 10 * places.reduce((longest, place) => Math.max(longest, rankMark(place).length), 2);

  const jump = async (): Promise<void> => {
    const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
    await list.current?.scrollToIndex({ index: ownIndex, viewPosition: 0.5, animated });
  };
  const explain =
    onExplain && ({ label: 'See how this score is made', icon: 'chevronRight', onPress: onExplain } as const);

  return (
    <View className="flex-1">
      <FlashList
        ref={list}
        data={places}
        keyExtractor={({ nickname }) => nickname}
        getItemType={({ isOwnChild }) => (isOwnChild ? 'own' : 'classmate')}
        renderItem={({ item }) => (
          <View className="pb-2">
            <PlaceRow place={item} rankWidth={rankWidth} action={item.isOwnChild ? explain : undefined} />
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={places.length > 0 ? PrivacyNote : null}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        maintainVisibleContentPosition={HOLD_SCROLL_POSITION}
        viewabilityConfig={MOSTLY_IN_VIEW}
        onViewableItemsChanged={({ viewableItems }) => setInView(viewableItems.flatMap(({ index }) => index ?? []))}
        refreshControl={<RefreshControl {...refresh} tintColor={palette.accent} colors={[palette.primary]} />}
      />
      {own && !inView.includes(ownIndex) && (
        <View
          className={clsx(
            'absolute inset-x-0 border-outline bg-page px-4 py-2',
            isAbove ? 'top-0 border-b' : 'bottom-0 border-t',
          )}
        >
          <PlaceRow
            compact
            place={own}
            rankWidth={rankWidth}
            action={{ label: 'Jump to this row', icon: isAbove ? 'arrowUp' : 'arrowDown', onPress: () => void jump() }}
          />
        </View>
      )}
    </View>
  );
}
