import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReportView } from '@/components/report/ReportView';
import { Screen } from '@/components/ui/Screen';

export default function ReportRoute(): ReactNode {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  return (
    <Screen>
      <ReportView key={attemptId} attemptId={attemptId} />
    </Screen>
  );
}
