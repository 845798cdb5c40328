import type { TrialPaperStatus } from '../contract/trials';
import { hasClosed, hasOpened } from './opening-hours';
import { MINUTE, SECOND } from './time';

/** For this long after a hand-in, the next paper can be started. */
export const BREAK_BETWEEN_PAPERS = 30 * MINUTE;

export interface TrialTimes {
  opensAt: number;
  /** The last second in which the first paper can be started. */
  closesAt: number;
  /** When a release stopped any paper from starting. */
  closedAt: number | null;
}

export interface SatPaper {
  submittedAt: number | null;
  cutOffAt: number | null;
  handedInBy: string | null;
}

export interface PaperTurn {
  status: TrialPaperStatus;
  /** The last second in which it can be started. A later paper has the next one's, and none while one is being sat. */
  startBy: number | null;
}

/** A page's own `submit` may arrive after the cut-off, stamped earlier. That must not shorten a break already begun. */
const breakBeganAt = ({ submittedAt, cutOffAt, handedInBy }: SatPaper): number | null =>
  handedInBy ? cutOffAt : submittedAt;

/** A paper that can be started until `startBy`, or must wait for one that can, is missed from then on. */
export const statusAt = ({ status, startBy }: PaperTurn, now: number): TrialPaperStatus =>
  hasClosed({ opensAt: null, closesAt: startBy }, now) ? 'missed' : status;

/** Where each paper of a trial stands for one child. `sat` has a slot for each, and `extendedTo` is a tutor's. */
export function turnsAt(
  trial: TrialTimes,
  sat: readonly (SatPaper | undefined)[],
  extendedTo: number | null,
  now: number,
): PaperTurn[] {
  const nextSlot = sat.findLastIndex((paper) => paper !== undefined) + 1;
  const previous = sat[nextSlot - 1];
  const isSitting = sat.some((paper) => paper?.submittedAt === null);
  const ownLimit = previous ? (breakBeganAt(previous) ?? Infinity) + BREAK_BETWEEN_PAPERS : trial.closesAt;
  const limit = Math.min(
    isSitting ? Infinity : Math.max(ownLimit, extendedTo ?? 0),
    (trial.closedAt ?? Infinity) - SECOND,
  );
  const startBy = limit === Infinity ? null : limit;
  return sat.map((paper, slot): PaperTurn => {
    if (paper) return { status: paper.submittedAt === null ? 'sitting' : 'done', startBy: null };
    // Only a platform, which is trusted about order, can pass a paper by.
    if (slot < nextSlot) return { status: 'missed', startBy: trial.opensAt };
    const status = slot === nextSlot && !isSitting ? 'next' : 'later';
    return { status: statusAt({ status, startBy }, now), startBy };
  });
}

export const canStart = ({ opensAt }: Pick<TrialTimes, 'opensAt'>, turn: PaperTurn | undefined, now: number): boolean =>
  turn !== undefined && statusAt(turn, now) === 'next' && hasOpened({ opensAt, closesAt: null }, now);
