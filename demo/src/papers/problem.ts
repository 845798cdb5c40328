import type { ChoiceKey } from '@tracker/core/contract/common';
import type { QuestionBody } from '@tracker/core/contract/course';
import type { Random } from '../random';

type Value = string | number;

export interface Problem {
  stem: string;
  answer: Value;
  /** Likely mistakes, likeliest first. */
  wrong: Value[];
  why: string;
  /** How a number is written as a choice. */
  show?: (value: number) => string;
}

/** `scale` is 1 for Year 4 and 2 for Year 6, whose numbers are larger. */
export type ProblemMaker = (random: Random, scale: number) => Problem;

const KEYS: ChoiceKey[] = ['A', 'B', 'C', 'D', 'E'];

export const withUnit =
  (unit: string) =>
  (value: number): string =>
    `${value} ${unit}`;
export const dollars = (value: number): string => `$${value}`;

/** Numbers run from smallest to largest; near misses fill in where two mistakes give the same number. */
export function toQuestion(problem: Problem, choiceCount: number, random: Random): QuestionBody {
  const { stem, answer, wrong, why, show = String } = problem;
  const nearMisses = typeof answer === 'number' ? random.shuffled([1, -1, 2, -2, 3, 4]).map((by) => answer + by) : [];
  const plausible = [...wrong, ...nearMisses].filter(
    (value) => typeof value === 'string' || (Number.isInteger(value) && value > 0),
  );
  const values = random.shuffled([...new Set([answer, ...plausible])].slice(0, choiceCount));
  if (typeof answer === 'number') values.sort((a, b) => Number(a) - Number(b));
  return {
    stemMd: stem,
    choices: values.map((value, slot) => ({
      key: KEYS[slot] as ChoiceKey,
      textMd: typeof value === 'number' ? show(value) : value,
    })),
    correctKey: KEYS[values.indexOf(answer)] as ChoiceKey,
    explanationMd: why,
    marks: 1,
  };
}
