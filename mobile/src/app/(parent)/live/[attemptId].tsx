import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LiveView } from '@/components/live/LiveView';
import { Screen } from '@/components/ui/Screen';

export default function LiveRoute(): ReactNode {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  return (
    <Screen>
      <LiveView key={attemptId} attemptId={attemptId} />
    </Screen>
  );
}
