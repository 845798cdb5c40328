import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { SHARED_SCRIPT_TAG } from '@tracker/core/contract/build';
import { MATHS_FONT_URL } from '@tracker/core/design/question-css';
import { build } from 'esbuild';
import { dependencies } from '../package.json';
import { makeInstallable, OLDEST_BROWSERS } from './installable';
import { runQuietly } from './quietly.js';

const WEB_APP = 'dist/app';
const WEB_APP_STAMP = 'mobile/dist/sources.sha256';
const WEB_APP_SOURCES = ['core/src', 'mobile/src', 'mobile/assets'];
const MATHS_FONT = 'node_modules/@fontsource/noto-sans-math/files/noto-sans-math-latin-400-normal.woff2';

const filesIn = (folder: string, recursive = true): string[] =>
  readdirSync(folder, { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();

function webAppFingerprint(): string {
  const sources = WEB_APP_SOURCES.filter(existsSync).flatMap((folder) => filesIn(folder));
  const files = ['package-lock.json', ...filesIn('mobile', false), ...sources];
  const hash = createHash('sha256');
  for (const file of files.filter((name) => !/\.test\.|\.d\.ts$/.test(name)))
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** The export takes a minute, so it runs only when its sources have changed. */
function buildWebApp(): void {
  const fingerprint = webAppFingerprint();
  if (!existsSync(WEB_APP_STAMP) || readFileSync(WEB_APP_STAMP, 'utf8') !== fingerprint) {
    runQuietly('Building the web app, which takes a minute or two…', 'npm run build:web', 'mobile');
    writeFileSync(WEB_APP_STAMP, fingerprint);
  }
  cpSync('mobile/dist', WEB_APP, { recursive: true });
}

/** Expo has every page load what its routes share. Today needs none of it: see mobile/src/firstScreen.web.ts. */
function deferSharedScript(): void {
  const today = join(WEB_APP, 'index.html');
  const script = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;
  writeFileSync(today, readFileSync(today, 'utf8').replace(script, `<meta name="${SHARED_SCRIPT_TAG}" content="$1">`));
}

async function buildServer(): Promise<void> {
  await build({
    // The server starts the others as processes, and looks for them beside itself.
    entryPoints: [
      'server/src/main.ts',
      'server/src/platform/spreadsheets/table-reader.ts',
      'server/src/platform/spreadsheets/report-writer.ts',
      'server/src/catalogue/images/image-shrinker.ts',
    ],
    entryNames: '[name]',
    outdir: 'dist',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  });
}

async function buildStudentPage(): Promise<void> {
  await build({
    entryPoints: ['student/src/main.ts', 'student/src/page.css'],
    outdir: 'dist/sit/assets',
    bundle: true,
    minify: true,
    format: 'esm',
    target: OLDEST_BROWSERS,
    loader: { '.ttf': 'file' },
  });
  cpSync('student/src/index.html', 'dist/sit/index.html');
  cpSync(MATHS_FONT, join('dist', MATHS_FONT_URL));
}

function compressAssets(): void {
  for (const file of [WEB_APP, 'dist/sit']
    .flatMap((folder) => filesIn(folder))
    .filter((name) => /\.(js|css|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

rmSync('dist', { recursive: true, force: true });
await buildServer();
await buildStudentPage();
buildWebApp();
deferSharedScript();
await makeInstallable();
compressAssets();
