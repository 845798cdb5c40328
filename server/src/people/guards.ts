import type { FastifyRequest } from 'fastify';
import { batchedByKey } from '../platform/db/batched';
import type { Guard } from '../platform/http/callers';
import { unauthorised, type Refusal } from '../platform/http/refusal';
import { digest, isSameSecret } from '../platform/secrets';
import type { Services } from '../platform/services';
import { acceptSession, isFirstUse } from './accounts/refresh';

const bearerToken = (request: FastifyRequest): string =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

const noSession = (): Refusal => unauthorised('The session token is missing, wrong or expired');

/** The guards of the callers who send a bearer token. */
export function tokenGuards({ store, clock, config }: Services): Record<'parent' | 'student' | 'course', Guard> {
  const { db } = store;
  const findSession = batchedByKey('hash', (hashes) =>
    db
      .selectFrom('tokens')
      .select(['hash', 'purpose', 'parentId', 'signInId', 'expiresAt', 'pairId', 'presentedAt'])
      .where('hash', 'in', hashes)
      .execute(),
  );
  const findStudent = batchedByKey('studentTokenHash', (hashes) =>
    db.selectFrom('children').select(['id', 'studentTokenHash']).where('studentTokenHash', 'in', hashes).execute(),
  );

  return {
    async parent(request) {
      const secret = bearerToken(request);
      const token = await findSession(digest(secret));
      if (token?.purpose !== 'session' || !token.signInId || token.expiresAt <= clock()) throw noSession();
      if (isFirstUse(token) && !(await store.write((write) => acceptSession(write, secret)))) throw noSession();
      request.parentId = token.parentId;
      request.signInId = token.signInId;
    },
    async student(request) {
      const child = await findStudent(digest(bearerToken(request)));
      if (!child) throw unauthorised('This student link is wrong or has been replaced');
      request.studentId = child.id;
    },
    async course(request) {
      if (!isSameSecret(bearerToken(request), config.courseKey))
        throw unauthorised('The course key is missing or wrong');
    },
  };
}
