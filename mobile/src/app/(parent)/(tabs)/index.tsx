import type { ReactNode } from 'react';

import { WithActiveChild } from '@/components/children/WithActiveChild';
import { LiveBanners } from '@/components/live/LiveBanners';
import { TabHeader } from '@/components/shell/TabHeader';
import { Screen, ScreenScroll } from '@/components/ui/Screen';

export default function Today(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Today" />
      <WithActiveChild emptyTitle="Nothing yet – papers your child starts appear here.">
        {() => (
          <ScreenScroll>
            <LiveBanners />
          </ScreenScroll>
        )}
      </WithActiveChild>
    </Screen>
  );
}
