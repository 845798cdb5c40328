import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

const failed: string[] = [];

/** Says whether the command passed. Beside another, its output is held until it ends, so that the two do not mingle. */
async function passes(command: string, stdio: 'pipe' | 'inherit'): Promise<boolean> {
  const child = spawn(`(${command}) 2>&1`, { shell: true, stdio: ['ignore', stdio, 'inherit'] });
  const [[status], output] = await Promise.all([once(child, 'close'), child.stdout && text(child.stdout)]);
  if (output) process.stdout.write(output);
  if (status !== 0) failed.push(command);
  return status === 0;
}

const components = passes('npm test --workspace mobile', 'pipe');
if (await passes('npm run typecheck && npm run build', 'inherit')) {
  // ESLint has no time limit to miss, so it can take what is left of the processor while tests wait.
  await Promise.all([passes('vitest run', 'inherit'), passes('nice npm run lint', 'pipe')]);
}
await components;

// Their own output may be far above.
for (const command of failed) console.error(`Failed: ${command}`);
if (failed.length > 0) process.exitCode = 1;
