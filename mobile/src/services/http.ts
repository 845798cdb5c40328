import type { Tokens } from '@tracker/core/contract/accounts';
import { create, type AxiosRequestConfig } from 'axios';

import { ApiError, toApiError } from './apiError';
import { serverOrigin } from './origin';
import { noteServerTime } from './serverClock';
import { noteErasure, readTokens, writeTokens } from './tokens';

export const transport = create({ baseURL: serverOrigin, timeout: 15_000 });

type CallOptions = Pick<AxiosRequestConfig, 'params' | 'signal' | 'timeout'>;

const signedOut = (): ApiError => new ApiError('signed_out', 'Please sign in again.', 401);

async function send<Reply>(config: AxiosRequestConfig, tokens?: Tokens): Promise<Reply> {
  try {
    const headers = tokens && { Authorization: `Bearer ${tokens.sessionToken}` };
    const { data } = await transport.request<Reply & { serverNow?: string }>({ ...config, headers });
    // A Wi-Fi sign-in page answers 200 with HTML, which must never be cached as data.
    if (typeof data === 'string' && data !== '') throw new ApiError('network', 'This network is blocking the server.');
    if (data?.serverNow) noteServerTime(Date.parse(data.serverNow));
    return data;
  } catch (error) {
    throw toApiError(error);
  }
}

/** For the calls that need no sign-in. */
export const postAnonymously = <Reply>(url: string, data: object): Promise<Reply> =>
  send({ method: 'post', url, data });

async function rotate({ refreshToken }: Tokens): Promise<void> {
  const answer = await postAnonymously<Tokens>('/auth/refresh', { refreshToken }).catch((error: ApiError) => {
    // Only a refusal ends the sign-in; a network fault or a busy server does not.
    if (error.status !== 401) throw error;
    return error;
  });
  // Meanwhile the parent may have signed out, or another tab may have refreshed.
  if (readTokens()?.refreshToken !== refreshToken) return;
  if (!(answer instanceof ApiError)) writeTokens(answer);
  else if (answer.code === 'account_erased') noteErasure();
  else writeTokens(null);
}

/** By spent refresh token, so that simultaneous 401s share one refresh. */
const rotations = new Map<string, Promise<void>>();

async function renew(refused: Tokens): Promise<Tokens> {
  const { refreshToken } = refused;
  if (readTokens()?.refreshToken === refreshToken) {
    const rotation = rotations.get(refreshToken) ?? rotate(refused).finally(() => rotations.delete(refreshToken));
    rotations.set(refreshToken, rotation);
    await rotation;
  }
  const current = readTokens();
  if (current?.parentId !== refused.parentId) throw signedOut();
  return current;
}

async function sendSignedIn<Reply>(config: AxiosRequestConfig): Promise<Reply> {
  const tokens = readTokens();
  if (!tokens) throw signedOut();
  const reply = await send<Reply>(config, tokens).catch(async (error: ApiError) => {
    if (error.status !== 401) throw error;
    return send<Reply>(config, await renew(tokens));
  });
  if (readTokens()?.parentId !== tokens.parentId) throw signedOut();
  return reply;
}

/** The parent API. Each call gives the reply's body, or throws an `ApiError`. */
export const api = {
  get: <Reply>(url: string, options?: CallOptions): Promise<Reply> => sendSignedIn({ url, ...options }),
  post: <Reply>(url: string, data: object = {}, options?: CallOptions): Promise<Reply> =>
    sendSignedIn({ method: 'post', url, data, ...options }),
  put: <Reply>(url: string, data: object = {}): Promise<Reply> => sendSignedIn({ method: 'put', url, data }),
  delete: <Reply>(url: string): Promise<Reply> => sendSignedIn({ method: 'delete', url }),
};

/** Builds a path with its values escaped, since ids also arrive in links: path`/attempts/${id}/live`. */
export const path = (parts: TemplateStringsArray, ...values: string[]): string =>
  String.raw(parts, ...values.map(encodeURIComponent));
