import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

/** Says whether the command passed. Beside another, its output is held until it ends, so that the two do not mingle. */
async function passes(command: string, stdio: 'pipe' | 'inherit'): Promise<boolean> {
  const child = spawn(`(${command}) 2>&1`, { shell: true, stdio: ['ignore', stdio, 'inherit'] });
  const [[status], output] = await Promise.all([once(child, 'close'), child.stdout && text(child.stdout)]);
  if (output) process.stdout.write(output);
  return status === 0;
}

const results = await Promise.all([
  passes('npm run lint && npm run typecheck && npm run build && vitest run', 'inherit'),
  passes('npm test --workspace mobile', 'pipe'),
]);
if (results.includes(false)) process.exitCode = 1;
