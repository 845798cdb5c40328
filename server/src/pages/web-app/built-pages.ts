import { hash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { BUILD_TAG } from '@tracker/core/contract/build';

export interface BuiltPage {
  /** As Fastify routes it. */
  url: string;
  markup: string;
}

const INLINE_SCRIPT = /<script(?![^>]*\ssrc=)[^>]*>([\s\S]*?)<\/script>/g;
/** Expo also writes each page under its route group, and a site map for developers. */
const NOT_A_ROUTE = /\(|_sitemap/;

/** `app/live/[attemptId].html` is served at `/app/live/:attemptId`, and `sit/index.html` at `/sit`. */
const urlOf = (file: string): string =>
  `/${file.replaceAll(sep, '/')}`
    .replace(/(\/index)?\.html$/, '')
    .replace(/\[(\w+)]/g, ':$1')
    .replace('+not-found', '*');

export function readBuiltPages(distDir: string): BuiltPage[] {
  if (!existsSync(distDir)) return [];
  return readdirSync(distDir, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.html') && !NOT_A_ROUTE.test(file))
    .map((file) => ({ url: urlOf(file), markup: readFileSync(join(distDir, file), 'utf8') }));
}

export function appBuildOf(pages: readonly BuiltPage[]): string | undefined {
  const markup = pages.find(({ url }) => url === '/app')?.markup;
  return markup?.match(`<meta name="${BUILD_TAG}" content="(\\w+)">`)?.[1];
}

/** For the content security policy, which then lets these scripts run and no other inline one. */
export function inlineScriptHashes(pages: readonly BuiltPage[]): string[] {
  const scripts = pages.flatMap(({ markup }) => [...markup.matchAll(INLINE_SCRIPT)].map(([, script = '']) => script));
  return [...new Set(scripts)].map((script) => `'sha256-${hash('sha256', script, 'base64')}'`);
}
