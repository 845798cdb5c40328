import { fork, type ChildProcess } from 'node:child_process';
import { SECOND } from '@tracker/core/rules/time';
import pLimit from 'p-limit';
import { Refusal } from '../http/refusal';
import type { Outcome } from './serve-apart';

const HEAP_MEGABYTES = 192;
const LONGEST = 120 * SECOND;
/** Long enough for an upload's next image to find it. */
const KEPT_FOR = SECOND;

const FLAGS = [`--max-old-space-size=${HEAP_MEGABYTES}`, '--max-semi-space-size=4'];
/** Tests run this file's source, but start the built tasks too: compiling one at every start would treble its time. */
const BUILT = new URL(import.meta.url.endsWith('.ts') ? '../../../../dist/' : './', import.meta.url);

/** One task at a time, of whatever kind, so that uploads that arrive together need no more memory than one. */
const inTurn = pLimit(1);

/** Nothing, if the process ends first. */
function ask<Output>(child: ChildProcess, input: object): Promise<Outcome<Output> | undefined> {
  const patience = setTimeout(() => child.kill('SIGKILL'), LONGEST);
  return new Promise<Outcome<Output> | undefined>((resolve, reject) => {
    child.once('message', resolve).once('error', reject);
    // Running out of memory or time ends it by a signal. Anything else is our own fault.
    child.once('exit', (code) =>
      code ? reject(new Error(`A task's process ended with ${code}`)) : resolve(undefined),
    );
    child.send(input, () => {});
  }).finally(() => {
    clearTimeout(patience);
    for (const event of ['message', 'error', 'exit']) child.removeAllListeners(event);
  });
}

/**
 * Runs a task in a process of its own, so that it can neither stall the server nor exhaust its memory. `entry` names,
 * with no extension, a module that calls `serveApart` and is listed in `scripts/build.ts`. An input that takes too much
 * memory or time is refused with `tooMuch`.
 */
export function runApart<Input extends object, Output>(
  entry: string,
  tooMuch: (input: Input) => Refusal,
): (input: Input) => Promise<Output> {
  let child: ChildProcess | undefined;
  let idle: NodeJS.Timeout | undefined;
  return (input) =>
    inTurn(async () => {
      clearTimeout(idle);
      if (!child?.connected) {
        const env = { PATH: process.env.PATH, MALLOC_ARENA_MAX: '1' };
        child = fork(new URL(`${entry}.js`, BUILT), {
          execArgv: FLAGS,
          env,
          serialization: 'advanced',
          stdio: 'ignore',
        });
      }
      const asked = child;
      child = undefined;
      const outcome = await ask<Output>(asked, input);
      if (!outcome) throw tooMuch(input);
      child = asked;
      idle = setTimeout(() => asked.connected && asked.disconnect(), KEPT_FOR);
      if ('output' in outcome) return outcome.output;
      if ('fault' in outcome) throw outcome.fault;
      throw new Refusal(outcome.status, outcome.code, outcome.reason);
    });
}
