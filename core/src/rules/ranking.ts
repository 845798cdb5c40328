import type { BoardRow, Standing } from '../contract/leaderboard';
import { fromHundredths } from './marking';

/** Hundredths of a mark; null with no marked work, which is not the same as a marked zero. */
export type Total = number | null;

export interface Entrant {
  nickname: string;
  isOwnChild: boolean;
  /** The running total at the end of each week of the term. The last is the term's score. */
  totals: readonly Total[];
}

const UNRANKED = -1;
const alphabetical = new Intl.Collator('en-AU').compare;

const scoreOf = ({ totals }: Entrant): Total => totals.at(-1) ?? null;

/** Ranks any of these totals: one more than the number that are higher, so ranks run 1, 2, 2, 4. */
function rankAmong(totals: readonly Total[]): (total: Total) => number | null {
  const ascending = new Float64Array(totals.filter((total) => total !== null)).sort();
  const ranks = new Map<Total, number>();
  ascending.forEach((total, position) => ranks.set(total, ascending.length - position));
  return (total) => ranks.get(total) ?? null;
}

/** Highest first, equal rows by nickname, and those with no marked work last. */
export function rankRows(entrants: readonly Entrant[]): BoardRow[] {
  const rankOf = rankAmong(entrants.map(scoreOf));
  return [...entrants]
    .sort((a, b) => (scoreOf(b) ?? UNRANKED) - (scoreOf(a) ?? UNRANKED) || alphabetical(a.nickname, b.nickname))
    .map((entrant) => ({
      rank: rankOf(scoreOf(entrant)),
      nickname: entrant.nickname,
      score: fromHundredths(scoreOf(entrant) ?? 0),
      isOwnChild: entrant.isOwnChild,
    }));
}

/** Where the parent's own child stands. `weekStarts` has the first day of each week that has begun. */
export function standingOf(
  entrants: readonly Entrant[],
  weekStarts: readonly string[],
  isFinal: boolean,
): Standing | null {
  const own = entrants.find(({ isOwnChild }) => isOwnChild);
  const scores = entrants.map(scoreOf).filter((score) => score !== null);
  const rankOf = rankAmong(scores);
  const score = own ? scoreOf(own) : null;
  const rank = rankOf(score);
  if (!own || score === null || rank === null) return null;

  const weeks = weekStarts.map((startsOn, week) => {
    const totalOf = ({ totals }: Entrant): Total => totals[week] ?? null;
    return { startsOn, rank: rankAmong(entrants.map(totalOf))(totalOf(own)) };
  });
  const rankOnMonday = isFinal ? null : (weeks.at(-2)?.rank ?? null);
  const nextScore = Math.min(...scores.filter((other) => other > score));
  const nextRank = rankOf(nextScore);
  return {
    rank,
    isShared: scores.indexOf(score) !== scores.lastIndexOf(score),
    rankedCount: scores.length,
    move: rankOnMonday === null ? null : rankOnMonday - rank,
    next: nextRank === null ? null : { rank: nextRank, marks: fromHundredths(nextScore - score) },
    weeks,
  };
}
