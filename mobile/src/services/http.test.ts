import { answerCalls, refusal, sampleTokens } from '@/testing/render';

import { api, path } from './http';
import { readTokens, writeTokens } from './tokens';

const fresh = { ...sampleTokens, sessionToken: 'session-2', refreshToken: 'refresh-2' };
const needsFreshToken = ({ headers }) =>
  headers.Authorization === 'Bearer session-2' ? { ok: true } : Promise.reject(refusal(401));

beforeEach(() => writeTokens(sampleTokens));

it('shares one refresh between simultaneous 401s', async () => {
  const calls = answerCalls({ 'GET /me': needsFreshToken, 'POST /auth/refresh': fresh });
  expect(await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')])).toEqual(Array(3).fill({ ok: true }));
  expect(calls.filter(({ route }) => route === 'POST /auth/refresh')).toHaveLength(1);
  expect(readTokens()).toEqual(fresh);
});

it('signs out when the refresh is refused', async () => {
  answerCalls({ 'GET /me': needsFreshToken, 'POST /auth/refresh': () => Promise.reject(refusal(401)) });
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'signed_out' });
  expect(readTokens()).toBeNull();
});

it.each([
  ['a network fault', {}],
  ['a server fault', { 'POST /auth/refresh': () => Promise.reject(refusal(500)) }],
  ['a busy server', { 'POST /auth/refresh': () => Promise.reject(refusal(429)) }],
  ['a Wi-Fi sign-in page', { 'POST /auth/refresh': '<html>Accept our terms</html>' }],
])('stays signed in when the refresh meets %s', async (_, replies) => {
  answerCalls({ 'GET /me': needsFreshToken, ...replies });
  await expect(api.get('/me')).rejects.toThrow();
  expect(readTokens()).toEqual(sampleTokens);
});

it('does not undo a sign-out with a refresh that was under way', async () => {
  answerCalls({ 'GET /me': needsFreshToken, 'POST /auth/refresh': () => (writeTokens(null), fresh) });
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'signed_out' });
  expect(readTokens()).toBeNull();
});

it('drops a reply that arrives after another parent has signed in', async () => {
  answerCalls({ 'GET /me': () => (writeTokens({ ...fresh, parentId: 'parent-2' }), { secret: true }) });
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'signed_out' });
});

it('keeps an id from a link inside its part of the path', () => {
  expect(path`/attempts/${'../me?x'}/live`).toBe('/attempts/..%2Fme%3Fx/live');
});
