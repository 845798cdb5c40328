import fastifyStatic from '@fastify/static';
import { protectPages } from '../../platform/http/page-headers';
import type { Routes } from '../../platform/http/routes';
import { inlineScriptHashes, readBuiltPages } from './built-pages';

/** Expo puts a content hash in these files' names, so they never change. */
const HASHED_FILES = ['/app/_expo/*', '/app/assets/*'];
const OTHER_FILES = ['/app/favicon.ico', '/sit/assets/*'];

/** The built pages: the app's web export under /app and the student page under /sit. */
export const webAppRoutes: Routes = async (app, { distDir }) => {
  const config = { caller: 'anyone' } as const;
  const pages = readBuiltPages(distDir);
  if (pages.length === 0) return;
  await protectPages(app, inlineScriptHashes(pages));
  await app.register(fastifyStatic, { root: distDir, serve: false, preCompressed: true });

  for (const { url, markup } of pages) {
    app.get(url, { config }, (_request, reply) =>
      reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(markup),
    );
  }
  for (const url of [...HASHED_FILES, ...OTHER_FILES]) {
    const options = HASHED_FILES.includes(url) ? { maxAge: '1y', immutable: true } : {};
    app.get<{ Params: { '*'?: string } }>(url, { config, compress: false }, ({ params }, reply) => {
      const folder = url.slice(0, url.lastIndexOf('/'));
      return reply.sendFile(params['*'] ?? url.slice(folder.length), distDir + folder, options);
    });
  }
};
