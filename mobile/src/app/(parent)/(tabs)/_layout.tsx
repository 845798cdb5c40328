import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { ChildPicker } from '@/components/children/ChildPicker';
import { TabBar } from '@/components/shell/TabBar';
import { InsideTabs } from '@/components/ui/Screen';
import { useHomeworkReadAhead } from '@/hooks/homework';
import { usePalette } from '@/hooks/palette';
import { useReadAhead } from '@/hooks/readAhead';

export default function TabsLayout(): ReactNode {
  const palette = usePalette();
  useHomeworkReadAhead();
  useReadAhead();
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
