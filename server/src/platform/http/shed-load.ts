import { SECOND } from '@tracker/core/rules/time';
import type { onRequestHookHandler } from 'fastify';
import pLimit from 'p-limit';
import { inNextTurn } from '../next-turn';
import { Refusal } from './refusal';
import type { App } from './routes';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** It may be held, and its caller will ask again by itself. */
    isPoll?: boolean;
    /** A child's read that is long, and so takes turns with others of its kind. */
    isLong?: boolean;
  }
}

const BUSY = new Refusal(503, 'busy', 'The server is very busy. Try again shortly.', 5);

/** Enough to share their queries, and few enough to keep a turn of the event loop short. */
export const READS_AT_ONCE = 24;
/** The app gives up at 15 s. */
export const LONGEST_WAIT = 12 * SECOND;

/** A longer turn of the event loop means that more urgent work is queuing. */
const CALM_TURN_MS = 25;
const GIVES_WAY_FOR = 6 * SECOND;

/** Always waits one turn, since SQLite never yields by itself. */
async function waitForCalm(atLatest: number): Promise<void> {
  let askedAt: number;
  do {
    askedAt = performance.now();
    await new Promise<void>(inNextTurn);
  } while (performance.now() - askedAt > CALM_TURN_MS && performance.now() < atLatest);
}

/**
 * Puts children before parents. A parent's reads take turns, a few at a time, so they get only the time that answers and
 * Live leave, and one that has waited too long is refused. Past `maxPolls` open polls, a parent's is refused at once.
 * Nothing that a child or the course sends is ever refused for load.
 */
export function shedLoad(app: App, maxPolls: number): void {
  let openPolls = 0;
  const release = (): void => void (openPolls -= 1);
  const admitPoll: onRequestHookHandler = (request, reply, done) => {
    if (openPolls >= maxPolls && request.routeOptions.config.caller === 'parent') return done(BUSY);
    openPolls += 1;
    reply.raw.once('close', release);
    done();
  };
  const [parents, children] = [pLimit(READS_AT_ONCE), pLimit(READS_AT_ONCE)];

  app.addHook('onRoute', (route) => {
    const { config, method, handler } = route;
    if (config?.isPoll) route.onRequest = [admitPoll, ...[route.onRequest ?? []].flat()];
    const isParents = config?.caller === 'parent' && !config.isPoll && (method === 'GET' || method === 'HEAD');
    if (!isParents && !config?.isLong) return;
    route.handler = function (request, reply) {
      const arrivedAt = performance.now();
      const refuseFrom = isParents ? arrivedAt + LONGEST_WAIT : Infinity;
      const inTurn = isParents ? parents : children;
      return inTurn(async () => {
        if (reply.raw.closed || performance.now() > refuseFrom) throw BUSY;
        await waitForCalm(arrivedAt + (isParents ? GIVES_WAY_FOR : 0));
        return handler.call(this, request, reply);
      });
    };
  });
}
