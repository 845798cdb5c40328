import type { Standing } from '@tracker/core/contract/leaderboard';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { LineChart } from '@/components/ui/Charts';
import { Decoration } from '@/components/ui/Decoration';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/palette';

import { ordinal } from './wording';

const PLOT_HEIGHT = 76;
/** The line keeps to this part of the plot, in points from its foot, which leaves room for a label on either side. */
const [LOWEST, HIGHEST] = [22, 56];
const LABEL_WIDTH = 48;
/** Room for a label is its digits' width and a gap. */
const DIGIT_WIDTH = 9;

function Label({ text, strong }: { text: number; strong: boolean }): ReactNode {
  return (
    <View className="items-center" style={{ width: LABEL_WIDTH }}>
      <Text
        variant="caption"
        weight={strong ? 'extrabold' : 'regular'}
        color={strong ? 'accent' : 'secondary'}
        tabular
        allowFontScaling={false}
      >
        {text}
      </Text>
    </View>
  );
}

interface RankChartProps {
  weeks: Standing['weeks'];
  /** The whole term's, so that the weeks to come show as room on the right. */
  weekCount: number;
}

/** Rank by week, with the best at the top. */
export function RankChart({ weeks, weekCount }: RankChartProps): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const ranked = weeks.flatMap(({ rank }, week) => (rank === null ? [] : [{ rank, week }]));
  const best = Math.min(...ranked.map(({ rank }) => rank));
  const worst = Math.max(...ranked.map(({ rank }) => rank));
  const step = width / weekCount;
  const latest = weeks.length - 1;
  const labelEvery = Math.ceil((String(Math.max(worst, weekCount)).length * DIGIT_WIDTH + 2) / step);
  const isLabelled = (week: number): boolean => (latest - week) % labelEvery === 0;
  const points = ranked.map(({ rank, week }, index) => {
    // In a dip the line would run through a label above the point.
    const beside = [ranked[index - 1], ranked[index + 1]].map((point) => point?.rank ?? rank);
    const isDip = beside.every((other) => other <= rank) && beside.some((other) => other < rank);
    return {
      value: LOWEST + (HIGHEST - LOWEST) * (worst === best ? 0.5 : (worst - rank) / (worst - best)),
      dataPointRadius: week === latest ? 5 : 3.5,
      dataPointLabelShiftY: isDip ? 14 : -14,
      dataPointLabelComponent: () => isLabelled(week) && <Label text={rank} strong={week === latest} />,
    };
  });
  const spoken = ranked.map(({ rank, week }) => `week ${week + 1} ${ordinal(rank)}`).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Rank week by week: ${spoken}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Decoration>
        <View className="h-[88px] overflow-hidden border-b border-outline web:[&_svg]:overflow-visible">
          {width > 0 && (
            <LineChart
              data={points}
              width={width}
              height={PLOT_HEIGHT}
              maxValue={PLOT_HEIGHT}
              initialSpacing={((ranked[0]?.week ?? 0) + 0.5) * step}
              spacing={step}
              endSpacing={0}
              disableScroll
              hideAxesAndRules
              yAxisLabelWidth={0}
              xAxisLabelsHeight={0}
              color={palette['accent-fill']}
              thickness={2.5}
              dataPointsColor={palette['accent-fill']}
              dataPointLabelWidth={LABEL_WIDTH}
            />
          )}
        </View>
        <View className="h-5 flex-row items-end">
          {Array.from({ length: weekCount }, (_, week) => (
            <View key={week} className="w-0 grow items-center">
              {width > 0 && isLabelled(week) && <Label text={week + 1} strong={week === latest} />}
            </View>
          ))}
        </View>
      </Decoration>
    </View>
  );
}
