import type { onRequestHookHandler } from 'fastify';
import { Refusal } from './refusal';
import type { App } from './routes';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The caller will ask again by itself, so this is the first work to be turned away. */
    isPoll?: boolean;
  }
}

const BUSY = new Refusal(503, 'busy', 'The server is very busy. Try again shortly.', 5);

/** Past `max` open polls, more are refused at once, before any query. Nothing else is ever refused for load. */
export function limitPolls(app: App, max: number): void {
  let open = 0;
  const release = (): void => void (open -= 1);
  const admit: onRequestHookHandler = (_request, reply, done) => {
    if (open >= max) return done(BUSY);
    open += 1;
    reply.raw.once('close', release);
    done();
  };
  app.addHook('onRoute', (route) => {
    if (route.config?.isPoll) route.onRequest = [admit, ...[route.onRequest ?? []].flat()];
  });
}
