import { SECOND } from '@tracker/core/rules/time';
import type { FastifyServerOptions } from 'fastify';
import { buildApp } from './app';
import { JOBS } from './features';
import { createAccess, type ParentServices } from './people/access';
import type { Clock } from './platform/clock';
import { StartupError, type Config } from './platform/config';
import { openStore } from './platform/db/store';
import type { App } from './platform/http/routes';
import { startJobs } from './platform/jobs';

/** Node's default of 511 drops connections when a cohort's parents all arrive at once. */
const BACKLOG = 8_192;
const FINISH_WITHIN = 5 * SECOND;

export async function openServices(config: Config, clock: Clock, distDir: string): Promise<ParentServices> {
  const store = await openStore(config, clock);
  return { config, clock, store, access: createAccess(store.db), distDir };
}

/** Listens and runs the jobs. `app.close()` drains requests, then stops the jobs and closes the database. */
export async function startServer(services: ParentServices, logger: FastifyServerOptions['logger']): Promise<App> {
  const { config, store } = services;
  const app = await buildApp(services, logger);
  const stopJobs = startJobs(JOBS, services, app.log);
  // Node closes only the connections that are idle when closing begins, not those that finish afterwards.
  let closingIdle: NodeJS.Timeout | undefined;
  // Nor is one that has sent nothing, or half a request, ever idle.
  let closingAll: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    closingAll = setTimeout(() => app.server.closeAllConnections(), FINISH_WITHIN);
    closingIdle = setInterval(() => app.server.closeIdleConnections(), 100);
  });
  app.addHook('onClose', async () => {
    clearInterval(closingIdle);
    clearTimeout(closingAll);
    await stopJobs();
    await store.close();
  });
  await app.ready();
  try {
    await app.listen({ host: config.host, port: config.port, backlog: BACKLOG });
  } catch (error) {
    await app.close();
    throw new StartupError(`HOST and PORT cannot be listened on: ${(error as Error).message}`);
  }
  return app;
}
