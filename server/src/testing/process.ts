import { spawn, type ChildProcess } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';

export const DIST_DIR = join(import.meta.dirname, '../../../dist');
export const BUILT_COMMAND = [process.execPath, join(DIST_DIR, 'main.js')];

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  output(): string;
  /** Resolves with the exit code, or null after a kill. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Below the range that outgoing connections use, so that none takes the port before its server does. */
export async function freePort(port = randomInt(12_000, 32_000)): Promise<number> {
  const probe = createServer().listen(port, '127.0.0.1');
  const [listening] = await Promise.allSettled([once(probe, 'listening')]);
  if (listening.status === 'rejected') return freePort();
  await new Promise((done) => probe.close(done));
  return port;
}

/** Runs a server as its own process, and resolves once it has printed that it is running. */
export async function spawnServer(
  env: NodeJS.ProcessEnv,
  [command = '', ...args]: string[] = [...BUILT_COMMAND, 'serve'],
  cwd?: string,
): Promise<ServerProcess> {
  const child = spawn(command, args, { cwd, env: { PATH: process.env.PATH, ...env } });
  const closed = once(child, 'close');
  let output = '';
  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        output += text;
        if (output.includes('running at')) resolve();
      });
    }
    closed.then(() => reject(new Error(`The server did not start: ${output}`)), reject);
  });
  return {
    url: `http://127.0.0.1:${env.PORT}`,
    child,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
