import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';

import { useReducedMotion } from '@/components/ui/EasedView';

import type { TourPagerProps } from './TourPager';

// `pagingEnabled` would let a flick run on past the next card.
const snapping = { flex: 1, scrollSnapType: 'x mandatory' } as ViewStyle;
const snapPoint = { scrollSnapAlign: 'start', scrollSnapStop: 'always' };

/** The browser's own paging answers to a finger, a trackpad and the keyboard, and adds nothing to the download. */
export function TourPager({ ref, size, pages, onShow }: TourPagerProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  useImperativeHandle(ref, () => ({
    turnTo: (index) => scroller.current?.scrollTo({ x: index * size.width, animated }),
  }));
  const follow = (offset: number): void =>
    onShow(Math.min(pages.length - 1, Math.max(0, Math.round(offset / size.width))));

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      style={snapping}
      onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.x)}
    >
      {pages.map((page, index) => (
        <View key={index} style={{ ...size, ...snapPoint }}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}
