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
  /** The seconds at which work turned to idling, then back, and so on. The clock starts working. */
  turns: number[];
  currentIndex: number;
  /** Per question, in order. */
  seconds: number[];
}

export const secondOnClock = (zeroAt: number, instant: number): number =>
  Math.max(0, Math.floor((instant - zeroAt) / SECOND));

export function timesOf({ elapsedSeconds, idleSeconds }: PaperClock): { activeSeconds: number; idleSeconds: number } {
  return { activeSeconds: elapsedSeconds - idleSeconds, idleSeconds };
}

const kindAfter = (turnCount: number): Stretch['kind'] => (turnCount % 2 === 0 ? 'working' : 'idle');

function extend(turns: number[], kind: Stretch['kind'], from: number, to: number): void {
  if (to > from && kindAfter(turns.length) !== kind) turns.push(from);
}

export function stretchesOf({ turns, elapsedSeconds }: PaperClock): Stretch[] {
  return [0, ...turns]
    .map((from, position) => ({ kind: kindAfter(position), from, to: turns[position] ?? elapsedSeconds }))
    .filter(({ from, to }) => to > from);
}

export const turnsOf = (stretches: readonly Stretch[]): number[] =>
  stretches.filter(({ kind, from }) => from > 0 || kind === 'idle').map(({ from }) => from);

/**
 * Lets time pass, with no event, until `instant`. It changes `clock` in place, so that folding a long
 * attempt stays linear. Boundaries are rounded, never lengths, so the parts always sum to the whole.
 */
export function runClock(clock: PaperClock, instant: number): void {
  const from = clock.elapsedSeconds;
  const to = secondOnClock(clock.zeroAt, instant);
  if (to <= from) return;
  const turn = Math.min(to, Math.max(from, secondOnClock(clock.zeroAt, clock.idleFrom)));
  extend(clock.turns, 'working', from, turn);
  extend(clock.turns, 'idle', turn, to);
  clock.elapsedSeconds = to;
  clock.idleSeconds += to - turn;
  const current = clock.currentIndex - 1;
  if (current >= 0) clock.seconds[current] = (clock.seconds[current] ?? 0) + to - from;
}

export function clockAt(clock: PaperClock, instant: number): PaperClock {
  const later = { ...clock, turns: [...clock.turns], seconds: [...clock.seconds] };
  runClock(later, instant);
  return later;
}
