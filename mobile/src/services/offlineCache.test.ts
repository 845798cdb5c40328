import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { ApiError } from './apiError';
import { MAX_CACHE_CHARACTERS, openOfflineCache, wipeOfflineCache } from './offlineCache';
import { keptOffline, queryClient } from './queryClient';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));

const KEY = 'tracker.offlineCache';
const settle = () => jest.advanceTimersByTimeAsync(1000);
const load = (name, queryFn, options = keptOffline) =>
  queryClient.prefetchQuery({ queryKey: [name], queryFn, ...options });
const cachedNames = () =>
  queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey[0]);

async function restart(parentId = 'parent-1', alter = (stored) => stored) {
  await settle();
  const stored = await AsyncStorage.getItem(KEY);
  await wipeOfflineCache();
  await AsyncStorage.setItem(KEY, alter(stored));
  await openOfflineCache(parentId);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await openOfflineCache('parent-1');
  await load('homework', () => 'tasks');
});
afterEach(wipeOfflineCache);

it('keeps only what asks to be kept, through more than one restart', async () => {
  await load('live', () => 'cells', {});
  await restart();
  await load('report', () => 'marks');
  await restart();
  expect(cachedNames().sort()).toEqual(['homework', 'report']);
});

it('keeps the last reply when a refresh fails, but not once the server withdraws it', async () => {
  await load('homework', () => Promise.reject(new ApiError('network', 'No network')));
  await restart();
  expect(queryClient.getQueryState(['homework'])).toMatchObject({ data: 'tasks', status: 'success', error: null });

  await load('homework', () => Promise.reject(new ApiError('not_found', 'Gone', 404)));
  await restart();
  expect(cachedNames()).toEqual([]);
});

it('lets the stalest replies go when it is full', async () => {
  for (const name of ['first', 'second', 'third']) {
    await settle();
    await load(name, () => 'x'.repeat(MAX_CACHE_CHARACTERS * 0.4));
  }
  await restart();
  expect(cachedNames().sort()).toEqual(['homework', 'second', 'third']);
});

it('gives nothing to another parent, or to another version', async () => {
  await restart('parent-2');
  expect(cachedNames()).toEqual([]);

  await load('homework', () => 'tasks');
  Constants.expoConfig.version = '1.1.0';
  await restart('parent-2');
  expect(cachedNames()).toEqual([]);
});

it('drops a damaged cache and carries on', async () => {
  // The library reports this in development builds only.
  const logs = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation(() => {}));
  await restart('parent-1', (stored) => stored.slice(0, 40));
  logs.forEach((log) => log.mockRestore());
  await load('report', () => 'marks');
  await restart();
  expect(cachedNames()).toEqual(['report']);
});

it('stays wiped, with a write waiting and a request in flight', async () => {
  await load('report', () => 'marks');
  void load('progress', () => new Promise((resolve) => setTimeout(resolve, 100, 'charts')));
  await wipeOfflineCache();
  await settle();
  expect(await AsyncStorage.getItem(KEY)).toBeNull();
  expect(cachedNames()).toEqual([]);
});

it('lets no spare reply push out another, however fresh', async () => {
  const half = 'x'.repeat(MAX_CACHE_CHARACTERS / 2);
  await load('report', () => half);
  await settle();
  await load('question', () => half, { ...keptOffline, meta: { offline: true, spare: true } });
  await restart();
  expect(cachedNames().sort()).toEqual(['homework', 'report']);
});
