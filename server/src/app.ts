import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '@tracker/core/contract/limits';
import { MINUTE } from '@tracker/core/rules/time';
import fastify, { type FastifyPluginAsync, type FastifyServerOptions } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import type { ZodType } from 'zod';
import { FEATURES } from './features';
import { deskGuard } from './pages/desk/session';
import type { ParentServices } from './people/access';
import { tokenGuards } from './people/guards';
import { guardRoutes } from './platform/http/callers';
import { compiled } from './platform/http/compiled';
import { refusalOfIssues, sendError } from './platform/http/errors';
import { holdPolls } from './platform/http/hold-poll';
import { publishOpenApi } from './platform/http/openapi';
import { notFound, tooSoon } from './platform/http/refusal';
import type { App } from './platform/http/routes';
import { shedLoad } from './platform/http/shed-load';

/** Smaller replies fit a few packets, and compressing them costs more than it saves. */
const COMPRESS_FROM_BYTES = 8_192;
/** Below this, a stream costs more than the compressing does. */
const COMPRESS_AT_ONCE_BYTES = 131_072;
/** A third of the default's time, for replies under a tenth larger. */
const GZIP_LEVEL = 3;

export async function buildApp(services: ParentServices, logger: FastifyServerOptions['logger']): Promise<App> {
  const app = fastify({
    logger,
    // A logger for each request would add only its id, which nothing uses.
    childLoggerFactory: (shared) => shared,
    return503OnClosing: false,
    bodyLimit: LIMITS.bodyBytes,
    // Long enough for an office to send a paper's photographs. Headers must still arrive within a minute.
    requestTimeout: 10 * MINUTE,
    trustProxy: (_address, hop) => hop < services.config.proxies,
    frameworkErrors: sendError,
    routerOptions: { ignoreTrailingSlash: true },
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<ZodType>(({ schema, httpPart = 'body' }) => (data) => {
    const parsed = compiled(schema).safeParse(data);
    return parsed.success ? { value: parsed.data } : { error: refusalOfIssues(parsed.error, httpPart) };
  });
  // Parsing drops whatever a reply's schema does not name, so a stray column cannot leak.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (data) =>
        JSON.stringify(compiled(schema).parse(data)),
  );
  app.setErrorHandler(sendError);
  // Fastify would hang up on a body that is too large, and a sender still writing it would never read the 413.
  app.addHook('onError', async (_request, reply) => void reply.removeHeader('connection'));
  app.setNotFoundHandler(() => Promise.reject(notFound('such route')));
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  guardRoutes(app, { ...tokenGuards(services), desk: deskGuard(services) });
  holdPolls(app, services.store.changes);
  shedLoad(app, services.config.maxPolls);
  await app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    syncThreshold: COMPRESS_AT_ONCE_BYTES,
    encodings: ['gzip'],
    zlibOptions: { level: GZIP_LEVEL },
    globalDecompression: false,
  });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { ttl }) => tooSoon('Too many requests from this network', ttl),
  });
  await publishOpenApi(app);

  app.get('/health', { config: { caller: 'anyone' } }, async () => {
    await sql`select 1`.execute(services.store.db);
    return { status: 'ok' };
  });
  for (const routes of FEATURES) {
    const plugin: FastifyPluginAsync = async (scope) => routes(scope.withTypeProvider(), services);
    // Fastify would otherwise search every loaded module for the plugin's name.
    app.register(Object.assign(plugin, { [Symbol.for('fastify.display-name')]: routes.name }));
  }
  return app;
}
