// Gives the built app and student page each a manifest and a service worker, so that they install and open offline.
import { hash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getManifest } from '@serwist/build';
import { BUILD_TAG } from '@tracker/core/contract/build';
import { palettes } from '@tracker/core/design/tokens';
import { STYLESHEET } from '@tracker/server/pages/site/stylesheet';
import { build } from 'esbuild';
import type { PrecacheEntry } from 'serwist';

interface Site {
  scope: string;
  name: string;
  display: 'standalone' | 'minimal-ui';
  /** Globs, within the site's folder, of the files whose names change with their content. */
  hashedFiles: string[];
  /** The content of the page's other files, by address. */
  otherFiles: Record<string, Buffer | string>;
}

/** Schools keep iPads that stop at iPadOS 15. */
export const OLDEST_BROWSERS = ['es2021', 'safari15', 'ios15'];

/** Lets the first screen have the network to itself. */
const REGISTER_AFTER_MS = 1_000;
const FONTS = '*.{ttf,otf,woff2}';
const ICONS = [
  { src: '/app/icons/icon-192.png', sizes: '192x192', type: 'image/png' },
  { src: '/app/icons/icon-512.png', sizes: '512x512', type: 'image/png' },
  { src: '/app/icons/maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
];

const fingerprint = (content: Buffer | string): string => hash('sha256', content).slice(0, 16);
const versioned = (url: string, content: Buffer | string): string => `${url}?v=${fingerprint(content)}`;

/** The browser checks each file against its hash, so a worker holds one whole build or does not install. */
const kept = (url: string, content: Buffer | string): PrecacheEntry => ({
  url,
  revision: null,
  integrity: `sha256-${hash('sha256', content, 'base64')}`,
});

async function keptFiles({ scope, hashedFiles, otherFiles }: Site): Promise<PrecacheEntry[]> {
  const { manifestEntries = [], warnings } = await getManifest({
    globDirectory: join('dist', scope),
    globPatterns: hashedFiles,
    maximumFileSizeToCacheInBytes: 5_000_000,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  return [
    ...manifestEntries.map(({ url }) => kept(`${scope}/${url}`, readFileSync(join('dist', scope, url)))),
    ...Object.entries(otherFiles).map(([url, content]) => kept(versioned(url, content), content)),
  ].sort((a, b) => a.url.localeCompare(b.url, 'en'));
}

const headTags = ({ scope }: Site, buildId: string): string => `
<meta name="${BUILD_TAG}" content="${buildId}">
<meta name="theme-color" media="(prefers-color-scheme: light)" content="${palettes.light.page}">
<meta name="theme-color" media="(prefers-color-scheme: dark)" content="${palettes.dark.page}">
<link rel="manifest" href="${scope}/manifest.webmanifest">
<link rel="apple-touch-icon" href="/app/icons/apple-touch-icon.png">
<script>
for (const event of ['load', 'online']) addEventListener(event, () => setTimeout(() => {
  navigator.serviceWorker?.register('${scope}/service-worker.js', { scope: '${scope}' }).catch(() => {});
}, ${REGISTER_AFTER_MS}));
</script>
`;

/** A page names its other files with their versions, so that a newer page is never given an older worker's copy. */
function rewritePages(site: Site, buildId: string): void {
  const folder = join('dist', site.scope);
  for (const file of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!file.endsWith('.html')) continue;
    const markup = Object.entries(site.otherFiles).reduce(
      (page, [url, content]) => page.replace(`"${url}"`, `"${versioned(url, content)}"`),
      readFileSync(join(folder, file), 'utf8'),
    );
    writeFileSync(join(folder, file), markup.replace('</head>', `${headTags(site, buildId)}</head>`));
  }
}

function writeManifest({ scope, name, display }: Site): void {
  const colours = { theme_color: palettes.light.page, background_color: palettes.light.page };
  const manifest = { id: scope, name, lang: 'en-AU', scope, start_url: scope, display, ...colours, icons: ICONS };
  writeFileSync(join('dist', scope, 'manifest.webmanifest'), JSON.stringify(manifest));
}

async function addWorker(site: Site): Promise<void> {
  const files = await keptFiles(site);
  rewritePages(site, fingerprint(JSON.stringify(files)));
  // Every exported page is blank until the router has read the address, so the first stands in for them all.
  const page = readFileSync(join('dist', site.scope, 'index.html'));
  const keptPage = versioned(site.scope, page);
  await build({
    entryPoints: ['scripts/service-worker.ts'],
    outdir: join('dist', site.scope),
    bundle: true,
    minify: true,
    target: OLDEST_BROWSERS,
    define: {
      FILES: JSON.stringify([...files, kept(keptPage, page)]),
      KEPT_PAGE: JSON.stringify(keptPage),
      SCOPE: JSON.stringify(site.scope),
    },
  });
}

export async function makeInstallable(): Promise<void> {
  const built = (url: string): [string, Buffer] => [url, readFileSync(join('dist', url))];
  const sites: Site[] = [
    {
      scope: '/app',
      name: 'Test Tracker',
      display: 'standalone',
      // Not the router's own pictures, which are for headers that the app never draws.
      hashedFiles: ['_expo/static/**/*.{js,css}', `assets/**/${FONTS}`, 'assets/assets/**'],
      otherFiles: {},
    },
    {
      scope: '/sit',
      name: 'Your papers',
      // An iPhone gives a standalone page storage of its own, which the child's link could never reach.
      display: 'minimal-ui',
      hashedFiles: [`assets/${FONTS}`],
      otherFiles: {
        '/site.css': STYLESHEET,
        ...Object.fromEntries(['/sit/assets/main.js', '/sit/assets/page.css'].map(built)),
      },
    },
  ];
  cpSync('mobile/assets/web', 'dist/app/icons', { recursive: true });
  for (const site of sites) {
    writeManifest(site);
    await addWorker(site);
  }
}
