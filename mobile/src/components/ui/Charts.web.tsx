import { useEffect, useState, type ReactNode } from 'react';
import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';

import { loadChartLibrary, type ChartLibrary } from '@/services/chartScript';

/** Undefined until it has arrived. If it cannot be had, the chart's room stays empty, and the next one asks again. */
function useChartLibrary(): ChartLibrary | undefined {
  const [library, setLibrary] = useState<ChartLibrary>();
  useEffect(() => void loadChartLibrary().then(setLibrary, () => undefined), []);
  return library;
}

export function LineChart(props: LineChartPropsType): ReactNode {
  const library = useChartLibrary();
  return library && <library.LineChart {...props} />;
}

export function BarChart(props: BarChartPropsType): ReactNode {
  const library = useChartLibrary();
  return library && <library.BarChart {...props} />;
}
