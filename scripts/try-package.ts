// Installs the packed product (or the git URL given) in an empty folder, and runs both of its servers there.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort, spawnServer } from '@tracker/server/testing/process';
import { name } from '../package.json';

const PAGES = ['/health', '/register', '/desk/sign-in', '/sit', '/app', '/app/live/any'];

const folder = mkdtempSync(join(tmpdir(), 'tracker-package-'));
const npm = (cwd: string, ...args: string[]): string =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

const assetsIn = (dist: string): string[] =>
  readdirSync(dist, { recursive: true, encoding: 'utf8' })
    .filter((file) => /^(app|sit)\/.*\.(js|css|ttf|png|ico|webmanifest)$/.test(file))
    .map((file) => `/${file}`);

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
    const server = await spawnServer({ PORT: String(await freePort()) }, [bin, command], folder);
    try {
      for (const path of [...PAGES, ...assets]) {
        const reply = await fetch(server.url + path);
        await reply.arrayBuffer();
        assert.equal(reply.status, 200, `${command}: ${path}`);
      }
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
