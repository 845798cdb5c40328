import type { ReactNode } from 'react';

import { WithActiveChild } from '@/components/children/WithActiveChild';
import { ChildProgress } from '@/components/progress/ChildProgress';
import { TabHeader } from '@/components/shell/TabHeader';
import { Screen } from '@/components/ui/Screen';

export default function Progress(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Progress" />
      <WithActiveChild emptyTitle="No results yet">{(child) => <ChildProgress child={child} />}</WithActiveChild>
    </Screen>
  );
}
