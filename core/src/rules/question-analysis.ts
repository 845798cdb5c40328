import type { ChoiceKey } from '../contract/common';
import { maxScoreOf, percentInTenths, scoreQuestion, type QuestionKey } from './marking';

/** With fewer, a handful of children could make any key look wrong. */
export const LEAST_RESULTS_TO_DOUBT = 20;

export type Picks = readonly (ChoiceKey | null)[];

/** One child's answers, with how well they did on the whole paper. */
export interface RankedSitting {
  picks: Picks;
  standing: number;
}

export interface QuestionFigures {
  sat: number;
  correctPercent: number | null;
  picks: Partial<Record<ChoiceKey, number>>;
  blank: number;
  /** The letter that the top quarter preferred to the key, where that makes the key doubtful. */
  rivalKey: ChoiceKey | null;
}

/** The share of the multiple-choice marks that these picks earn. Writing is left out, so that no mark is waited for. */
export function standingOn(questions: readonly QuestionKey[]): (picks: Picks) => number {
  const outOf = maxScoreOf(questions.filter(({ kind }) => kind === 'choice')) || 1;
  return (picks) =>
    questions.reduce((total, question, slot) => total + (scoreQuestion(question, picks[slot] ?? null) ?? 0), 0) / outOf;
}

/** Whoever ties with the last of them is among them, so that the order of equal children decides nothing. */
function topQuarter(bestFirst: readonly RankedSitting[]): RankedSitting[] {
  const least = bestFirst[Math.ceil(bestFirst.length / 4) - 1]?.standing ?? 0;
  return bestFirst.filter(({ standing }) => standing >= least);
}

function countPicks(
  letters: readonly ChoiceKey[],
  sittings: readonly RankedSitting[],
  slot: number,
): Map<ChoiceKey, number> {
  const counts = new Map(letters.map((letter) => [letter, 0]));
  for (const { picks } of sittings) {
    const pick = picks[slot];
    if (pick) counts.set(pick, (counts.get(pick) ?? 0) + 1);
  }
  return counts;
}

const sumOf = (counts: Map<ChoiceKey, number>, letters: readonly ChoiceKey[]): number =>
  letters.reduce((total, letter) => total + (counts.get(letter) ?? 0), 0);

function rivalOf(rightKeys: readonly ChoiceKey[], counts: Map<ChoiceKey, number>): ChoiceKey | null {
  const [favourite] = [...counts].sort(([, a], [, b]) => b - a);
  return favourite && favourite[1] > sumOf(counts, rightKeys) ? favourite[0] : null;
}

/** How the question at `slot` went, given its sittings in falling order of standing. A blank is wrong, as it is in marking. */
export function analyseQuestion(
  { kind, voided, rightKeys }: QuestionKey,
  letters: readonly ChoiceKey[],
  bestFirst: readonly RankedSitting[],
  slot: number,
): QuestionFigures {
  const sat = bestFirst.length;
  const counts = countPicks(letters, bestFirst, slot);
  const hasKey = kind === 'choice' && !voided;
  const canDoubt = hasKey && sat >= LEAST_RESULTS_TO_DOUBT;
  return {
    sat,
    correctPercent: hasKey && sat > 0 ? percentInTenths(sumOf(counts, rightKeys), sat) / 10 : null,
    picks: Object.fromEntries(counts),
    blank: kind === 'choice' ? sat - sumOf(counts, letters) : 0,
    rivalKey: canDoubt ? rivalOf(rightKeys, countPicks(letters, topQuarter(bestFirst), slot)) : null,
  };
}
