import type { ChildTrial } from '../contract/trials';
import { MINUTE, SECOND } from './time';

/** Lets the screen have the network to itself. */
const START_AFTER = 2 * SECOND;
export const BETWEEN_CALLS = 400;
/** A college's children start and hand in together, and nothing that is read ahead is on a screen. */
const TRIAL_RUSH = 30 * SECOND;
const SPREAD_AFTER_RUSH = 2 * MINUTE;

/** How long after a change the app waits to renew what it keeps for reading offline. */
export function readAheadAfter(
  trials: readonly Pick<ChildTrial, 'opensAt' | 'releasedAt'>[],
  now: number,
  random: () => number = Math.random,
): number {
  const isTrialOn = trials.some(({ opensAt, releasedAt }) => releasedAt === null && Date.parse(opensAt) <= now);
  return isTrialOn ? TRIAL_RUSH + random() * SPREAD_AFTER_RUSH : START_AFTER;
}

const IMAGES_WITHIN = 30 * SECOND;

/** How long the student page waits to fetch the images that are not yet on its screen. A trial's room starts together. */
export const imagesAheadAfter = (isInTrial: boolean): number => (isInTrial ? Math.random() * IMAGES_WITHIN : 0);
