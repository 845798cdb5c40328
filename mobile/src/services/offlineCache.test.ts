import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { DAY, iso, MINUTE } from '@tracker/core/rules/time';

import { sampleChild } from '@/testing/render';
import { sampleQuestion, sampleReport } from '@/testing/reports';
import { childTrial } from '@/testing/trials';

import { ApiError } from './apiError';
import { MAX_CACHE_CHARACTERS, MAX_UNSTORED_CHARACTERS, openOfflineCache, wipeOfflineCache } from './offlineCache';
import { keptOffline, queryClient, queryKeys } from './queryClient';

const KEY = 'tracker.offlineCache';
const settle = () => jest.advanceTimersByTimeAsync(1500);
const SPARE = { ...keptOffline, meta: { offline: true, spare: true } };
/** Only a reply of a known shape is restored, so each is a list of children that holds the text. */
const holding = (nickname) => [{ ...sampleChild, nickname }];
const load = (name, queryFn, options = keptOffline) =>
  queryClient.prefetchQuery({
    queryKey: ['children', name],
    queryFn: async () => holding(await queryFn()),
    ...options,
  });
const cachedNames = () =>
  queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey[1]);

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
  expect(queryClient.getQueryState(['children', 'homework'])).toMatchObject({
    data: holding('tasks'),
    status: 'success',
    error: null,
  });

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

it('gives nothing to another parent', async () => {
  await restart('parent-2');
  expect(cachedNames()).toEqual([]);
});

it('opens the first release’s cache, and drops only the reply that no longer fits', async () => {
  await load('report', () => 'marks');
  await restart('parent-1', (stored) => stored.replace('"parent-1"', '"0.1.0/parent-1"').replace('"marks"', '7'));
  expect(cachedNames()).toEqual(['homework']);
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
  await load('question', () => half, SPARE);
  await restart();
  expect(cachedNames().sort()).toEqual(['homework', 'report']);
});

it('lets a week-old reply give way to a spare one', async () => {
  const half = 'x'.repeat(MAX_CACHE_CHARACTERS / 2);
  await load('report', () => half);
  await jest.advanceTimersByTimeAsync(8 * DAY);
  await load('question', () => half, SPARE);
  await restart();
  expect(cachedNames().sort()).toEqual(['homework', 'question']);
});

it('frees the memory of what it has no room to store, after a while', async () => {
  await load('large', () => 'x'.repeat(MAX_CACHE_CHARACTERS), SPARE);
  await load('small', () => 'x', SPARE);
  await settle();
  expect(cachedNames()).toContain('large');
  await jest.advanceTimersByTimeAsync(6 * MINUTE);
  await load('homework', () => 'tasks');
  await settle();
  expect(cachedNames().sort()).toEqual(['homework', 'small']);
});

it('bounds memory however fast reports are opened, and keeps the newest and what is on a screen', async () => {
  const pictured = 'x'.repeat(MAX_UNSTORED_CHARACTERS * 0.3);
  await load('shown', () => pictured, SPARE);
  const leave = new QueryObserver(queryClient, { queryKey: ['children', 'shown'], enabled: false, ...SPARE }).subscribe(
    () => undefined,
  );
  for (const name of ['a', 'b', 'c', 'd', 'e', 'f']) {
    await load(name, () => pictured, SPARE);
    await settle();
  }
  expect(cachedNames().sort()).toEqual(['d', 'e', 'f', 'homework', 'shown']);
  leave();
});

it('frees the memory of a reply that the server has withdrawn', async () => {
  await load('report', () => 'marks');
  await jest.advanceTimersByTimeAsync(6 * MINUTE);
  await load('report', () => Promise.reject(new ApiError('not_found', 'Gone', 404)));
  await settle();
  expect(cachedNames()).toEqual(['homework']);
});

describe('a paper that is set in a trial', () => {
  const keep = (queryKey, reply) => queryClient.prefetchQuery({ queryKey, queryFn: () => reply, ...keptOffline });
  async function keepSitting(attemptId, fields) {
    await keep(queryKeys.report(attemptId), { ...sampleReport, attemptId, ...fields });
    await keep(queryKeys.question(attemptId, 'trial.1'), sampleQuestion(1, fields));
  }
  /** The attempts whose stored replies give away a key or a mark. */
  async function telling() {
    await settle();
    const { queries } = JSON.parse(await AsyncStorage.getItem(KEY)).clientState;
    const told = queries.filter(({ state }) =>
      /"(correctKey|stamp)":"|"correct":(true|false)/.test(JSON.stringify(state)),
    );
    return [...new Set(told.map(({ queryKey }) => queryKey[1]))];
  }

  let opensAt;
  beforeEach(async () => {
    opensAt = Date.now() + MINUTE;
    await keepSitting('old', { paperId: 'maths' });
    await keepSitting('other', { paperId: 'other' });
  });

  it('leaves storage at the start, through every sitting of it, while a fetch waits for a network', async () => {
    await keepSitting('sibling', { paperId: 'maths', childId: 'leo', sealedFrom: iso(opensAt) });
    onlineManager.setOnline(false);
    for (const query of queryClient.getQueryCache().findAll({ queryKey: ['attempt'] }))
      void query.fetch().catch(() => undefined);
    await jest.advanceTimersByTimeAsync(MINUTE - 2000);
    expect((await telling()).sort()).toEqual(['old', 'other', 'sibling']);
    expect(await telling()).toEqual(['other']);
    expect(queryClient.getQueryData(queryKeys.report('old')).score).toBe(1);
  });

  it('is sealed as the app opens, though only Today named it and the start passed while it was closed', async () => {
    await keep(queryKeys.question('unreported', 'trial.1'), sampleQuestion(1, { paperId: 'maths' }));
    await keep(queryKeys.child('mia', 'today'), { trials: [childTrial(opensAt)] });
    await restart('parent-1', (stored) => (jest.setSystemTime(opensAt), stored));
    expect(queryClient.getQueryData(queryKeys.question('old', 'trial.1'))).toBeUndefined();
    expect(await telling()).toEqual(['other']);
  });

  it('stays when the trial is put off', async () => {
    for (const at of [opensAt, opensAt + DAY])
      await keep(queryKeys.child('mia', 'today'), { trials: [childTrial(at)] });
    await jest.advanceTimersByTimeAsync(2 * MINUTE);
    expect((await telling()).sort()).toEqual(['old', 'other']);
  });
});
