import type { LivePaper, LiveQuestion } from '../contract/live';
import type { Activity } from './activity';

/** With fewer, the mean would say too much about each child. */
const LEAST_CHILDREN = 5;
/** A time past both of these is a page that was left open, and counts as that child's own median. */
const AWAY_SECONDS = 600;
const AWAY_MEDIANS = 5;

/** A paper's running figures, per question, over its first sittings. It is stored as JSON. */
export interface Timings {
  counts: number[];
  seconds: number[];
}

type Sat = Pick<Activity, 'picks'> & { clock: Pick<Activity['clock'], 'seconds'> };

/** Adds a finished first sitting, in place; with -1, takes it out again. */
export function tally(timings: Timings, { picks, clock }: Sat, sign: 1 | -1): Timings {
  const ascending = clock.seconds.filter((_, slot) => picks[slot]).sort((a, b) => a - b);
  const median = ascending[(ascending.length - 1) >> 1] ?? 0;
  const away = Math.max(AWAY_SECONDS, AWAY_MEDIANS * median);
  for (const [slot, spent] of clock.seconds.entries()) {
    const weight = picks[slot] ? sign : 0;
    timings.counts[slot] = (timings.counts[slot] ?? 0) + weight;
    timings.seconds[slot] = (timings.seconds[slot] ?? 0) + weight * (spent > away ? median : spent);
  }
  return timings;
}

export const typicalTimes = ({ counts, seconds }: Timings): (number | null)[] =>
  counts.map((count, slot) => (count < LEAST_CHILDREN ? null : Math.round((seconds[slot] ?? 0) / count)));

type Timed = Pick<LiveQuestion, 'seconds' | 'typicalSeconds'>;
type PaperSize = Pick<LivePaper, 'questionCount' | 'allowedSeconds'>;

/** The typical time, or until there is one the question's share of the allowed time. */
export const usualSeconds = (paper: PaperSize, { typicalSeconds }: Timed): number =>
  Math.max(1, typicalSeconds ?? paper.allowedSeconds / paper.questionCount);

export const isSlow = (paper: PaperSize, question: Timed): boolean =>
  question.seconds > 2 * usualSeconds(paper, question);

export const isVeryQuick = (paper: PaperSize, question: Timed): boolean =>
  4 * question.seconds < usualSeconds(paper, question);
