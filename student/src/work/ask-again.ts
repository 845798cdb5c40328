import type { WorkReply } from '@tracker/core/contract/student';
import { HOUR, MINUTE, SECOND } from '@tracker/core/rules/time';
import { stageAt, type TrialStage } from './trial-stage';

const SLOWEST = 5 * MINUTE;

/** A whole college waits for the start together, and the countdown needs no call. Few wait on a tutor. */
const EVERY: Record<TrialStage['kind'], number> = {
  waiting: MINUTE,
  ready: MINUTE,
  sitting: 15 * SECOND,
  missed: 15 * SECOND,
  done: 2 * MINUTE,
};

/** How long the list of work stands before it is fetched again. Pages that opened together drift apart. */
export function askAgainAfter({ trials }: WorkReply, now: number, random: () => number = Math.random): number {
  const near = trials.filter(({ opensAt }) => Date.parse(opensAt) - now < HOUR);
  return Math.min(SLOWEST, ...near.map((trial) => EVERY[stageAt(trial, now).kind])) * (0.75 + random() / 2);
}
