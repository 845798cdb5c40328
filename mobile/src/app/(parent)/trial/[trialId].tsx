import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TrialPage } from '@/components/trialResults/TrialPage';
import { Screen } from '@/components/ui/Screen';

export default function TrialRoute(): ReactNode {
  const params = useLocalSearchParams<{ trialId: string; child?: string; class?: string }>();
  const { trialId, child = '' } = params;
  return (
    <Screen>
      <TrialPage key={`${child} ${trialId}`} childId={child} trialId={trialId} classId={params.class} />
    </Screen>
  );
}
