import type { LivePaper, LiveQuestion } from '@tracker/core/contract/live';
import { clockText } from '@tracker/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { cellLooks } from './cellLooks';
import { CellMark } from './QuestionCell';

/** A question with no typical time yet is held to its share of the allowed time. */
function slowText(paper: LivePaper, questions: LiveQuestion[]): string {
  const typical = 'twice its typical time';
  const share = clockText((2 * paper.allowedSeconds) / paper.questionCount);
  const known = questions.filter(({ typicalSeconds }) => typicalSeconds !== null).length;
  if (known === 0) return `over ${share}`;
  return known === questions.length ? `over ${typical}` : `over ${typical}, or ${share} if it has none`;
}

/** Hidden from screen readers, for whom each cell says the same in words. */
export function StripLegend({ paper, questions }: { paper: LivePaper; questions: LiveQuestion[] }): ReactNode {
  const { flagged, ...plainLooks } = cellLooks;
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1.5 px-1 pt-1">
      {Object.values(plainLooks).map(({ label, ground, border, borderWidth, borderStyle }) => (
        <Key key={label} label={label}>
          <View
            className={`h-3.5 w-3.5 rounded-bar bg-${ground} border-${border}`}
            style={{ borderWidth, borderStyle }}
          />
        </Key>
      ))}
      <Key label={flagged.label}>
        <CellMark icon="flag" />
      </Key>
      <Key label="Revisited">
        <CellMark icon="revisit" />
      </Key>
      <Key label={slowText(paper, questions)}>
        <View className="rounded-bar bg-warning-tint px-1">
          <Text variant="caption" weight="bold" color="warning" tabular>
            Slow
          </Text>
        </View>
      </Key>
    </View>
  );
}

function Key({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      {children}
      <Text variant="caption" color="secondary" className="shrink">
        {label}
      </Text>
    </View>
  );
}
