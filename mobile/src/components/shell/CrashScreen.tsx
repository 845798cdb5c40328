import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { queryClient } from '@/services/queryClient';

let recoveredOnce = false;

/** The likeliest cause of a crash is a cached reply of the wrong shape, so the first one drops the cache quietly. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const [quiet] = useState(!recoveredOnce);
  const startAgain = (): void => {
    queryClient.clear();
    void retry();
  };
  useEffect(() => {
    if (recoveredOnce) return;
    recoveredOnce = true;
    startAgain();
  });
  if (quiet) return null;
  return (
    <Screen>
      <EmptyState
        icon="warning"
        tone="warning"
        title="Something went wrong"
        message="Your child’s work is safe. This only affects the app on this phone."
        action={{ label: 'Try again', onPress: startAgain }}
      />
    </Screen>
  );
}
