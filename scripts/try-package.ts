// Installs the packed product (or the git URL given) in an empty folder, and runs both of its servers there.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { XLSX_TYPE } from '@tracker/server/platform/spreadsheets/sheet';
import { freePort, spawnServer } from '@tracker/server/testing/process';
import sharp from 'sharp';
import writeExcelFile from 'write-excel-file/node';
import { name } from '../package.json';

const COURSE_KEY = 'package-course-key-0123456789abcdef';
const PAGES = ['/health', '/register', '/desk/sign-in', '/sit', '/app', '/app/live/any'];

const folder = mkdtempSync(join(tmpdir(), 'tracker-package-'));
const npm = (cwd: string, ...args: string[]): string =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

const assetsIn = (dist: string): string[] =>
  readdirSync(dist, { recursive: true, encoding: 'utf8' })
    .filter((file) => /^(app|sit)\/.*\.(js|css|ttf|png|ico|webmanifest)$/.test(file))
    .map((file) => `/${file}`);

/** Uploads are opened by processes of their own, whose scripts the package must hold too. */
async function tryUploads(url: string): Promise<void> {
  const send = async (method: string, path: string, type: string, body: Buffer | string): Promise<void> => {
    const headers = { authorization: `Bearer ${COURSE_KEY}`, 'content-type': type };
    const reply = await fetch(url + path, { method, headers, body: new Uint8Array(Buffer.from(body)) });
    assert.equal(reply.status, 200, `${path}: ${await reply.text()}`);
  };
  await send('PUT', '/course/courses/course', 'application/json', '{"name":"Sample","track":"selective"}');
  await send('PUT', '/course/classes/6a', 'application/json', '{"name":"6A","courseId":"course"}');
  const roster = writeExcelFile([
    ['Student ID', 'First name', 'Year', 'Class'],
    [1, 'Sample', 6, '6A'],
  ]);
  await send('POST', '/course/roster', XLSX_TYPE, await roster.toBuffer());
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } });
  await send('PUT', '/course/images/sample.png', 'image/png', await image.png().toBuffer());
}

try {
  const tarball = (): string =>
    join(folder, JSON.parse(npm('.', 'pack', '--json', '--silent', '--pack-destination', folder))[0].filename);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', process.argv[2] ?? tarball());
  // npm leaves some names out of a package. Only the counts can be compared, as each build hashes its names afresh.
  const assets = assetsIn(join(folder, 'node_modules', name, 'dist'));
  assert.equal(assets.length, assetsIn('dist').length, 'The package lacks some built assets');

  for (const command of ['serve', 'demo']) {
    const bin = join(folder, 'node_modules/.bin/test-tracker');
    const env = { PORT: String(await freePort()), ...(command === 'serve' && { COURSE_KEY }) };
    const server = await spawnServer(env, [bin, command], folder);
    try {
      for (const path of [...PAGES, ...assets]) {
        const reply = await fetch(server.url + path);
        await reply.arrayBuffer();
        assert.equal(reply.status, 200, `${command}: ${path}`);
      }
      if (command === 'serve') await tryUploads(server.url);
      for (let waited = 0; command === 'demo' && !/password/i.test(server.output()); waited += 1) {
        assert.ok(waited < 120, `The demo did not finish starting: ${server.output()}`);
        await new Promise((resolve) => setTimeout(resolve, 1_000));
      }
    } finally {
      await server.stop();
    }
    console.log(`The installed "test-tracker ${command}" serves ${PAGES.length} pages and ${assets.length} assets.`);
  }
} finally {
  rmSync(folder, { recursive: true, force: true });
}
