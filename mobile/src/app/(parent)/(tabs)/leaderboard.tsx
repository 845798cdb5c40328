import type { ReactNode } from 'react';

import { WithActiveChild } from '@/components/children/WithActiveChild';
import { ChildBoards } from '@/components/leaderboard/ChildBoards';
import { TabHeader } from '@/components/shell/TabHeader';
import { Screen } from '@/components/ui/Screen';

export default function Leaderboard(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Leaderboard" />
      <WithActiveChild emptyTitle="No leaderboard yet">{(child) => <ChildBoards child={child} />}</WithActiveChild>
    </Screen>
  );
}
