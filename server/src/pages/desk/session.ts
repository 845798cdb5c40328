import { sign, unsign, type CookieSerializeOptions } from '@fastify/cookie';
import { HOUR, SECOND } from '@tracker/core/rules/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../../platform/config';
import type { Guard } from '../../platform/http/callers';
import { unauthorised } from '../../platform/http/refusal';
import type { Services } from '../../platform/services';

const COOKIE = 'desk_session';
const LIFETIME = 12 * HOUR;

export const COOKIE_SCOPE = { path: '/desk', httpOnly: true, sameSite: 'strict' } satisfies CookieSerializeOptions;

/** The cookie is its own expiry, signed with the course key: any server can check it, and a new key ends them all. */
export function startDeskSession(reply: FastifyReply, config: Config, now: number): void {
  reply.setCookie(COOKIE, sign(String(now + LIFETIME), config.courseKey), {
    ...COOKIE_SCOPE,
    secure: config.publicUrl.startsWith('https:'),
    maxAge: LIFETIME / SECOND,
  });
}

export const endDeskSession = (reply: FastifyReply): FastifyReply => reply.clearCookie(COOKIE, COOKIE_SCOPE);

export function hasDeskSession(request: FastifyRequest, config: Config, now: number): boolean {
  const { valid, value } = unsign(request.cookies[COOKIE] ?? '', config.courseKey);
  return valid && Number(value) > now;
}

export function deskGuard({ config, clock }: Services): Guard {
  return async (request) => {
    if (!hasDeskSession(request, config, clock())) throw unauthorised('Sign in to the course desk');
  };
}
