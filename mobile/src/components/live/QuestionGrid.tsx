import type { LivePaper, LiveQuestion } from '@tracker/core/contract/live';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '@/components/ui/EasedView';
import { Text } from '@/components/ui/Text';

import { CELL_TEXT_SCALE, QuestionCell } from './QuestionCell';

const LEAST_CELL_WIDTH = 47;
const CELL_HEIGHT = 54;
const HEAD_HEIGHT = 28;
/** Keeps the ring of a selected cell at the edge from being clipped. */
const RING_ROOM = 1;
/** The header, the hero, this card's own head and the pinned button. */
const HEIGHT_AROUND_GRID = 470;

interface QuestionGridProps {
  questions: LiveQuestion[];
  paper: LivePaper;
  selectedIndex: number | null;
  /** The question to keep in view. */
  focusIndex: number;
  onPress: (index: number) => void;
}

/** A paper too long for the screen scrolls inside a window, which ends on half a row to show that there is more. */
export function QuestionGrid({ questions, paper, selectedIndex, focusIndex, onPress }: QuestionGridProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const still = useReducedMotion();
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [width, setWidth] = useState(0);

  const scale = Math.min(Math.max(screen.fontScale, 1), CELL_TEXT_SCALE);
  const columns = Math.max(1, Math.floor(width / (LEAST_CELL_WIDTH * scale)));
  const cellHeight = Math.round(CELL_HEIGHT * scale);
  const rowsThatFit = Math.max(
    3,
    Math.floor((screen.height - insets.top - insets.bottom - HEIGHT_AROUND_GRID) / cellHeight),
  );
  const headHeight = paper.sections.length > 0 ? Math.round(HEAD_HEIGHT * scale) : 0;
  const sections = headHeight > 0 ? paper.sections : [{ title: null, from: 1, to: questions.length }];
  /** The height of the grid down to the end of this question's row. */
  const depthOf = (index: number): number =>
    sections
      .filter(({ from }) => from <= index)
      .reduce(
        (depth, { from, to }) =>
          depth + headHeight + Math.ceil((Math.min(to, index) - from + 1) / columns) * cellHeight,
        0,
      );
  const windowed = depthOf(questions.length) > rowsThatFit * cellHeight;
  const windowHeight = (rowsThatFit - 0.5) * cellHeight;
  const offset = windowed ? Math.max(0, depthOf(focusIndex) - (windowHeight + cellHeight) / 2) : 0;

  // Only a move to another question is animated: a glide that is under way as the grid is laid out overshoots.
  const focused = useRef(focusIndex);
  useEffect(() => {
    scroller.current?.scrollTo({ y: offset, animated: !still && focused.current !== focusIndex });
    focused.current = focusIndex;
  }, [offset, focusIndex, still]);

  return (
    <View testID="question-strip" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - 2 * RING_ROOM)}>
      {width > 0 && (
        <ScrollView
          ref={scroller}
          nestedScrollEnabled
          scrollEnabled={windowed}
          style={windowed && { height: windowHeight }}
          onContentSizeChange={() => scroller.current?.scrollTo({ y: offset, animated: false })}
          contentContainerStyle={{ padding: RING_ROOM }}
        >
          {sections.map((section) => (
            <View key={section.from}>
              {headHeight > 0 && <SectionLine section={section} height={headHeight} />}
              <View className="flex-row flex-wrap">
                {questions.slice(section.from - 1, section.to).map((question) => (
                  <QuestionCell
                    key={question.index}
                    question={question}
                    paper={paper}
                    width={Math.floor((width / columns) * 2) / 2}
                    height={cellHeight}
                    selected={question.index === selectedIndex}
                    onPress={onPress}
                  />
                ))}
              </View>
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

/** Names the passage that the cells under it share. */
function SectionLine({
  section: { title, from, to },
  height,
}: {
  section: LivePaper['sections'][number];
  height: number;
}): ReactNode {
  const range = from === to ? String(from) : `${from}–${to}`;
  const type = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: CELL_TEXT_SCALE } as const;
  return (
    <View className="flex-row items-end justify-between gap-3 px-1 pb-1" style={{ height }}>
      <Text role="heading" aria-level={3} weight="semibold" color="secondary" className="shrink" {...type}>
        {title ?? `Question${from === to ? '' : 's'} ${range}`}
      </Text>
      {title !== null && (
        <Text color="muted" tabular className="shrink-0" {...type}>
          {range}
        </Text>
      )}
    </View>
  );
}
