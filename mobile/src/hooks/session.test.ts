import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { api } from '@/services/http';
import { queryClient } from '@/services/queryClient';
import { noteErasure, writeTokens } from '@/services/tokens';
import { answerCalls, refusal, sampleMe, sampleTokens } from '@/testing/render';

import { dismissErasure, rememberPlace, restoreSession, signOut, startSession, useSession } from './session';

const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

/** The app starts afresh, with only what is stored. */
async function restart() {
  const place = await AsyncStorage.getItem('tracker.place');
  useSession.setState(useSession.getInitialState());
  if (place) await AsyncStorage.setItem('tracker.place', place);
  await restoreSession();
}

async function refuseRefresh(code) {
  answerCalls({
    'GET /me': () => Promise.reject(refusal(401)),
    'POST /auth/refresh': () => Promise.reject(refusal(401, code)),
  });
  await api.get('/me').catch(() => undefined);
}

beforeEach(async () => {
  answerCalls({ 'POST /auth/revoke': {} });
  writeTokens({ ...sampleTokens, signOutToken: 'sign-out-1' });
  await restart();
});

it.each([
  ['keeps the place for the same parent', 'parent-1', '/report/one'],
  ['drops the place for another parent', 'parent-2', null],
])('after an expiry and a restart, %s', async (_, parentId, place) => {
  await refuseRefresh('sign_in_ended');
  rememberPlace('/report/one');
  await restart();
  rememberPlace('/report/one');
  startSession({ ...sampleTokens, parentId });
  expect(useSession.getState().returnTo).toBe(place);
});

it('gives anyone a link that was opened with nobody signed in', async () => {
  await refuseRefresh('sign_in_ended');
  await restart();
  rememberPlace('/live/two');
  startSession({ ...sampleTokens, parentId: 'parent-2' });
  expect(useSession.getState().returnTo).toBe('/live/two');
});

it.each([
  ['its sign-out token', { signOutToken: 'sign-out-1' }, 'sign-out-1'],
  ['the refresh token of the first release', {}, 'refresh-1'],
])('ends a sign-in that was left offline once the network returns, by %s', async (_, more, token) => {
  writeTokens({ ...sampleTokens, ...more });
  onlineManager.setOnline(false);
  const tried = answerCalls({});
  signOut();
  await waitFor(() => expect(tried).toHaveLength(1));

  const calls = answerCalls({ 'POST /auth/revoke': {} });
  onlineManager.setOnline(true);
  await waitFor(async () => expect(await stored()).not.toContain(token));
  expect(calls[0].body).toEqual({ token });
});

it('keeps trying to end a sign-in while only the server is away', async () => {
  jest.useFakeTimers();
  writeTokens(sampleTokens);
  answerCalls({});
  signOut();
  await jest.advanceTimersByTimeAsync(60_000);
  const calls = answerCalls({ 'POST /auth/revoke': {} });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(calls.map(({ body }) => body)).toEqual([{ token: 'refresh-1' }]);
  jest.useRealTimers();
});

describe('a deleted account', () => {
  beforeEach(() => AsyncStorage.setItem('tracker.tourSeen', sampleMe.id));

  it('leaves no id on the device, and is told of until the parent has read it', async () => {
    await refuseRefresh('account_erased');
    rememberPlace('/report/one');
    await waitFor(async () => expect(await stored()).not.toMatch(/parent-1|report/));
    await restart();
    expect(useSession.getState().ended).toBe('erased');
    dismissErasure();
    await restart();
    expect(useSession.getState().ended).toBeNull();
  });

  it('is forgotten at the next start if the background task heard of it', async () => {
    useSession.setState({ parentId: null });
    noteErasure();
    await restart();
    expect([useSession.getState().ended, await stored()]).toEqual(['erased', expect.not.stringContaining('parent-1')]);
  });

  it('is forgotten at a sign-out while its request waits, and the server is still told', async () => {
    queryClient.setQueryData(['me'], { ...sampleMe, deletionRequestedAt: '2027-03-10T05:00:00Z' });
    jest.useFakeTimers();
    answerCalls({});
    signOut();
    await waitFor(async () => expect(await stored()).not.toContain('parent-1'));
    expect(await stored()).toContain('sign-out-1');
  });
});
