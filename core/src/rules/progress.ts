import type { AbandonedAttempt, Progress, ProgressAttempt, ProgressQuery, Trend } from '../contract/progress';
import { divideHalfUp, percentInTenths, type Result } from './marking';

/** The trend compares this many of the latest results with as many before them. */
const TREND_SPAN = 3;
const FLAT_WITHIN_TENTHS = 30;

export type ProgressFigures = Pick<Progress, 'markedCount' | 'passedCount' | 'average' | 'passRate' | 'trend'>;

const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

function trendOf(tenths: readonly number[]): Trend | null {
  if (tenths.length < 2 * TREND_SPAN) return null;
  // Sums are compared, since a mean of three is rarely exact.
  const gain = sum(tenths.slice(-TREND_SPAN)) - sum(tenths.slice(-2 * TREND_SPAN, -TREND_SPAN));
  if (Math.abs(gain) <= FLAT_WITHIN_TENTHS * TREND_SPAN) return 'flat';
  return gain > 0 ? 'up' : 'down';
}

/** `results` are in order of submission. One with no mark counts for nothing. */
export function progressFigures(results: readonly Pick<Result, 'percent' | 'passed'>[]): ProgressFigures {
  const tenths = results.flatMap(({ percent }) => (percent === null ? [] : Math.round(percent * 10)));
  const markedCount = tenths.length;
  const passedCount = results.filter((result) => result.passed).length;
  return {
    markedCount,
    passedCount,
    average: markedCount === 0 ? null : divideHalfUp(sum(tenths), markedCount) / 10,
    passRate: markedCount === 0 ? null : percentInTenths(passedCount, markedCount) / 10,
    trend: trendOf(tenths),
  };
}

export type ListedAttempt = ProgressAttempt | AbandonedAttempt;

export function filterAttempts<Attempt extends Pick<ListedAttempt, 'subject' | 'termId'>>(
  attempts: readonly Attempt[],
  { subject, term }: ProgressQuery,
): Attempt[] {
  return attempts.filter((attempt) => (!subject || attempt.subject === subject) && (!term || attempt.termId === term));
}

export const endedOn = (attempt: ListedAttempt): string =>
  'submittedOn' in attempt ? attempt.submittedOn : attempt.endedOn;

/** Newest first, from two lists that are oldest first. Within a day, the abandoned come last. */
export const fullAttemptList = (
  submitted: readonly ProgressAttempt[],
  abandoned: readonly AbandonedAttempt[],
): ListedAttempt[] =>
  [...abandoned, ...submitted].reverse().sort((a, b) => Date.parse(endedOn(b)) - Date.parse(endedOn(a)));

export type TimeSpent = Pick<ProgressAttempt, 'activeSeconds' | 'idleSeconds' | 'allowedSeconds'>;

export function totalTime(attempts: readonly TimeSpent[]): TimeSpent {
  const total = (part: keyof TimeSpent): number => sum(attempts.map((attempt) => attempt[part]));
  return {
    activeSeconds: total('activeSeconds'),
    idleSeconds: total('idleSeconds'),
    allowedSeconds: total('allowedSeconds'),
  };
}

/** At most `limit` runs of neighbours, in order, whose lengths differ by one at most. */
export function inRuns<Item>(items: readonly Item[], limit: number): Item[][] {
  const count = Math.min(limit, items.length);
  const edge = (run: number): number => Math.floor((run * items.length) / count);
  return Array.from({ length: count }, (_, run) => items.slice(edge(run), edge(run + 1)));
}

/** Each value averaged with those before it, `span` in all. */
export function runningAverage(values: readonly number[], span: number): number[] {
  return values.map((_, position) => {
    const recent = values.slice(Math.max(0, position + 1 - span), position + 1);
    return sum(recent) / recent.length;
  });
}
