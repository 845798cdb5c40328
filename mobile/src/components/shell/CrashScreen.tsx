import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { queryClient } from '@/services/queryClient';

let recoveredOnce = false;

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  if (error.name !== 'AsyncRequireError') return <CacheRecovery retry={retry} />;
  return (
    <Screen>
      <EmptyState
        icon="offline"
        tone="neutral"
        title="Needs a connection"
        message="This screen hasn’t been downloaded yet."
        action={{ label: 'Retry', onPress: () => void reloadAppAsync() }}
      />
    </Screen>
  );
}

/** The likeliest cause of a crash is a cached reply of the wrong shape, so the first one drops the cache quietly. */
function CacheRecovery({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactNode {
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
