import type { ChoiceKey } from '@tracker/core/contract/common';
import type { KeyBody, QuestionBody } from '@tracker/core/contract/course';
import { counted } from '@tracker/core/rules/counted';
import { SUBJECT_NAMES } from '@tracker/core/rules/subject-names';
import { answerText } from '../../../catalogue/papers/paper-sheet';
import { passagesOf, type PaperText } from '../../../catalogue/papers/queries';
import { keyColumns } from '../../../catalogue/papers/store-key';
import type { Fact } from '../parts/stale';
import { KINDS } from '../parts/words';
import type { Details } from './details-form';

/** The right letters as they will be stored. */
export function rightLetters(key: KeyBody): string {
  const { correctKey, alsoCorrect } = keyColumns(key);
  return answerText({ correctKey, alsoCorrect: [...alsoCorrect] as ChoiceKey[] });
}

/** What Correct the key relies on. */
export function keyFacts(question: QuestionBody, index: number, { passages }: PaperText): Fact[] {
  const { stemMd, choices, voided, explanationMd } = question;
  const name = `Question ${index}`;
  return [
    { says: `${name} has new words or choices.`, detail: [stemMd, choices, passagesOf(question, passages)] },
    { says: choices.length > 0 ? `${name} now has the answer ${rightLetters(question)}.` : `${name} is now writing.` },
    { says: `${name} is ${voided ? 'now' : 'no longer'} voided.` },
    { says: `${name} now has ${explanationMd ? `the explanation “${explanationMd}”` : 'no explanation.'}` },
  ];
}

/** What an edit of a paper relies on. */
export const editFacts = (paper: Details & PaperText, isSat: boolean): Fact[] => [
  { says: `The title is now “${paper.title}”.` },
  { says: 'The paper is now in another course.', detail: paper.courseId },
  { says: `The subject is now ${SUBJECT_NAMES[paper.subject]}.` },
  { says: `The kind is now ${KINDS[paper.kind]}.` },
  { says: `The time allowed is now ${counted(paper.allowedSeconds / 60, 'minute')}.` },
  { says: `The pass mark is now ${paper.passPercent}%.` },
  { says: `The paper now has ${counted(paper.questions.length, 'question')}.` },
  ...(isSat ? [{ says: 'A child has now started this paper.' }] : []),
  ...paper.questions.flatMap((question, slot) => [
    ...keyFacts(question, slot + 1, paper),
    { says: `Question ${slot + 1} is now worth ${counted(question.marks, 'mark')}.` },
    { says: `Question ${slot + 1} now has ${question.topic ? `the topic ${question.topic}` : 'no topic'}.` },
  ]),
];
