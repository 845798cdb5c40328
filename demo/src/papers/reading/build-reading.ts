import type { Track } from '@tracker/core/contract/common';
import type { PaperBody, PassageBody, QuestionBody } from '@tracker/core/contract/course';
import { inTurn, type Random } from '../../random';
import { CLOZES } from './cloze';
import { EXTRACT_SETS } from './extract-sets';
import { GAPPED_TEXTS } from './gapped-texts';
import { PAIRS } from './pairs';
import { POEMS } from './poems';
import { PROSE } from './prose';
import {
  clozeSection,
  gappedSection,
  matchingSection,
  pairSection,
  passageSection,
  type SectionMaker,
} from './sections';

export type Content = Pick<PaperBody, 'passages' | 'questions'>;

/** With the eight cloze gaps and six sentence gaps, these make 33 answers and 38. */
const TRIAL_COUNTS: Record<Track, Record<'pair' | 'poem' | 'matching', number>> = {
  oc: { pair: 6, poem: 5, matching: 8 },
  selective: { pair: 8, poem: 6, matching: 10 },
};
const PRACTICE_TEXTS = [...PROSE, ...POEMS];
const QUESTIONS_PER_PRACTICE_TEXT = 5;

function joinSections(makers: SectionMaker[], random: Random): Content {
  const passages: PassageBody[] = [];
  const questions: QuestionBody[] = [];
  for (const make of makers) {
    const section = make(random, questions.length);
    const named = section.passages.map((passage, slot) => ({ ...passage, id: `text-${passages.length + slot + 1}` }));
    passages.push(...named);
    questions.push(...section.questions.map((question) => ({ ...question, passageIds: named.map(({ id }) => id) })));
  }
  return { passages, questions };
}

export function readingTrial(track: Track, number: number, random: Random): Content {
  const { pair, poem, matching } = TRIAL_COUNTS[track];
  // The timetable sets one practice paper between its two latest trials, which must not share their texts.
  const turn = Math.floor(number / 2);
  return joinSections(
    [
      pairSection(inTurn(PAIRS, turn), pair),
      clozeSection(inTurn(CLOZES, turn)),
      passageSection(inTurn(POEMS, turn), poem),
      gappedSection(inTurn(GAPPED_TEXTS, turn)),
      matchingSection(inTurn(EXTRACT_SETS, turn), matching),
    ],
    random,
  );
}

export const readingPractice = (number: number, random: Random): Content =>
  joinSections(
    [0, 1].map((slot) => passageSection(inTurn(PRACTICE_TEXTS, 2 * number + slot), QUESTIONS_PER_PRACTICE_TEXT)),
    random,
  );
