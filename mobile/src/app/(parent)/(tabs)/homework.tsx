import type { ReactNode } from 'react';

import { WithActiveChild } from '@/components/children/WithActiveChild';
import { HomeworkView } from '@/components/homework/HomeworkView';
import { NO_HOMEWORK } from '@/components/homework/wording';
import { TabHeader } from '@/components/shell/TabHeader';
import { Screen } from '@/components/ui/Screen';
import { useHomeworkChildren } from '@/hooks/children';

export default function Homework(): ReactNode {
  const together = useHomeworkChildren().length > 1;
  return (
    <Screen>
      <TabHeader title="Homework" together={together} />
      <WithActiveChild emptyTitle={NO_HOMEWORK}>{(child) => <HomeworkView child={child} />}</WithActiveChild>
    </Screen>
  );
}
