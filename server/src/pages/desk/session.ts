import type { CookieSerializeOptions } from '@fastify/cookie';
import { HOUR, SECOND } from '@tracker/core/rules/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { KEY_HOLDER, readStaff, type Staff } from '../../people/staff/staff-member';
import type { Config } from '../../platform/config';
import type { Write } from '../../platform/db/store';
import type { Guard } from '../../platform/http/callers';
import { Refusal, unauthorised } from '../../platform/http/refusal';
import { digest, newSecret } from '../../platform/secrets';
import type { Services } from '../../platform/services';
import { OFFICE_ALONE } from './staff-access';

const COOKIE = 'desk_session';
const LIFETIME = 12 * HOUR;

export const COOKIE_SCOPE = { path: '/desk', httpOnly: true, sameSite: 'strict' } satisfies CookieSerializeOptions;

/** The course key is part of what is stored, so a new key ends every sign-in. */
const hashOf = (secret: string, { courseKey }: Config): string => digest(`${secret} ${courseKey}`);
const hashSentBy = (request: FastifyRequest, config: Config): string => hashOf(request.cookies[COOKIE] ?? '', config);

/** Returns the cookie that holds it. `staffId` is null for the course key. */
export async function startSignIn({ db, now }: Write, config: Config, staffId: string | null): Promise<string> {
  const secret = newSecret();
  await db
    .insertInto('deskSignIns')
    .values({ hash: hashOf(secret, config), staffId, expiresAt: now + LIFETIME })
    .execute();
  return secret;
}

export const sendSignIn = (reply: FastifyReply, config: Config, secret: string): FastifyReply =>
  reply.setCookie(COOKIE, secret, {
    ...COOKIE_SCOPE,
    secure: config.publicUrl.startsWith('https:'),
    maxAge: LIFETIME / SECOND,
  });

export async function endSignIn(reply: FastifyReply, { store, config }: Services): Promise<void> {
  const hash = hashSentBy(reply.request, config);
  await store.write(({ db }) => db.deleteFrom('deskSignIns').where('hash', '=', hash).execute());
  reply.clearCookie(COOKIE, COOKIE_SCOPE);
}

/** Read afresh for each request, so that a changed role or class holds at once. */
async function signedInStaff(hash: string, { store: { db }, clock }: Services): Promise<Staff | undefined> {
  const signIn = await db
    .selectFrom('deskSignIns')
    .select('staffId')
    .where('hash', '=', hash)
    .where('expiresAt', '>', clock())
    .executeTakeFirst();
  if (!signIn) return undefined;
  return signIn.staffId === null ? KEY_HOLDER : readStaff(db, signIn.staffId);
}

export function deskGuard(services: Services): Guard {
  return async (request) => {
    const hash = hashSentBy(request, services.config);
    const staff = await signedInStaff(hash, services);
    if (!staff) throw unauthorised('Sign in to the course desk');
    request.staff = staff;
    request.signInId = hash;
    const { roles = OFFICE_ALONE } = request.routeOptions.config;
    if (!roles.includes(staff.role)) {
      throw new Refusal(403, 'not_your_role', `This page is not open to a ${staff.role}. Ask the office.`);
    }
  };
}
