import { choiceKey } from '@tracker/core/contract/common';
import type { QuestionBody } from '@tracker/core/contract/course';
import { LIMITS } from '@tracker/core/contract/limits';
import type { Column } from '../../platform/spreadsheets/header';
import { writeWorkbook } from '../../platform/spreadsheets/write-workbook';

const choiceColumn = (key: string): Column & { width: number } => ({
  heading: key,
  aliases: [`Choice ${key}`, `Option ${key}`, `Answer ${key}`],
  optional: true,
  width: 16,
});

/** A paper as a spreadsheet: a row per question. */
export const PAPER_SHEET = {
  columns: {
    stem: { heading: 'Question', aliases: ['Question text', 'Stem'], width: 56 },
    image: { heading: 'Image', aliases: ['Picture', 'Image file'], optional: true, width: 16 },
    A: choiceColumn('A'),
    B: choiceColumn('B'),
    C: choiceColumn('C'),
    D: choiceColumn('D'),
    E: choiceColumn('E'),
    F: choiceColumn('F'),
    G: choiceColumn('G'),
    H: choiceColumn('H'),
    answer: { heading: 'Answer', aliases: ['Correct answer', 'Key', 'Answer key', 'Correct'], width: 9 },
    explanation: { heading: 'Explanation', aliases: ['Solution', 'Working'], optional: true, width: 44 },
    marks: { heading: 'Marks', aliases: ['Mark', 'Points'], optional: true, width: 8 },
  },
  maxRows: LIMITS.questionsPerPaper,
  unit: 'questions',
};

export type PaperColumn = keyof typeof PAPER_SHEET.columns;

/** Uploading the result gives the same questions again. */
export const writePaperSheet = (questions: readonly QuestionBody[]): Promise<Buffer> =>
  writeWorkbook(
    Object.values(PAPER_SHEET.columns),
    questions.map(({ stemMd, choices, correctKey, explanationMd, marks }) => [
      stemMd,
      '',
      ...choiceKey.options.map((letter) => choices.find(({ key }) => key === letter)?.textMd ?? ''),
      correctKey ?? '',
      explanationMd,
      String(marks),
    ]),
  );

export const SAMPLE_QUESTIONS: QuestionBody[] = [
  {
    stemMd: 'Sample question: type over this row. Which fraction is the largest?',
    choices: [
      { key: 'A', textMd: '1/2' },
      { key: 'B', textMd: '3/4' },
      { key: 'C', textMd: '2/3' },
      { key: 'D', textMd: '5/8' },
    ],
    correctKey: 'B',
    explanationMd: 'In twenty-fourths they are 12, 18, 16 and 15.',
    marks: 1,
  },
  {
    stemMd: 'Sample writing task: it has marks, but no choices and no answer. Delete this row if you do not need it.',
    choices: [],
    correctKey: null,
    explanationMd: '',
    marks: 20,
  },
];
