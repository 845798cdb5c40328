import type { ReactNode } from 'react';

import { WithActiveChild } from '@/components/children/WithActiveChild';
import { TabHeader } from '@/components/shell/TabHeader';
import { Screen, ScreenScroll } from '@/components/ui/Screen';

export default function Homework(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Homework" />
      <WithActiveChild emptyTitle="No homework set.">{() => <ScreenScroll />}</WithActiveChild>
    </Screen>
  );
}
