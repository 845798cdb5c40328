import type { Stretch } from '../contract/live';
import { SECOND } from './time';

/** A paper's time, in whole seconds, as it stood when `runClock` last ran. */
export interface PaperClock {
  /** The instant at which the clock read zero. */
  zeroAt: number;
  /** The instant from which time counts as idle. */
  idleFrom: number;
  elapsedSeconds: number;
  idleSeconds: number;
  stretches: Stretch[];
  currentIndex: number;
  /** Per question, in order. */
  seconds: number[];
}

export const secondOnClock = (zeroAt: number, instant: number): number =>
  Math.max(0, Math.floor((instant - zeroAt) / SECOND));

function extend(stretches: Stretch[], kind: Stretch['kind'], from: number, to: number): void {
  if (to <= from) return;
  const last = stretches.at(-1);
  if (last?.kind === kind) stretches[stretches.length - 1] = { kind, from: last.from, to };
  else stretches.push({ kind, from, to });
}

/**
 * Lets time pass, with no event, until `instant`. It changes `clock` in place, so that folding a long
 * attempt stays linear. Boundaries are rounded, never lengths, so the parts always sum to the whole.
 */
export function runClock(clock: PaperClock, instant: number): void {
  const from = clock.elapsedSeconds;
  const to = secondOnClock(clock.zeroAt, instant);
  if (to <= from) return;
  const turn = Math.min(to, Math.max(from, secondOnClock(clock.zeroAt, clock.idleFrom)));
  extend(clock.stretches, 'working', from, turn);
  extend(clock.stretches, 'idle', turn, to);
  clock.elapsedSeconds = to;
  clock.idleSeconds += to - turn;
  const current = clock.currentIndex - 1;
  if (current >= 0) clock.seconds[current] = (clock.seconds[current] ?? 0) + to - from;
}

export function clockAt(clock: PaperClock, instant: number): PaperClock {
  const later = { ...clock, stretches: [...clock.stretches], seconds: [...clock.seconds] };
  runClock(later, instant);
  return later;
}
