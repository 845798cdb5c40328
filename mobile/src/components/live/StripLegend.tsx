import type { LivePaper } from '@tracker/core/contract/live';
import { clockText } from '@tracker/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { cellLooks } from './cellLooks';
import { CellMark } from './QuestionCell';

/** Hidden from screen readers, for whom each cell says the same in words. */
export function StripLegend({ paper }: { paper: LivePaper }): ReactNode {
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
      <Key label="Slow">
        <View className="rounded-bar bg-warning-tint px-1">
          <Text variant="caption" weight="bold" color="warning" tabular>
            {clockText((2 * paper.allowedSeconds) / paper.questionCount)}+
          </Text>
        </View>
      </Key>
    </View>
  );
}

function Key({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </View>
  );
}
