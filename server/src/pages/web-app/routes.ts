import fastifyStatic from '@fastify/static';
import { BUILD_TAG } from '@tracker/core/contract/build';
import { protectPages } from '../../platform/http/page-headers';
import type { Routes } from '../../platform/http/routes';
import { appBuildOf, inlineScriptHashes, readBuiltPages } from './built-pages';

/** Expo puts a content hash in these files' names, so they never change. */
const HASHED_FILES = ['/app/_expo/*', '/app/assets/*'];
const WORKERS = ['/app/service-worker.js', '/sit/service-worker.js'];
const MANIFESTS = ['/app/manifest.webmanifest', '/sit/manifest.webmanifest'];
const OTHER_FILES = ['/app/favicon.ico', '/app/icons/*', '/sit/assets/*', ...WORKERS, ...MANIFESTS];

/** The built pages: the app's web export under /app and the student page under /sit. */
export const webAppRoutes: Routes = async (app, { distDir }) => {
  const config = { caller: 'anyone' } as const;
  const pages = readBuiltPages(distDir);
  if (pages.length === 0) return;
  await protectPages(app, inlineScriptHashes(pages));
  await app.register(fastifyStatic, { root: distDir, serve: false, preCompressed: true });

  // On the listener, since a hook would not reach the API's replies, by which an open app learns of an upgrade.
  const build = appBuildOf(pages);
  if (build) app.server.prependListener('request', (_request, response) => response.setHeader(BUILD_TAG, build));

  for (const { url, markup } of pages) {
    app.get(url, { config }, (_request, reply) =>
      reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(markup),
    );
  }
  for (const url of [...HASHED_FILES, ...OTHER_FILES]) {
    const options = HASHED_FILES.includes(url) ? { maxAge: '1y', immutable: true } : {};
    app.get<{ Params: { '*'?: string } }>(url, { config, compress: false }, ({ params }, reply) => {
      const folder = url.slice(0, url.lastIndexOf('/'));
      // A worker's own folder, /app/, would leave out /app itself.
      if (WORKERS.includes(url)) reply.header('service-worker-allowed', folder);
      return reply.sendFile(params['*'] ?? url.slice(folder.length), distDir + folder, options);
    });
  }
};
