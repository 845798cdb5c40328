import type { ReactNode } from 'react';

import { WithActiveChild } from '@/components/children/WithActiveChild';
import { TabHeader } from '@/components/shell/TabHeader';
import { Screen, ScreenScroll } from '@/components/ui/Screen';

export default function Leaderboard(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Leaderboard" />
      <WithActiveChild emptyTitle="No leaderboard yet">{() => <ScreenScroll />}</WithActiveChild>
    </Screen>
  );
}
