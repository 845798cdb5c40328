import { inRuns, totalTime, type TimeSpent } from '@tracker/core/rules/progress';
import { clockText } from '@tracker/core/rules/time';
import type { ReactNode } from 'react';

import { BarChart } from '@/components/ui/Charts';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/palette';

import { ChartCard, LegendKey, type Axes, type Charted } from './ChartCard';

const MOST_BARS = 24;
const WIDEST_BAR = 28;
const AXIS_STEP = 50;
/** One paper left open for hours must not flatten the others, so bars are cut off here. */
const AXIS_LIMIT = 200;
const AXIS_LABELS = ['0%', '50%', '100%', '150%', '200%+'];

/** As percents of the allowed time, since papers allow different times. */
function sharesOf({ activeSeconds, idleSeconds, allowedSeconds }: TimeSpent): { active: number; idle: number } {
  const active = Math.min(AXIS_LIMIT, (100 * activeSeconds) / allowedSeconds);
  return { active, idle: Math.min(AXIS_LIMIT - active, (100 * idleSeconds) / allowedSeconds) };
}

export function TimeChart({ attempts, withYear }: Charted): ReactNode {
  const palette = usePalette();
  const bars = inRuns(attempts, MOST_BARS).map((run) => sharesOf(totalTime(run)));
  const tallest = Math.max(100, ...bars.map(({ active, idle }) => active + idle));
  const sections = Math.ceil(tallest / AXIS_STEP);
  const total = totalTime(attempts);
  const mean = (part: keyof TimeSpent): string => clockText(Math.round(total[part] / attempts.length));
  const overCount = attempts.filter((each) => each.activeSeconds + each.idleSeconds > each.allowedSeconds).length;
  const perBar = Math.ceil(attempts.length / MOST_BARS);

  const draw = (axes: Axes): ReactNode => {
    const slot = axes.width / bars.length;
    const barWidth = Math.min(WIDEST_BAR, slot * 0.7);
    // The chart applies `initialSpacing` twice on the web, so an empty bar makes the margin.
    const margin = { spacing: 0, stacks: [{ value: 0, barWidth: (slot - barWidth) / 2 }] };
    const stacks = bars.map(({ active, idle }) => ({
      stacks: [
        { value: active, color: palette['accent-fill'] },
        { value: idle, color: palette['warning-fill'] },
      ],
    }));
    return (
      <BarChart
        {...axes}
        maxValue={sections * AXIS_STEP}
        noOfSections={sections}
        yAxisLabelTexts={AXIS_LABELS}
        barWidth={barWidth}
        spacing={slot - barWidth}
        initialSpacing={0}
        disablePress
        stackData={[margin, ...stacks]}
        stackBorderTopLeftRadius={3}
        stackBorderTopRightRadius={3}
        showReferenceLine1
        referenceLine1Position={100}
        referenceLine1Config={{ color: palette.ink, thickness: 1.5, type: 'dashed', dashWidth: 5, dashGap: 4 }}
      />
    );
  };

  return (
    <ChartCard
      title="Time"
      caption={`Allowed time used${perBar > 1 ? `, up to ${perBar} attempts a bar` : ' in each attempt'}`}
      description={`Active and idle time against allowed time. ${overCount} of ${attempts.length} ran over.`}
      attempts={attempts}
      withYear={withYear}
      draw={draw}
    >
      <LegendKey swatch="h-3 w-3 rounded-bar bg-accent-fill" label={`Active ${mean('activeSeconds')}`} />
      <LegendKey swatch="h-3 w-3 rounded-bar bg-warning-fill" label={`Idle ${mean('idleSeconds')}`} />
      <LegendKey swatch="h-0.5 w-3 bg-ink" label={`Allowed ${mean('allowedSeconds')}`} />
      <Text variant="caption" color="muted" className="w-full">
        Averages per paper. Idle time may be thinking.
      </Text>
    </ChartCard>
  );
}
