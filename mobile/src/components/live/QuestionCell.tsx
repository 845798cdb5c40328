import type { LivePaper, LiveQuestion } from '@tracker/core/contract/live';
import { radii } from '@tracker/core/design/tokens';
import { clockText } from '@tracker/core/rules/time';
import { isSlow } from '@tracker/core/rules/typical-times';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { EasedView } from '@/components/ui/EasedView';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { usePalette } from '@/hooks/palette';

import { cellLooks } from './cellLooks';
import { questionFacts } from './wording';

/** Each side of a cell, so that neighbours stand twice this apart. */
const CELL_INSET = 2.5;
export const CELL_TEXT_SCALE = 1.5;

interface QuestionCellProps {
  question: LiveQuestion;
  paper: LivePaper;
  width: number;
  height: number;
  selected: boolean;
  onPress: (index: number) => void;
}

export const QuestionCell = memo(function QuestionCell({
  question,
  paper,
  width,
  height,
  selected,
  onPress,
}: QuestionCellProps): ReactNode {
  const palette = usePalette();
  const { index, status, flagged, seconds, visits } = question;
  const look = cellLooks[status];
  const seen = status !== 'unseen';
  const slow = isSlow(paper, question);
  return (
    <Tappable
      aria-label={`Question ${index}: ${[...(seen ? [cellTime(seconds)] : []), ...questionFacts(question, paper)].join(', ')}`}
      aria-expanded={selected}
      onPress={() => onPress(index)}
      style={{ width, height, padding: CELL_INSET }}
    >
      {selected && <View className="absolute -inset-px rounded-tile border-2 border-accent" />}
      <EasedView
        eased={['backgroundColor', 'borderColor']}
        style={{
          flex: 1,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: radii.field,
          borderWidth: look.borderWidth,
          borderStyle: look.borderStyle,
          borderColor: palette[look.border],
          backgroundColor: palette[look.ground],
        }}
      >
        <Text weight={seen ? 'bold' : 'regular'} color={look.text} tabular maxFontSizeMultiplier={CELL_TEXT_SCALE}>
          {index}
        </Text>
        <View className={`rounded-bar px-0.5 ${slow ? 'bg-warning-tint' : 'bg-transparent'}`}>
          <Text
            variant="caption"
            weight={slow ? 'bold' : 'regular'}
            color={slow ? 'warning' : look.text}
            tabular
            numberOfLines={1}
            maxFontSizeMultiplier={CELL_TEXT_SCALE}
          >
            {seen ? cellTime(seconds) : '–'}
          </Text>
        </View>
      </EasedView>
      {visits > 1 && <CellMark icon="revisit" className="absolute left-0 top-0" />}
      {flagged && <CellMark icon="flag" className="absolute right-0 top-0" />}
    </Tappable>
  );
});

/** A cell has room for four characters; its detail line gives the exact time. */
const cellTime = (seconds: number): string => (seconds < 600 ? clockText(seconds) : `${Math.floor(seconds / 60)}m`);

export function CellMark({ icon, className = '' }: { icon: IconName; className?: string }): ReactNode {
  return (
    <View className={`h-4 w-4 items-center justify-center rounded-full border border-control bg-card ${className}`}>
      <Icon name={icon} size={11} />
    </View>
  );
}
