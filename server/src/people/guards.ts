import { idParams } from '@tracker/core/contract/common';
import type { FastifyRequest } from 'fastify';
import { batchedByKey } from '../platform/db/batched';
import type { Guard } from '../platform/http/callers';
import { notFound, unauthorised, type Refusal } from '../platform/http/refusal';
import { digest, isSameSecret } from '../platform/secrets';
import type { Services } from '../platform/services';
import { acceptSession, isFirstUse } from './accounts/refresh';
import { passEndsAt } from './children/trial-passes';

const bearerToken = (request: FastifyRequest): string =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

const noSession = (): Refusal => unauthorised('The session token is missing, wrong or expired');

/** The guards of the callers who send a bearer token. */
export function tokenGuards({ store, clock, config }: Services): Record<'parent' | 'student' | 'course', Guard> {
  const { db } = store;
  const findSession = batchedByKey(db, 'hash', (hashes) =>
    db
      .selectFrom('tokens')
      .select(['hash', 'purpose', 'parentId', 'signInId', 'expiresAt', 'pairId', 'presentedAt'])
      .where('hash', 'in', hashes),
  );
  const findStudent = batchedByKey(db, 'studentTokenHash', (hashes) =>
    db.selectFrom('children').select(['id', 'studentTokenHash']).where('studentTokenHash', 'in', hashes),
  );
  const findPass = batchedByKey(db, 'passHash', (hashes) =>
    db
      .selectFrom('trialSeats')
      .innerJoin('trials', 'trials.id', 'trialSeats.trialId')
      .select(({ eb }) => eb.ref('passHash').$castTo<string>().as('passHash'))
      .select(['trialId', 'childId', 'opensAt', 'closesAt'])
      .where('passHash', 'in', hashes),
  );
  const findAttempt = batchedByKey(db, 'id', (ids) =>
    db.selectFrom('attempts').select(['id', 'trialId']).where('id', 'in', ids),
  );

  /** Here, so that no route of an attempt can forget it. */
  async function admitByPass(request: FastifyRequest, hash: string): Promise<void> {
    const pass = await findPass(hash);
    if (!pass) throw unauthorised('This student link is wrong or has been replaced');
    if (clock() >= passEndsAt(pass)) throw unauthorised('This code was for a trial that is over');
    request.studentId = pass.childId;
    request.passTrialId = pass.trialId;
    if (!request.routeOptions.url?.startsWith('/student/attempts/:id')) return;
    const attemptId = idParams.safeParse(request.params).data?.id;
    if (attemptId && (await findAttempt(attemptId))?.trialId !== pass.trialId) throw notFound('such attempt');
  }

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
      const hash = digest(bearerToken(request));
      const child = await findStudent(hash);
      if (child) request.studentId = child.id;
      else await admitByPass(request, hash);
    },
    async course(request) {
      if (!isSameSecret(bearerToken(request), config.courseKey))
        throw unauthorised('The course key is missing or wrong');
    },
  };
}
