import type { ProgressAttempt } from '@tracker/core/contract/progress';
import { fontFamilies, typeScale } from '@tracker/core/design/tokens';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';

import { Card } from '@/components/ui/Card';
import { Decoration } from '@/components/ui/Decoration';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/palette';

const AXIS_WIDTH = 46;
const PLOT_HEIGHT = 144;

type Shared = keyof BarChartPropsType & keyof LineChartPropsType;
export type Axes = { width: number } & Pick<BarChartPropsType & LineChartPropsType, Exclude<Shared, 'data'>>;

export interface Charted {
  /** Oldest first; the first and last days label the axis. */
  attempts: readonly ProgressAttempt[];
  /** For when nothing else on the screen says which year it is. */
  withYear: boolean;
}

interface ChartCardProps extends Charted {
  title: string;
  caption: string;
  /** What a screen reader says in place of the picture. */
  description: string;
  draw: (axes: Axes) => ReactNode;
  /** `LegendKey`s. */
  children?: ReactNode;
}

export function ChartCard({ title, caption, description, draw, children, ...charted }: ChartCardProps): ReactNode {
  const palette = usePalette();
  const [cardWidth, setCardWidth] = useState(0);
  const axes: Axes = {
    width: cardWidth - AXIS_WIDTH,
    height: PLOT_HEIGHT,
    disableScroll: true,
    endSpacing: 0,
    allowFontScaling: false,
    yAxisLabelWidth: AXIS_WIDTH,
    yAxisThickness: 0,
    yAxisTextStyle: { color: palette.muted, fontFamily: fontFamilies.regular, fontSize: typeScale.caption.size },
    xAxisColor: palette.control,
    xAxisLabelsHeight: 0,
    rulesType: 'solid',
    rulesColor: palette.outline,
  };
  return (
    <Card className="gap-2">
      <View>
        <SectionHead title={title} />
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={description}
        onLayout={({ nativeEvent }) => setCardWidth(nativeEvent.layout.width)}
      >
        <Decoration>
          {/* A browser shrinks the chart's picture to its axes, which would cut a point that lies on one. */}
          <View className="h-[168px] overflow-hidden web:[&_svg]:overflow-visible">{cardWidth > 0 && draw(axes)}</View>
          <DayLabels {...charted} />
        </Decoration>
      </View>
      {children && <View className="flex-row flex-wrap gap-x-4 gap-y-1 pt-1">{children}</View>}
    </Card>
  );
}

function DayLabels({ attempts, withYear }: Charted): ReactNode {
  const days = [...new Set([attempts[0], attempts.at(-1)].map((attempt) => attempt?.submittedOn))];
  const format = withYear ? 'D MMM YYYY' : 'D MMM';
  return (
    <View
      className={`flex-row ${days.length > 1 ? 'justify-between' : 'justify-center'}`}
      style={{ marginLeft: AXIS_WIDTH }}
    >
      {days.map((day) => (
        <Text key={day} variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
          {dayjs(day).format(format)}
        </Text>
      ))}
    </View>
  );
}

/** `swatch` is the classes that draw the key. */
export function LegendKey({ swatch, label }: { swatch: string; label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={swatch} />
      <Text variant="caption" color="secondary" tabular>
        {label}
      </Text>
    </View>
  );
}
