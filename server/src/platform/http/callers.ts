import { LIMITS } from '@tracker/core/contract/limits';
import type { FastifyRequest } from 'fastify';
import type { App } from './routes';

/** Who may call a route. A route that does not say stops the server from starting. */
export type Caller = 'anyone' | 'parent' | 'student' | 'course' | 'desk';

declare module 'fastify' {
  interface FastifyContextConfig {
    caller?: Caller;
  }
  interface FastifyRequest {
    /** Set on a parent's routes. */
    parentId: string;
    /** Set on a parent's routes and the desk's. */
    signInId: string;
    /** The child's id on a student's routes, and undefined on the course's. */
    studentId: string | undefined;
    /** Set when the student signed in with a trial's code, which opens that trial alone. */
    passTrialId: string | undefined;
    /** Runs the route's guard again, for a request that has been waiting. */
    checkCaller(): Promise<void>;
  }
}

export type Guard = (request: FastifyRequest) => Promise<void>;

/** Puts its caller's guard first on every later route, before the body is read. */
export function guardRoutes(app: App, guards: Record<Exclude<Caller, 'anyone'>, Guard>): void {
  app.decorateRequest('parentId', '').decorateRequest('signInId', '').decorateRequest('studentId', undefined);
  app.decorateRequest('passTrialId', undefined);
  app.decorateRequest('checkCaller', async function (this: FastifyRequest) {
    const { caller = 'anyone' } = this.routeOptions.config;
    if (caller !== 'anyone') await guards[caller](this);
  });
  app.addHook('onRoute', (route) => {
    const caller = route.config?.caller;
    if (!caller) throw new Error(`${String(route.method)} ${route.url} does not say who may call it`);
    // Parsing megabytes of nested JSON holds up every other request for a second.
    if (caller === 'anyone' || caller === 'parent') route.bodyLimit ??= LIMITS.publicBodyBytes;
    if (caller !== 'anyone') route.onRequest = [guards[caller], ...[route.onRequest ?? []].flat()];
  });
}
