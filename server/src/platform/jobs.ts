import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@tracker/core/rules/time';
import type { FastifyBaseLogger } from 'fastify';
import { logFault } from './http/errors';
import { sendDueMail } from '../people/mail/send-due-mail';
import type { Services } from './services';
import { remindOfChallenges } from '../results/challenges/remind-of-challenges';
import { deleteExpiredRows } from '../people/accounts/expired-rows';
import { sweepQuietAttempts } from '../sitting/attempts/quiet-attempts';

interface Job {
  run(services: Services): Promise<void>;
  pause: number;
}

/** Each is safe to repeat, to miss, and to run on several servers at once. */
export const JOBS = {
  quietAttempts: { run: sweepQuietAttempts, pause: SECOND },
  challengeDeadlines: { run: remindOfChallenges, pause: 3 * SECOND },
  mail: { run: sendDueMail, pause: SECOND / 4 },
  expiredRows: { run: deleteExpiredRows, pause: 10 * MINUTE },
} satisfies Record<string, Job>;

/** Runs each job in a loop of its own, so that a slow mail server delays no notice. Returns how to stop them. */
export function startJobs(services: Services, log: FastifyBaseLogger): () => Promise<unknown> {
  const stop = new AbortController();
  const loops = Object.entries<Job>(JOBS).map(async ([name, job]) => {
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
