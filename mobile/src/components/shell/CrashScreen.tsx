import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

const NOT_DOWNLOADED: EmptyStateProps = {
  icon: 'offline',
  tone: 'neutral',
  title: 'Needs a connection',
  message: 'This screen hasn’t been downloaded yet.',
  action: { label: 'Retry', onPress: () => void reloadAppAsync() },
};

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const crashed: EmptyStateProps = {
    icon: 'warning',
    tone: 'warning',
    title: 'Something went wrong',
    message: 'Your child’s work is safe. This only affects the app on this phone.',
    action: { label: 'Try again', onPress: () => void retry() },
  };
  return (
    <Screen>
      <EmptyState {...(error.name === 'AsyncRequireError' ? NOT_DOWNLOADED : crashed)} />
    </Screen>
  );
}
