import { LIMITS } from '@tracker/core/contract/limits';
import type { FastifyRequest } from 'fastify';
import { batched } from '../platform/db/batched';
import { hasDeskSession } from '../pages/desk/session';
import { digest, isSameSecret } from '../platform/secrets';
import type { Services } from '../platform/services';
import { Refusal } from '../platform/http/refusal';
import type { App } from '../platform/http/routes';

/** Who may call a route. A route that does not say stops the server from starting. */
export type Caller = 'anyone' | 'parent' | 'student' | 'course' | 'desk';

declare module 'fastify' {
  interface FastifyContextConfig {
    caller?: Caller;
  }
  interface FastifyRequest {
    /** Set on a parent's routes. */
    parentId: string;
    signInId: string;
    /** The child's id on a student's routes, and undefined on the course's. */
    studentId: string | undefined;
  }
}

type Guard = (request: FastifyRequest) => Promise<void>;

const unauthorised = (message: string): Refusal => new Refusal(401, 'unauthorised', message);
const bearerToken = (request: FastifyRequest): string =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

function createGuards({ store, clock, config }: Services): Record<Exclude<Caller, 'anyone'>, Guard> {
  const findSession = batched(async (hashes: readonly string[]) => {
    const rows = await store.db
      .selectFrom('tokens')
      .select(['hash', 'purpose', 'parentId', 'signInId', 'expiresAt'])
      .where('hash', 'in', hashes)
      .execute();
    const byHash = new Map(rows.map((row) => [row.hash, row]));
    return hashes.map((hash) => byHash.get(hash));
  });
  const findStudent = batched(async (hashes: readonly string[]) => {
    const rows = await store.db
      .selectFrom('children')
      .select(['id', 'studentTokenHash'])
      .where('studentTokenHash', 'in', hashes)
      .execute();
    const byHash = new Map(rows.map((row) => [row.studentTokenHash, row.id]));
    return hashes.map((hash) => byHash.get(hash));
  });

  return {
    async parent(request) {
      const token = await findSession(digest(bearerToken(request)));
      if (token?.purpose !== 'session' || !token.signInId || token.expiresAt <= clock()) {
        throw unauthorised('The session token is missing, wrong or expired');
      }
      request.parentId = token.parentId;
      request.signInId = token.signInId;
    },
    async student(request) {
      const childId = await findStudent(digest(bearerToken(request)));
      if (!childId) throw unauthorised('This student link is wrong or has been replaced');
      request.studentId = childId;
    },
    async course(request) {
      if (!isSameSecret(bearerToken(request), config.courseKey))
        throw unauthorised('The course key is missing or wrong');
    },
    async desk(request) {
      if (!hasDeskSession(request, config, clock())) throw unauthorised('Sign in to the course desk');
    },
  };
}

/** Puts its caller's guard first on every later route, before the body is read. */
export function guardRoutes(app: App, services: Services): void {
  const guards = createGuards(services);
  app.decorateRequest('parentId', '').decorateRequest('signInId', '').decorateRequest('studentId', undefined);
  app.addHook('onRoute', (route) => {
    const caller = route.config?.caller;
    if (!caller) throw new Error(`${String(route.method)} ${route.url} does not say who may call it`);
    // Parsing megabytes of nested JSON holds up every other request for a second.
    if (caller === 'anyone' || caller === 'parent') route.bodyLimit ??= LIMITS.publicBodyBytes;
    if (caller !== 'anyone') route.onRequest = [guards[caller], ...[route.onRequest ?? []].flat()];
  });
}
