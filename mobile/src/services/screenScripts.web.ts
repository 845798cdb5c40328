import { ctx as routes } from 'expo-router/_ctx';

import { loadChartLibrary } from './chartScript';

/** On the web each screen is a script of its own. Fetching the rest early lets them open once the network has gone. */
export function preloadScreens(): void {
  const screens = routes.keys().map((file) => routes(file));
  void Promise.allSettled([...screens, loadChartLibrary(), import('@/components/children/LinkCodeForm')]);
}
