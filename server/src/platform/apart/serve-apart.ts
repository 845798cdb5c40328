import { writeFile } from 'node:fs/promises';
import { giveWay } from '../give-way';
import { Refusal } from '../http/refusal';

export type Outcome<Output> = { output: Output } | { fault: unknown } | Pick<Refusal, 'status' | 'code' | 'reason'>;

const outcomeOf = (error: unknown): Outcome<never> =>
  error instanceof Refusal ? { status: error.status, code: error.code, reason: error.reason } : { fault: error };

/** The other end of `runApart`. The process ends when the server lets go of it. */
export function serveApart<Input, Output>(task: (input: Input) => Promise<Output>): void {
  giveWay();
  // When a container is full, Linux then ends this process and not the server. Other systems have no such file.
  writeFile('/proc/self/oom_score_adj', '1000').catch(() => {});
  process.on('message', async (input: Input) => {
    process.send?.(await task(input).then((output) => ({ output }), outcomeOf));
  });
}
