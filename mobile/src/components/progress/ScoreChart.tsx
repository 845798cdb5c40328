import { runningAverage } from '@tracker/core/rules/progress';
import type { ReactNode } from 'react';

import { LineChart } from '@/components/ui/Charts';
import { usePalette } from '@/hooks/palette';

import { ChartCard, LegendKey, type Axes, type Charted } from './ChartCard';

/** Past this many the points would touch, so the line fades behind its own running average. */
const MOST_POINTS = 24;
const AVERAGED = 10;
const INSET = 8;

function describe(percents: number[]): string {
  if (percents.length <= AVERAGED) return `Scores, oldest first: ${percents.join('%, ')}%`;
  return (
    `${percents.length} scores, from ${percents[0]}% at first to ${percents.at(-1)}% most recently. ` +
    `Lowest ${Math.min(...percents)}%, highest ${Math.max(...percents)}%`
  );
}

const toPoints = (values: number[]): { value: number }[] => values.map((value) => ({ value }));

export function ScoreChart({ attempts, withYear }: Charted): ReactNode {
  const palette = usePalette();
  const marked = attempts.filter(({ percent }) => percent !== null);
  const percents = marked.map(({ percent }) => percent ?? 0);
  const crowded = percents.length > MOST_POINTS;

  const draw = (axes: Axes): ReactNode => (
    <LineChart
      {...axes}
      maxValue={100}
      noOfSections={4}
      yAxisLabelTexts={['0%', '25%', '50%', '75%', '100%']}
      initialSpacing={percents.length === 1 ? axes.width / 2 : INSET}
      spacing={(axes.width - 2 * INSET) / Math.max(1, percents.length - 1)}
      data={toPoints(percents)}
      color1={crowded ? palette.control : palette['accent-fill']}
      thickness1={crowded ? 0.75 : 2.5}
      hideDataPoints={crowded}
      dataPointsColor={palette['accent-fill']}
      dataPointsRadius={4}
      data2={crowded ? toPoints(runningAverage(percents, AVERAGED)) : undefined}
      color2={palette['accent-fill']}
      thickness2={3}
    />
  );

  return (
    <ChartCard
      title="Scores"
      caption="Percent for each marked attempt"
      description={describe(percents)}
      attempts={marked}
      withYear={withYear}
      draw={draw}
    >
      {crowded && (
        <>
          <LegendKey swatch="h-px w-4 bg-control" label="Each attempt" />
          <LegendKey swatch="h-[3px] w-4 bg-accent-fill" label={`Average of last ${AVERAGED}`} />
        </>
      )}
    </ChartCard>
  );
}
