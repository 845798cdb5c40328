import type { ReactNode } from 'react';

import { WithActiveChild } from '@/components/children/WithActiveChild';
import { HomeworkView } from '@/components/homework/HomeworkView';
import { NO_HOMEWORK } from '@/components/homework/wording';
import { TabHeader } from '@/components/shell/TabHeader';
import { Screen } from '@/components/ui/Screen';

export default function Homework(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Homework" />
      <WithActiveChild emptyTitle={NO_HOMEWORK}>{(child) => <HomeworkView child={child} />}</WithActiveChild>
    </Screen>
  );
}
