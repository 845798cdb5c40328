import type { ChoiceKey, QuestionKind } from '../contract/common';

// Marks are whole hundredths and percents whole tenths, so that sums and rounding are exact.

export const toHundredths = (marks: number): number => Math.round(marks * 100);
export const fromHundredths = (hundredths: number): number => hundredths / 100;

/** `numerator / denominator` for whole numbers, rounded half up. */
export const divideHalfUp = (numerator: number, denominator: number): number =>
  Math.floor((2 * numerator + denominator) / (2 * denominator));

export const percentInTenths = (part: number, whole: number): number => divideHalfUp(part * 1000, whole);

export interface QuestionKey {
  kind: QuestionKind;
  /** Every right answer. */
  rightKeys: readonly ChoiceKey[];
  voided: boolean;
  marks: number;
}

/** A question's score in hundredths; null for writing that has no mark yet. A blank is wrong. */
export function scoreQuestion(question: QuestionKey, pick: ChoiceKey | null, writingMark?: number): number | null {
  if (question.voided) return 0;
  if (question.kind === 'choice') return pick !== null && question.rightKeys.includes(pick) ? question.marks : 0;
  return writingMark === undefined ? null : Math.min(writingMark, question.marks);
}

export const maxScoreOf = (questions: readonly Pick<QuestionKey, 'voided' | 'marks'>[]): number =>
  questions.reduce((total, { voided, marks }) => total + (voided ? 0 : marks), 0);

/** A paper's score in hundredths; null while any writing awaits its mark. */
export function scorePaper(
  questions: readonly QuestionKey[],
  picks: readonly (ChoiceKey | null)[],
  writingMarks: ReadonlyMap<number, number>,
): number | null {
  let total = 0;
  for (const [slot, question] of questions.entries()) {
    const score = scoreQuestion(question, picks[slot] ?? null, writingMarks.get(slot + 1));
    if (score === null) return null;
    total += score;
  }
  return total;
}

export interface Result {
  score: number | null;
  maxScore: number;
  percent: number | null;
  passed: boolean | null;
}

/** A stored score and its paper's maximum, both in hundredths, as a parent reads them. An attempt's own `outOf` comes first. */
export function resultOf(stored: {
  score: number | null;
  maxScore: number;
  outOf?: number | null;
  passPercent: number;
}): Result {
  const outOf = stored.outOf ?? stored.maxScore;
  const maxScore = fromHundredths(outOf);
  if (stored.score === null) return { score: null, maxScore, percent: null, passed: null };
  const percent = percentInTenths(stored.score, outOf) / 10;
  return { score: fromHundredths(stored.score), maxScore, percent, passed: percent >= stored.passPercent };
}
