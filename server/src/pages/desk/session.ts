import { parse } from 'node:querystring';
import type { CookieSerializeOptions } from '@fastify/cookie';
import { HOUR, SECOND } from '@tracker/core/rules/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { KEY_HOLDER, readStaff } from '../../people/staff/staff-member';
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
export async function startSignIn(
  { db, now }: Write,
  config: Config,
  staffId: string | null,
  kept?: { keptUrl: string; keptForm: string },
): Promise<string> {
  const secret = newSecret();
  await db
    .insertInto('deskSignIns')
    .values({ hash: hashOf(secret, config), staffId, expiresAt: now + LIFETIME, ...kept })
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

/** The person is read afresh for each request, so that a changed role or class holds at once. */
export function deskGuard({ store, config, clock }: Services): Guard {
  return async (request) => {
    const hash = hashSentBy(request, config);
    const signIn = await store.db
      .selectFrom('deskSignIns')
      .selectAll()
      .where('hash', '=', hash)
      .where('expiresAt', '>', clock())
      .executeTakeFirst();
    const staff = signIn && (signIn.staffId === null ? KEY_HOLDER : await readStaff(store.db, signIn.staffId));
    if (!staff) throw unauthorised('Sign in to the course desk');
    request.staff = staff;
    request.signInId = hash;
    if (request.method === 'GET' && request.url === signIn.keptUrl) {
      await store.write(({ db }) =>
        db.updateTable('deskSignIns').set({ keptUrl: null, keptForm: null }).where('hash', '=', hash).execute(),
      );
      request.keptForm = { ...parse(signIn.keptForm ?? '', '&', '=', { maxKeys: 0 }) };
    }
    const { roles = OFFICE_ALONE } = request.routeOptions.config;
    if (!roles.includes(staff.role)) {
      throw new Refusal(403, 'not_your_role', `This page is not open to a ${staff.role}. Ask the office.`);
    }
  };
}
