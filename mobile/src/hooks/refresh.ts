import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

export interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Spins only for a pull, never for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    // Offline, a refetch waits for the network, and the spinner would wait with it.
    if (!onlineManager.isOnline()) return;
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
