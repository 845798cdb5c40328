import { choiceKey } from '@tracker/core/contract/common';
import { questionBody, type QuestionBody } from '@tracker/core/contract/course';
import { invalid, Refusal } from '../../platform/http/refusal';
import { FileRefusal, quoted, type RowFault } from '../../platform/spreadsheets/faults';
import { readTable, type TableRow } from '../../platform/spreadsheets/read-table';
import { PAPER_SHEET, type PaperColumn } from './paper-sheet';
import type { SheetImages } from './sheet-images';

type Cells = TableRow<PaperColumn>;

const LETTER = /^(?:option |choice )?\(?([a-e])[).]?$/i;
const TOTAL = /^(grand )?totals?( marks)?:?$/i;
/** What Excel writes to a CSV file after taking 1/2 or 3-4 for a day. */
const EXCEL_DAY = /^\d\d?-(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)$/;
const HEADINGS: Record<string, string> = { stemMd: 'Question', choices: 'Choices', explanationMd: 'Explanation' };

const marksIn = (cell: string): number => Number(cell.normalize('NFKC').replace(/(,00?)? ?(marks?)?$/i, ''));

function causesIn(cells: Cells): string[] {
  const filled = choiceKey.options.filter((key) => cells[key]);
  const gap = choiceKey.options.slice(0, filled.length).find((key) => !cells[key]);
  const answer = LETTER.exec(cells.answer)?.[1]?.toUpperCase();
  const marks = marksIn(cells.marks);
  const isWriting = filled.length === 0;
  return [
    !cells.stem && !cells.image && 'Question must not be empty',
    /^\d+[.)]?$/.test(cells.stem) && !cells.image && 'Question holds only a number. That column is for its words',
    gap && `choice ${gap} is empty, but a later one is not`,
    ...filled.map(
      (key) =>
        EXCEL_DAY.test(cells[key]) &&
        `choice ${key} is ${cells[key]}, which Excel makes of a fraction. Use the template`,
    ),
    isWriting && cells.answer && 'there is an Answer but no choices in columns A to E. For writing, leave Answer empty',
    isWriting && !cells.answer && !cells.marks && 'with no choices this is a writing task, which needs its Marks',
    !isWriting &&
      !filled.some((key) => key === answer) &&
      `Answer must be one of the letters ${filled.join(', ')}${cells.answer && `, not ${quoted(cells.answer)}`}`,
    cells.marks &&
      !questionBody.shape.marks.safeParse(marks).success &&
      `Marks must be a whole number from 1 to 1,000, not ${quoted(cells.marks)}`,
  ].flatMap((cause) => cause || []);
}

function questionOf(cells: Cells, images: SheetImages): QuestionBody | string[] {
  const causes = causesIn(cells);
  const resolve = (find: () => string): string => {
    try {
      return find();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      causes.push(error.message);
      return '';
    }
  };
  const picture = cells.image && resolve(() => images.named(cells.image, 'Picture for this question'));
  const parsed = questionBody.safeParse({
    stemMd: `${resolve(() => images.within(cells.stem))}\n\n${picture}`.trim(),
    choices: choiceKey.options
      .filter((key) => cells[key])
      .map((key) => ({ key, textMd: resolve(() => images.choice(cells[key], key)) })),
    correctKey: LETTER.exec(cells.answer)?.[1]?.toUpperCase() ?? null,
    explanationMd: resolve(() => images.within(cells.explanation)),
    marks: cells.marks ? marksIn(cells.marks) : 1,
  });
  if (causes.length > 0) return causes;
  return parsed.data ?? parsed.error.issues.map(({ path, message }) => `${HEADINGS[String(path[0])]} ${message}`);
}

export interface QuestionsRead {
  questions: QuestionBody[];
  /** What was in the upload and is not in the questions. */
  cautions: string[];
}

/** A paper's questions in the order of their rows. One faulty row refuses the whole file. */
export async function readQuestions(bytes: Buffer, images: SheetImages): Promise<QuestionsRead> {
  const table = await readTable(bytes, PAPER_SHEET);
  const questions: QuestionBody[] = [];
  const faults: RowFault[] = [...table.faults];
  for (const cells of table.rows) {
    // A sum under the Marks column would otherwise pass for a writing task.
    if (TOTAL.test(cells.stem) && !cells.A && !cells.answer) continue;
    const question = questionOf(cells, images);
    if (Array.isArray(question)) faults.push(...question.map((cause) => ({ row: cells.row, cause })));
    else questions.push(question);
  }
  if (faults.length > 0) throw new FileRefusal(faults);
  if (questions.length === 0) throw invalid('There are no questions in this file.');
  const leftOut = (lead: string, names: string[]): string[] =>
    names.length > 0 ? [`${lead}: ${names.map(quoted).join(', ')}.`] : [];
  return {
    questions,
    cautions: [
      ...table.cautions,
      ...leftOut('Columns that are not read', table.ignoredHeadings),
      ...leftOut('Images that no question names', images.unusedNames),
    ],
  };
}
