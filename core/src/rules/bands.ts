import type { Band } from '../contract/leaderboard';
import { divideHalfUp } from './marking';

// Percents here are whole tenths, as a parent reads them, so two that look equal are treated alike.

/** With fewer results than this there is no band and no median. */
export const FEWEST_COMPARED = 20;

/** A band is the first for which under this percent of the results are strictly higher. */
const HIGHER_THAN: [Band, number][] = [
  ['top_10', 10],
  ['next_15', 25],
  ['next_25', 50],
];

/** Everyone who has one kind of result: a paper's, or the combined one. */
export interface Field {
  sat: number;
  median: number | null;
  bandOf(tenths: number): Band | null;
}

export function fieldOf(results: readonly number[]): Field {
  const sat = results.length;
  if (sat < FEWEST_COMPARED) return { sat, median: null, bandOf: () => null };
  const ascending = new Float64Array(results).sort();
  const middle = (ascending[(sat - 1) >> 1] ?? 0) + (ascending[sat >> 1] ?? 0);
  return {
    sat,
    median: divideHalfUp(middle, 2),
    bandOf(tenths) {
      const higher = ascending.reduce((count, other) => count + Number(other > tenths), 0);
      return HIGHER_THAN.find(([, percent]) => higher * 100 < percent * sat)?.[0] ?? 'lower_50';
    },
  };
}

/** One child's go at one of a trial's papers. */
export interface Sitting {
  /** Null until it is marked. */
  tenths: number | null;
  satBefore: boolean;
}

/** Each paper's sittings by child, in the trial's order. */
export type Sittings<Each extends Sitting = Sitting> = readonly ReadonlyMap<string, Each>[];

/** The mean of the papers' percents, equally weighted; null until every paper is sat and marked. */
export function combinedOf(sittings: readonly (Sitting | undefined)[]): number | null {
  let total = 0;
  for (const sitting of sittings) {
    if (!sitting || sitting.tenths === null) return null;
    total += sitting.tenths;
  }
  return divideHalfUp(total, sittings.length);
}

export interface Comparison {
  papers: Field[];
  combined: Field;
  /** The combined result of each child who may be ranked by it. */
  ranked: ReadonlyMap<string, number>;
  /** How many more will join them once their writing is marked. */
  awaiting: number;
}

/** A child who had sat any of the papers before had seen its answers, and is left out of every comparison. */
export function compareSittings(papers: Sittings): Comparison {
  const byPaper = papers.map((): number[] => []);
  const ranked = new Map<string, number>();
  let awaiting = 0;
  const childIds = new Set<string>();
  for (const paper of papers) for (const childId of paper.keys()) childIds.add(childId);
  for (const childId of childIds) {
    const sittings = papers.map((paper) => paper.get(childId));
    if (sittings.some((sitting) => sitting?.satBefore)) continue;
    sittings.forEach((sitting, slot) => {
      if (sitting && sitting.tenths !== null) byPaper[slot]?.push(sitting.tenths);
    });
    const combined = combinedOf(sittings);
    if (combined !== null) ranked.set(childId, combined);
    else if (!sittings.includes(undefined)) awaiting += 1;
  }
  return { papers: byPaper.map(fieldOf), combined: fieldOf([...ranked.values()]), ranked, awaiting };
}
