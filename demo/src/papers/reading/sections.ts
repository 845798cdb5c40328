import type { PassageBody, QuestionBody } from '@tracker/core/contract/course';
import type { Random } from '../../random';
import { toFixedQuestion, toQuestion } from '../problem';
import type { Ask, Cloze, ExtractSet, GappedText, Pair, Passage } from './texts';

const CHOICES = 4;

/** Texts, and questions that are each shown beside all of them. */
export interface Section {
  passages: Omit<PassageBody, 'id'>[];
  questions: QuestionBody[];
}

/** `before` is the number of questions that come earlier in the paper. */
export type SectionMaker = (random: Random, before: number) => Section;

const toQuestions = (asks: Ask[], random: Random, heading = ''): QuestionBody[] =>
  asks.map(([topic, ask, answer, wrong, why]) =>
    toQuestion({ topic, stem: heading + ask, answer, wrong, why }, CHOICES, random),
  );

const renumberGaps = (text: string, before: number): string =>
  text.replace(/\[\[(\d+)]]/g, (_gap, number: string) => `[[${before + Number(number)}]]`);

export const passageSection =
  ({ title, text, questions }: Passage, count: number): SectionMaker =>
  (random) => ({ passages: [{ title, textMd: text }], questions: toQuestions(questions.slice(0, count), random) });

export const pairSection =
  ({ extracts, comparisons }: Pair, count: number): SectionMaker =>
  (random) => {
    const each = (count - comparisons.length) / extracts.length;
    return {
      passages: extracts.map(({ title, text }) => ({ title, textMd: text })),
      questions: [
        ...extracts.flatMap(({ title, questions }) =>
          toQuestions(questions.slice(0, each), random, `**${title}**\n\n`),
        ),
        ...toQuestions(comparisons, random),
      ],
    };
  };

export const clozeSection =
  ({ title, text, gaps }: Cloze): SectionMaker =>
  (random, before) => ({
    passages: [{ title, textMd: renumberGaps(text, before) }],
    questions: toQuestions(
      gaps.map((gap, slot) => ['Vocabulary', `Which choice best fills gap ${before + slot + 1}?`, ...gap]),
      random,
    ),
  });

export const gappedSection =
  ({ title, text, gaps, spare }: GappedText): SectionMaker =>
  (random, before) => {
    const sentences = random.shuffled([...gaps.map(([sentence]) => sentence), spare]);
    return {
      passages: [{ title, textMd: renumberGaps(text, before) }],
      questions: gaps.map(([answer, why], slot) => {
        const stem = `Which sentence belongs in gap ${before + slot + 1}? One of the sentences fits none of the gaps.`;
        return toFixedQuestion({ topic: 'Text structure', stem, answer, why }, sentences);
      }),
    };
  };

export const matchingSection =
  ({ extracts, statements }: ExtractSet, count: number): SectionMaker =>
  (random) => {
    const titleOf = (letter: string): string => `Extract ${letter}`;
    return {
      passages: Object.entries(extracts).map(([letter, textMd]) => ({ title: titleOf(letter), textMd })),
      questions: random
        .shuffled(statements.slice(0, count))
        .map(([statement, letter, why]) =>
          toFixedQuestion(
            { topic: 'Comparing texts', stem: `Which writer ${statement}?`, answer: titleOf(letter), why },
            Object.keys(extracts).map(titleOf),
          ),
        ),
    };
  };
