import type { FastifyServerOptions } from 'fastify';
import { buildApp } from './app';
import { StartupError } from './platform/config';
import type { App } from './platform/http/routes';
import { startJobs } from './platform/jobs';
import type { Services } from './platform/services';

/** Node's default of 511 drops connections when a cohort's parents all arrive at once. */
const BACKLOG = 8_192;

/** Listens and runs the jobs. `app.close()` drains requests, then stops the jobs and closes the database. */
export async function startServer(services: Services, logger: FastifyServerOptions['logger']): Promise<App> {
  const { config, store } = services;
  const app = await buildApp(services, logger);
  const stopJobs = startJobs(services, app.log);
  // Node closes only the connections that are idle when closing begins, not those that finish afterwards.
  let closingIdle: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    closingIdle = setInterval(() => app.server.closeIdleConnections(), 100);
  });
  app.addHook('onClose', async () => {
    clearInterval(closingIdle);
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
