import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactNode } from 'react';

import { ChildPicker } from '@/components/children/ChildPicker';
import { TabBar } from '@/components/shell/TabBar';
import { InsideTabs } from '@/components/ui/Screen';
import { useHomeworkReadAhead } from '@/hooks/homework';
import { usePalette } from '@/hooks/palette';
import { useSittingsPoll } from '@/hooks/sittings';

/** Late enough to leave the first screen the whole connection. */
const DOWNLOAD_AFTER_MS = 1500;

/** A browser downloads each screen on first use, which is too late for those that must open with no network. */
function downloadOfflineScreens(): void {
  void Promise.allSettled([
    import('./homework'),
    import('./progress'),
    import('../live/[attemptId]'),
    import('../report/[attemptId]'),
  ]);
}

export default function TabsLayout(): ReactNode {
  const palette = usePalette();
  useSittingsPoll();
  useHomeworkReadAhead();
  useEffect(() => {
    const timer = setTimeout(downloadOfflineScreens, DOWNLOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <InsideTabs value>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: palette.page } }}
      >
        <Tabs.Screen name="index" />
      </Tabs>
      <ChildPicker />
    </InsideTabs>
  );
}
