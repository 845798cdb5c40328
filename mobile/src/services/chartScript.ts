import type * as GiftedCharts from 'react-native-gifted-charts';

export type ChartLibrary = typeof GiftedCharts;

/** The web build gives it a script of its own. Imported by two screens, it would be loaded with the first screen. */
export const loadChartLibrary = (): Promise<ChartLibrary> => import('react-native-gifted-charts');
