import { choiceKey, type ChoiceKey } from '@tracker/core/contract/common';
import type { PassageBody, QuestionBody } from '@tracker/core/contract/course';
import { LIMITS } from '@tracker/core/contract/limits';
import type { Column } from '../../platform/spreadsheets/header';
import { tidy, type TableRow } from '../../platform/spreadsheets/parse-table';

type SizedColumn = Column & { width: number };

const choiceColumn = (key: ChoiceKey): SizedColumn => ({
  heading: key,
  aliases: [key, choiceKey.options.indexOf(key) + 1].flatMap((name) =>
    ['Choice', 'Option', 'Answer', 'Opt', 'Response', 'Alternative'].map((word) => `${word} ${name}`),
  ),
  optional: true,
  width: 16,
});

/** One of these alone is an office's own column, as is one headed "Passage". */
const passageColumn = (heading: string, width: number): SizedColumn => ({
  heading,
  optional: true,
  needs: ['Passage name', 'Passage text'],
  width,
});

/** A paper as a spreadsheet: a row for each question, and one for each passage. */
export const PAPER_SHEET = {
  columns: {
    passageName: passageColumn('Passage name', 15),
    passageTitle: passageColumn('Passage title', 15),
    passageText: passageColumn('Passage text', 48),
    stem: { heading: 'Question', aliases: ['Question text', 'Stem'], width: 48 },
    image: { heading: 'Image', aliases: ['Picture', 'Image file'], optional: true, width: 12 },
    A: choiceColumn('A'),
    B: choiceColumn('B'),
    C: choiceColumn('C'),
    D: choiceColumn('D'),
    E: choiceColumn('E'),
    F: choiceColumn('F'),
    G: choiceColumn('G'),
    H: choiceColumn('H'),
    answer: {
      heading: 'Answer',
      aliases: ['Correct answer', 'Key', 'Answer key', 'Correct', 'Correct option'],
      optional: true,
      usual: true,
      width: 9,
    },
    explanation: { heading: 'Explanation', aliases: ['Solution', 'Working'], optional: true, width: 44 },
    marks: { heading: 'Marks', aliases: ['Mark', 'Points'], optional: true, width: 8 },
    topic: { heading: 'Topic', optional: true, lenient: true, width: 18 },
    voided: { heading: 'Voided', aliases: ['Void'], optional: true, lenient: true, width: 8 },
  },
  maxRows: LIMITS.questionsPerPaper,
  otherRows: LIMITS.passagesPerPaper,
  unit: 'questions',
};

export type PaperColumn = keyof typeof PAPER_SHEET.columns;
export type PaperRow = TableRow<PaperColumn>;
export type PaperCells = Partial<Record<PaperColumn, string>>;

export const answerText = ({
  correctKey,
  alsoCorrect = [],
}: Pick<QuestionBody, 'correctKey' | 'alsoCorrect'>): string =>
  correctKey ? [correctKey, ...alsoCorrect].join(' or ') : '';

export const questionCells = (question: QuestionBody): PaperCells => ({
  passageName: question.passageIds?.join(', '),
  stem: question.stemMd,
  ...Object.fromEntries(question.choices.map(({ key, textMd }) => [key, textMd])),
  answer: answerText(question),
  explanation: question.explanationMd,
  marks: String(question.marks),
  topic: question.topic ?? '',
  voided: question.voided ? 'Yes' : '',
});

export const passageCells = ({ id, title, textMd }: PassageBody): PaperCells => ({
  passageName: id,
  passageTitle: title,
  passageText: textMd,
});

/**
 * Whether these cells of a row still hold what a download put there. They then stand for the stored text, which a
 * platform may have sent in a form that reading a sheet would tidy or refuse.
 */
export const isAsDownloaded = (row: PaperRow, downloaded: PaperCells, ...columns: PaperColumn[]): boolean =>
  columns.every((column) => row[column] === tidy(downloaded[column]));
