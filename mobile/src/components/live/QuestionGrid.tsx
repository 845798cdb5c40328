import type { LivePaper, LiveQuestion } from '@tracker/core/contract/live';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '@/components/ui/EasedView';

import { CELL_TEXT_SCALE, QuestionCell } from './QuestionCell';

const LEAST_CELL_WIDTH = 47;
const CELL_HEIGHT = 54;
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
  const windowed = Math.ceil(questions.length / columns) > rowsThatFit;
  const windowHeight = (rowsThatFit - 0.5) * cellHeight;
  const focusTop = Math.floor(Math.max(0, focusIndex - 1) / columns) * cellHeight;
  const offset = windowed ? Math.max(0, focusTop - (windowHeight - cellHeight) / 2) : 0;

  useEffect(() => {
    scroller.current?.scrollTo({ y: offset, animated: !still });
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
          contentContainerStyle={{ flexDirection: 'row', flexWrap: 'wrap', padding: RING_ROOM }}
        >
          {questions.map((question) => (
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
        </ScrollView>
      )}
    </View>
  );
}
