// Used before anything is installed, so it is plain JavaScript with no dependencies.
import { spawnSync } from 'node:child_process';

/**
 * Runs a long command behind one line of progress. If it fails, shows all that it wrote and ends this process.
 * Everything goes to standard error, because `npm pack` prints its result on standard output.
 */
export function runQuietly(progress, command, cwd) {
  console.error(progress);
  const { status, stdout } = spawnSync(`${command} 2>&1`, { cwd, shell: true, encoding: 'utf8', maxBuffer: Infinity });
  if (status === 0) return;
  console.error(`${stdout}\n"${command}" failed.`);
  process.exit(status ?? 1);
}
