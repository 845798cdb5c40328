import { SECOND } from './time';

const FIRST_WAIT = 2 * SECOND;
const LONGEST_WAIT = 10 * SECOND;

/**
 * How long any poll waits after this many failures in a row. Each wait is cut by up to a quarter, so that clients
 * that lost the server together do not all come back together.
 */
export const backOff = (failures: number, random: () => number = Math.random): number =>
  Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** (failures - 1)) * (1 - random() / 4);
