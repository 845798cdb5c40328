import type { ReactNode } from 'react';

import { WithActiveChild } from '@/components/children/WithActiveChild';
import { TabHeader } from '@/components/shell/TabHeader';
import { NOTHING_YET, TodayView } from '@/components/today/TodayView';
import { Screen } from '@/components/ui/Screen';

export default function Today(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Today" />
      <WithActiveChild emptyTitle={NOTHING_YET}>{(child) => <TodayView child={child} />}</WithActiveChild>
    </Screen>
  );
}
