import type { ReactNode } from 'react';

import { WithActiveChild } from '@/components/children/WithActiveChild';
import { TabHeader } from '@/components/shell/TabHeader';
import { Screen, ScreenScroll } from '@/components/ui/Screen';

export default function Progress(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Progress" />
      <WithActiveChild emptyTitle="No results yet">{() => <ScreenScroll />}</WithActiveChild>
    </Screen>
  );
}
