import { choiceKey } from '@tracker/core/contract/common';
import { questionBody, type QuestionBody } from '@tracker/core/contract/course';
import { invalid } from '../../platform/http/refusal';
import { quoted, type RowFaults } from '../../platform/spreadsheets/faults';
import { isAsDownloaded, questionCells, type PaperColumn, type PaperRow } from './paper-sheet';
import { readAnswer } from './read-answer';
import type { SheetPassages } from './read-passages';
import type { SheetImages } from './sheet-images';

/** What Excel writes to a CSV file after taking 1/2 or 3-4 for a day. */
const EXCEL_DAY = /^\d\d?-(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)$/;
const YES = /^(yes|y|true|1|x|void(ed)?|[✓✔])$/i;
const NO = /^(no|n|false|0|-|)$/i;
const HEADINGS: Record<string, string> = {
  stemMd: 'Question',
  choices: 'Choices',
  explanationMd: 'Explanation',
  passageIds: 'Passage name',
};

/** What the rows of one sheet share while they are read. */
export interface SheetReading {
  images: SheetImages;
  passages: SheetPassages;
  faults: RowFaults;
  cautions: string[];
}

function stemIn({ stem, image, passageName }: PaperRow, images: SheetImages): string {
  if (!stem && !image && !passageName) throw invalid('Question must not be empty');
  if (/^\d+[.)]?$/.test(stem) && !image) throw invalid('Question holds only a number. That column is for its words');
  return images.illustrated(stem, image, 'Picture for this question');
}

function choicesIn(row: PaperRow, { images, faults }: SheetReading): QuestionBody['choices'] {
  const filled = choiceKey.options.filter((key) => row[key]);
  const gap = choiceKey.options.slice(0, filled.length).find((key) => !row[key]);
  if (gap) faults.add(row.row, `choice ${gap} is empty, but a later one is not`);
  if (filled.length === 1) faults.add(row.row, 'Choices must be two or more, or none for writing');
  return filled.map((key) => {
    if (EXCEL_DAY.test(row[key]))
      faults.add(row.row, `choice ${key} is ${row[key]}, which Excel makes of a fraction. Use the template`);
    return { key, textMd: faults.attempt(row.row, () => images.choice(row[key], key)) ?? '' };
  });
}

function keyIn(row: PaperRow, isWriting: boolean): Pick<QuestionBody, 'correctKey' | 'alsoCorrect'> {
  if (isWriting && row.answer)
    throw invalid('there is an Answer but no choices in columns A to H. For writing, leave Answer empty');
  if (isWriting && !row.marks) throw invalid('with no choices this is a writing task, which needs its Marks');
  const [correctKey = null, ...alsoCorrect] = isWriting ? [] : readAnswer(row.answer, row);
  return { correctKey, ...(alsoCorrect.length > 0 && { alsoCorrect: alsoCorrect.sort() }) };
}

function marksIn({ marks }: PaperRow): number {
  const number = marks ? Number(marks.normalize('NFKC').replace(/(,00?)? ?(marks?)?$/i, '')) : 1;
  if (questionBody.shape.marks.safeParse(number).success) return number;
  throw invalid(`Marks must be a whole number from 1 to 1,000, not ${quoted(marks)}`);
}

/** An office may keep notes of its own under these headings, so what does not fit is only pointed out. */
function labelsIn({ row, topic, voided }: PaperRow, cautions: string[]): Pick<QuestionBody, 'topic' | 'voided'> {
  const { error } = questionBody.shape.topic.safeParse(topic);
  if (error) cautions.push(`Row ${row}: Topic is not read, as it ${error.issues[0]?.message}.`);
  if (!YES.test(voided) && !NO.test(voided))
    cautions.push(`Row ${row}: the question is not voided, as Voided says ${quoted(voided)} and not Yes.`);
  return { ...(topic && !error && { topic }), ...(YES.test(voided) && { voided: true }) };
}

/** Nothing if the row has a fault. `stored` is the question in its place in the paper that is being edited. */
export function readQuestion(row: PaperRow, reading: SheetReading, stored?: QuestionBody): QuestionBody | undefined {
  const { images, passages, faults, cautions } = reading;
  const attempt = <Value>(read: () => Value): Value | undefined => faults.attempt(row.row, read);
  const kept = (...columns: PaperColumn[]): QuestionBody | undefined =>
    stored && isAsDownloaded(row, questionCells(stored), ...columns) ? stored : undefined;

  const stemMd = kept('stem', 'image')?.stemMd ?? attempt(() => stemIn(row, images));
  const choices = kept(...choiceKey.options)?.choices ?? choicesIn(row, reading);
  const keyed = kept(...choiceKey.options, 'answer', 'marks');
  const passageIds = attempt(() => passages.idsNamed(row.passageName));
  const question = {
    stemMd,
    choices,
    ...(keyed
      ? { correctKey: keyed.correctKey, alsoCorrect: keyed.alsoCorrect }
      : attempt(() => keyIn(row, choices.length === 0))),
    explanationMd: kept('explanation')?.explanationMd ?? attempt(() => images.within(row.explanation)),
    marks: attempt(() => marksIn(row)),
    ...(passageIds?.length && { passageIds }),
    ...labelsIn(row, cautions),
  };
  if (faults.has(row.row)) return undefined;
  const { data, error } = questionBody.safeParse(question);
  for (const { path, message } of error?.issues ?? []) faults.add(row.row, `${HEADINGS[String(path[0])]} ${message}`);
  return data;
}
