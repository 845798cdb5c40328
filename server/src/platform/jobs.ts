import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { logFault } from './http/errors';
import type { Services } from './services';

export interface Job {
  run(services: Services): Promise<void>;
  pause: number;
}

/** Runs each job in a loop of its own, so that a slow mail server delays no notice. Returns how to stop them. */
export function startJobs(
  jobs: Record<string, Job>,
  services: Services,
  log: FastifyBaseLogger,
): () => Promise<unknown> {
  const stop = new AbortController();
  setMaxListeners(Object.keys(jobs).length, stop.signal);
  const loops = Object.entries(jobs).map(async ([name, job]) => {
    let isFailing = false;
    while (!stop.signal.aborted) {
      try {
        await job.run(services);
        isFailing = false;
      } catch (error) {
        // An outage is logged once, not on every turn.
        if (!isFailing) logFault(log, error, `The ${name} job`);
        isFailing = true;
      }
      await sleep(job.pause, undefined, { signal: stop.signal }).catch(() => {});
    }
  });
  return () => {
    stop.abort();
    return Promise.all(loops);
  };
}
