import type { ReactNode } from 'react';
import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';

import { useScript } from '@/hooks/script';
import { loadChartLibrary } from '@/services/chartScript';

// If the library cannot be had, a chart's room stays empty.

export function LineChart(props: LineChartPropsType): ReactNode {
  const library = useScript(loadChartLibrary);
  return library && <library.LineChart {...props} />;
}

export function BarChart(props: BarChartPropsType): ReactNode {
  const library = useScript(loadChartLibrary);
  return library && <library.BarChart {...props} />;
}
