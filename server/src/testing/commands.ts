import { execFile } from 'node:child_process';
import { symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { onTestFinished } from 'vitest';
import { collegeOf } from './college';
import { BUILT_COMMAND, DIST_DIR, spawnServer } from './process';
import { scratchDir } from './server';

/** Runs the built `test-tracker` to its end. */
export function runCommand(env, ...args) {
  const [node, main] = BUILT_COMMAND;
  return new Promise((resolve) => {
    execFile(node, [main, ...args], { env, timeout: 60_000 }, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, output: stdout + stderr }),
    );
  });
}

/** The built server as a process of its own, on the real clock, with a college's calls to it. */
export async function spawnCollege(env, command?, cwd?) {
  const running = await spawnServer(env, command, cwd);
  onTestFinished(async () => void (await running.stop('SIGKILL')));
  return { running, college: collegeOf({ url: running.url, clock: Date.now, config: { dataDir: env.DATA_DIR } }) };
}

/** The built `serve` with its libraries in the same file. It starts in half the time, for a test of many starts. */
export async function quickServeCommand() {
  const [node, main] = BUILT_COMMAND;
  const folder = scratchDir();
  // The server searches its own folder for pages, so the libraries must lie outside it.
  const outfile = join(folder, 'dist/main.mjs');
  symlinkSync(join(DIST_DIR, '../node_modules'), join(folder, 'node_modules'));
  await build({
    entryPoints: [main],
    outfile,
    bundle: true,
    minifyWhitespace: true,
    platform: 'node',
    format: 'esm',
    external: ['better-sqlite3', '@node-rs/argon2'],
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  });
  return [node, outfile, 'serve'];
}
