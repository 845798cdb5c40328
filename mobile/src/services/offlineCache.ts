import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { DAY } from '@tracker/core/rules/time';
import Constants from 'expo-constants';

import { isWithdrawn, type ApiError } from './apiError';
import { queryClient } from './queryClient';

const KEY = 'tracker.offlineCache';
/** At three bytes a character at worst, this stays under the 2 MB that Android can read back. */
export const MAX_CACHE_CHARACTERS = 600_000;
const MAX_AGE = 90 * DAY;

let stopSaving: (() => void) | undefined;

const isKept = ({ meta, state }: Query): boolean =>
  meta?.offline === true && state.data !== undefined && !isWithdrawn(state.error as ApiError | null);

/** Keeps the freshest replies that fit, without the marks of a fetch that failed or was under way. */
function serialize(client: PersistedClient): string {
  let room = MAX_CACHE_CHARACTERS;
  const settled = { status: 'success', fetchStatus: 'idle', error: null, fetchFailureReason: null } as const;
  const queries = client.clientState.queries
    .map((query) => ({ ...query, state: { ...query.state, ...settled } }))
    .sort((a, b) => Number(!!a.meta?.spare) - Number(!!b.meta?.spare) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Restores this parent's cache, and saves it from then on. Anyone else's, or an older version's, is dropped. */
export async function openOfflineCache(parentId: string): Promise<void> {
  let open = true;
  const persister = createAsyncStoragePersister({
    key: KEY,
    serialize,
    throttleTime: 250,
    // Reads and throttled writes can finish after a sign-out.
    storage: {
      getItem: (key) => AsyncStorage.getItem(key).then((value) => (open ? value : null)),
      setItem: (key, value) => (open ? AsyncStorage.setItem(key, value) : undefined),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  });
  const options = { queryClient, persister, buster: `${Constants.expoConfig?.version}/${parentId}` };

  // The library's own subscription would rewrite the cache on every live poll.
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    const changed = type === 'removed' || (type === 'updated' && query.state.fetchStatus === 'idle');
    if (changed && query.meta?.offline) {
      void persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery: isKept } });
    }
  });
  stopSaving = () => {
    open = false;
    unsubscribe();
  };

  const hydrateOptions = { defaultOptions: { queries: { gcTime: Infinity } } };
  await persistQueryClientRestore({ ...options, maxAge: MAX_AGE, hydrateOptions }).catch(() => queryClient.clear());
}

export async function wipeOfflineCache(): Promise<void> {
  stopSaving?.();
  queryClient.clear();
  await AsyncStorage.removeItem(KEY);
}
