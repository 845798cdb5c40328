import { choiceKey, type ChoiceKey } from '@tracker/core/contract/common';
import type { QuestionBody } from '@tracker/core/contract/course';
import type { Random } from '../random';
import type { Topic } from './topics';

type Value = string | number;

export interface Problem {
  topic: Topic;
  stem: string;
  answer: Value;
  /** Likely mistakes, likeliest first. */
  wrong: Value[];
  why: string;
  /** How a number is written as a choice. */
  show?: (value: number) => string;
}

/** `scale` is 1 for Year 4 and 2 for Year 6, whose numbers are larger. */
export type ProblemMaker = (random: Random, scale: number) => Omit<Problem, 'topic'>;

export type ProblemKind = [topic: Topic, make: ProblemMaker];

export const onTopic = (topic: Topic, makers: ProblemMaker[]): ProblemKind[] => makers.map((make) => [topic, make]);

export const withUnit =
  (unit: string) =>
  (value: number): string =>
    `${value} ${unit}`;
export const dollars = (value: number): string => `$${value}`;

/** The choices keep the order given. */
export function toFixedQuestion(problem: Omit<Problem, 'wrong'>, values: Value[]): QuestionBody {
  const { topic, stem, answer, why, show = String } = problem;
  const keyAt = (slot: number): ChoiceKey => choiceKey.options[slot] as ChoiceKey;
  return {
    stemMd: stem,
    choices: values.map((value, slot) => ({
      key: keyAt(slot),
      textMd: typeof value === 'number' ? show(value) : value,
    })),
    correctKey: keyAt(values.indexOf(answer)),
    explanationMd: why,
    marks: 1,
    topic,
  };
}

/** Numbers run from smallest to largest; near misses fill in where two mistakes give the same number. */
export function toQuestion(problem: Problem, choiceCount: number, random: Random): QuestionBody {
  const { answer, wrong } = problem;
  const nearMisses = typeof answer === 'number' ? random.shuffled([1, -1, 2, -2, 3, 4]).map((by) => answer + by) : [];
  const plausible = [...wrong, ...nearMisses].filter(
    (value) => typeof value === 'string' || (Number.isInteger(value) && value > 0),
  );
  const values = random.shuffled([...new Set([answer, ...plausible])].slice(0, choiceCount));
  if (typeof answer === 'number') values.sort((a, b) => Number(a) - Number(b));
  return toFixedQuestion(problem, values);
}
