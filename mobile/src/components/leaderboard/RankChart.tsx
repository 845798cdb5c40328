import type { Standing } from '@tracker/core/contract/leaderboard';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { ordinal } from './wording';

const LABEL_HEIGHT = 22;
const PLOT_HEIGHT = 32;
const DOT = 8;
const LINE = 2;
/** Room for a label is its digits' width and a gap. */
const DIGIT_WIDTH = 9;

interface Point {
  x: number;
  y: number;
}

function Segment({ from, to }: { from: Point; to: Point }): ReactNode {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return (
    <View
      className="absolute bg-accent-fill"
      style={{
        left: (from.x + to.x - length) / 2,
        top: (from.y + to.y - LINE) / 2,
        width: length,
        height: LINE,
        transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }],
      }}
    />
  );
}

function Label({ at, text, strong }: { at: Point; text: string | number; strong: boolean }): ReactNode {
  return (
    <Text
      variant="caption"
      weight={strong ? 'extrabold' : 'regular'}
      color={strong ? 'accent' : 'secondary'}
      tabular
      allowFontScaling={false}
      className="absolute w-12 text-center"
      style={{ left: at.x - 24, top: at.y }}
    >
      {text}
    </Text>
  );
}

interface RankChartProps {
  weeks: Standing['weeks'];
  /** The whole term's, so that the weeks to come show as room on the right. */
  weekCount: number;
}

/**
 * Rank by week, with the best at the top. It is made of plain views: a chart library that two tabs shared would be
 * loaded with the web app's first screen.
 */
export function RankChart({ weeks, weekCount }: RankChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const ranked = weeks.flatMap(({ rank }, week) => (rank === null ? [] : [{ rank, week }]));
  const best = Math.min(...ranked.map(({ rank }) => rank));
  const worst = Math.max(...ranked.map(({ rank }) => rank));
  const step = width / weekCount;
  const xOf = (week: number): number => (week + 0.5) * step;
  const points = ranked.map((point) => ({
    ...point,
    x: xOf(point.week),
    y: LABEL_HEIGHT + PLOT_HEIGHT * (worst === best ? 0.5 : (point.rank - best) / (worst - best)),
  }));
  const latest = weeks.length - 1;
  const labelEvery = Math.ceil((String(Math.max(worst, weekCount)).length * DIGIT_WIDTH + 2) / step);
  const isLabelled = (week: number): boolean => (latest - week) % labelEvery === 0;
  const axisTop = PLOT_HEIGHT + 2 * LABEL_HEIGHT;
  // In a dip the line would run through a label above the point.
  const labels = points.map((point, index) => {
    const isDip = [points[index - 1], points[index + 1]].every((beside) => beside && beside.y < point.y);
    return { ...point, y: isDip ? point.y + DOT / 2 : point.y - LABEL_HEIGHT };
  });
  const spoken = ranked.map(({ rank, week }) => `week ${week + 1} ${ordinal(rank)}`).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Rank week by week: ${spoken}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: axisTop + LABEL_HEIGHT }}
    >
      {width > 0 && (
        <>
          <View className="absolute inset-x-0 h-px bg-outline" style={{ top: axisTop }} />
          {Array.from({ length: weekCount }, (_, week) => week)
            .filter(isLabelled)
            .map((week) => (
              <Label key={week} at={{ x: xOf(week), y: axisTop + 5 }} text={week + 1} strong={week === latest} />
            ))}
          {points.slice(1).map((to, index) => (
            <Segment key={to.week} from={points[index] ?? to} to={to} />
          ))}
          {points.map(({ week, x, y }) => (
            <View
              key={week}
              className={clsx(
                'absolute rounded-full border-2 border-accent-fill',
                week === latest ? 'bg-accent-fill' : 'bg-card',
              )}
              style={{ left: x - DOT / 2, top: y - DOT / 2, width: DOT, height: DOT }}
            />
          ))}
          {labels
            .filter(({ week }) => isLabelled(week))
            .map(({ week, rank, x, y }) => (
              <Label key={week} at={{ x, y }} text={rank} strong={week === latest} />
            ))}
        </>
      )}
    </View>
  );
}
