import { execFile } from 'node:child_process';
import { onTestFinished } from 'vitest';
import { collegeOf } from './college';
import { BUILT_COMMAND, spawnServer } from './process';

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
