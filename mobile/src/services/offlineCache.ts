import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type Query, type QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { DAY, MINUTE, SECOND } from '@tracker/core/rules/time';

import { isWithdrawn, type ApiError } from './apiError';
import { makeFit, type StoredQuery } from './offlineCacheShapes';
import { queryClient } from './queryClient';
import { sealPapersOnTime } from './sealedPapers';

const KEY = 'tracker.offlineCache';
/** At three bytes a character at worst, this stays under the 2 MB that Android can read back. */
export const MAX_CACHE_CHARACTERS = 600_000;
const MAX_AGE = 90 * DAY;
/** Or a term's reports would leave no room for the latest one's questions. */
const SPARE_AFTER = 7 * DAY;
/** Bounds what fetching questions ahead can cost in mobile data, for one report or one child. */
export const DOWNLOADED_CHARACTERS = 4_000_000;
/** What is not stored stays in memory for a while, with room for the open report's questions beside one such fetch. */
const UNSTORED_FOR = 5 * MINUTE;
export const MAX_UNSTORED_CHARACTERS = 2 * DOWNLOADED_CHARACTERS;
/** Questions arrive in runs, and each save rewrites the whole cache. */
const SPARE_SAVED_AFTER = SECOND;

let stopSaving: (() => void) | undefined;

const isKept = ({ meta, state }: Query): boolean =>
  meta?.offline === true && state.data !== undefined && !isWithdrawn(state.error as ApiError | null);

type Entry = Pick<StoredQuery, 'queryKey' | 'queryHash' | 'state' | 'meta'>;

const isSpare = ({ meta, state }: Entry): boolean =>
  meta?.spare === true || Date.now() - state.dataUpdatedAt > SPARE_AFTER;

const sizeOf = ({ queryKey, queryHash, state, meta }: Entry): number =>
  JSON.stringify({ queryKey, queryHash, state, meta, dehydratedAt: Date.now() }).length;

/** The characters that this cached reply takes when it is stored. */
export function storedSize(queryKey: QueryKey): number {
  const query = queryClient.getQueryCache().get(hashKey(queryKey));
  return query ? sizeOf(query) : 0;
}

/** The characters that are left for spare replies. */
export const spareRoom = (): number =>
  queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => isKept(query) && !isSpare(query) })
    .reduce((room, query) => room - sizeOf(query), MAX_CACHE_CHARACTERS);

const worthiestFirst = (a: Entry, b: Entry): number =>
  Number(isSpare(a)) - Number(isSpare(b)) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** These replies never expire by themselves, so each save drops the excess, apart from what a screen is using. */
function freeMemory(stored: StoredQuery[]): void {
  const cache = queryClient.getQueryCache();
  const storedHashes = new Set(stored.map(({ queryHash }) => queryHash));
  const unstored = cache.findAll({
    predicate: ({ meta, state, queryHash }) =>
      meta?.offline === true && state.data !== undefined && !storedHashes.has(queryHash),
  });
  let room = MAX_UNSTORED_CHARACTERS;
  for (const query of unstored.sort(worthiestFirst)) {
    if (query.getObserversCount() > 0 || query.state.fetchStatus !== 'idle') continue;
    const size = sizeOf(query);
    if (size > room || Date.now() - query.state.dataUpdatedAt > UNSTORED_FOR) cache.remove(query);
    else room -= size;
  }
}

/** Keeps the freshest replies that fit, without the marks of a fetch that failed or was under way. */
function serialize(client: PersistedClient): string {
  const settled = { status: 'success', fetchStatus: 'idle', error: null, fetchFailureReason: null } as const;
  const ranked = client.clientState.queries
    .map((query) => ({ ...query, state: { ...query.state, ...settled } }))
    .sort(worthiestFirst);
  const queries: StoredQuery[] = [];
  let room = MAX_CACHE_CHARACTERS;
  for (const query of ranked) {
    const size = sizeOf(query);
    if (size > room) continue;
    queries.push(query);
    room -= size;
  }
  freeMemory(queries);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Drops only the replies that this version cannot show, and then has them read ahead again. */
function deserialize(text: string): PersistedClient {
  const { timestamp, buster, clientState } = JSON.parse(text) as PersistedClient;
  const fitting = clientState.queries.filter(makeFit);
  const isWhole = fitting.length === clientState.queries.length;
  const queries = fitting.filter(({ queryKey }) => isWhole || queryKey[2] !== 'readAhead');
  // The first release put its version before the parent's id.
  return { timestamp, buster: buster.replace(/^.*\//, ''), clientState: { queries, mutations: [] } };
}

/** Restores this parent's cache, and saves it from then on. Anyone else's is dropped. */
export async function openOfflineCache(parentId: string): Promise<void> {
  let open = true;
  const persister = createAsyncStoragePersister({
    key: KEY,
    serialize,
    deserialize,
    throttleTime: 250,
    // Reads and throttled writes can finish after a sign-out.
    storage: {
      getItem: (key) => AsyncStorage.getItem(key).then((value) => (open ? value : null)),
      setItem: (key, value) => (open ? AsyncStorage.setItem(key, value) : undefined),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  });
  const options = { queryClient, persister, buster: parentId };

  let waiting: ReturnType<typeof setTimeout> | undefined;
  const save = (): void => {
    clearTimeout(waiting);
    waiting = undefined;
    void persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery: isKept } });
  };

  // The library's own subscription would rewrite the cache on every live poll.
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const { type, query } = event;
    // What the app itself takes out must leave storage at once, even while that query waits for a network.
    const isEdited = type === 'updated' && event.action.type === 'setState';
    const changed = isEdited || type === 'removed' || (type === 'updated' && query.state.fetchStatus === 'idle');
    if (!changed || !query.meta?.offline) return;
    if (type === 'updated' && query.meta.spare && isKept(query)) waiting ??= setTimeout(save, SPARE_SAVED_AFTER);
    else save();
  });
  let stopSealing: (() => void) | undefined = undefined;
  stopSaving = () => {
    stopSealing?.();
    clearTimeout(waiting);
    open = false;
    unsubscribe();
  };

  const hydrateOptions = { defaultOptions: { queries: { gcTime: Infinity } } };
  await persistQueryClientRestore({ ...options, maxAge: MAX_AGE, hydrateOptions }).catch(() => queryClient.clear());
  if (open) stopSealing = sealPapersOnTime();
}

export async function wipeOfflineCache(): Promise<void> {
  stopSaving?.();
  queryClient.clear();
  await AsyncStorage.removeItem(KEY);
}
