import { setImmediate } from 'node:timers/promises';
import { SECOND } from '@tracker/core/rules/time';
import type { onRequestHookHandler } from 'fastify';
import pLimit, { type LimitFunction } from 'p-limit';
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

/** Few enough to leave database connections free. */
export const READS_AT_ONCE = 8;
/** The app gives up at 15 s. */
export const LONGEST_WAIT = 12 * SECOND;

/** Node accepts one connection in each turn of the event loop, so turns must stay short while a room connects. */
const MOST_TURNS_FOR_CONNECTIONS = 50;

/** Returns what lets one caller through in each turn of the event loop. SQLite never yields by itself. */
function createTurnstile({ server }: App): () => Promise<void> {
  const inOrder = pLimit(1);
  let hasConnected = false;
  server.on('connection', () => (hasConnected = true));
  return () =>
    inOrder(async () => {
      for (let turn = 0; turn < MOST_TURNS_FOR_CONNECTIONS; turn += 1) {
        hasConnected = false;
        await setImmediate();
        if (!hasConnected) return;
      }
    });
}

interface Queue {
  inTurn: LimitFunction;
  pass(): Promise<void>;
}

const createQueue = (app: App): Queue => ({ inTurn: pLimit(READS_AT_ONCE), pass: createTurnstile(app) });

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
  const [parents, children] = [createQueue(app), createQueue(app)];

  app.addHook('onRoute', (route) => {
    const { config, method, handler } = route;
    if (config?.isPoll) route.onRequest = [admitPoll, ...[route.onRequest ?? []].flat()];
    const isParents = config?.caller === 'parent' && !config.isPoll && (method === 'GET' || method === 'HEAD');
    if (!isParents && !config?.isLong) return;
    route.handler = function (request, reply) {
      const refuseFrom = isParents ? performance.now() + LONGEST_WAIT : Infinity;
      const { inTurn, pass } = isParents ? parents : children;
      return inTurn(async () => {
        if (reply.raw.closed || performance.now() > refuseFrom) throw BUSY;
        await pass();
        return handler.call(this, request, reply);
      });
    };
  });
}
