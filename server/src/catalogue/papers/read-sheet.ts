import { choiceKey } from '@tracker/core/contract/common';
import { LIMITS } from '@tracker/core/contract/limits';
import { invalid, tooLarge } from '../../platform/http/refusal';
import { quoted, RowFaults } from '../../platform/spreadsheets/faults';
import { tooManyRows } from '../../platform/spreadsheets/parse-table';
import { readTable, type Table } from '../../platform/spreadsheets/read-table';
import { PAPER_SHEET, type PaperColumn, type PaperRow } from './paper-sheet';
import { passageFaults } from './passages';
import type { PaperText } from './queries';
import { SheetPassages } from './read-passages';
import { readQuestion, type SheetReading } from './read-questions';
import type { SheetImages } from './sheet-images';
import { holdsSample } from './sheet-samples';

const TOTAL = /^(grand )?totals?( marks)?:?$/i;
const SAME = /^(same( as above)?|as above|ditto|["”〃])$/i;

export interface SheetRead extends PaperText {
  /** The row of each question. */
  rows: number[];
  /** What was in the upload and is not in the paper. */
  cautions: string[];
}

const hasChoices = (row: PaperRow): boolean => choiceKey.options.some((key) => row[key]);
const isPassageOnly = (row: PaperRow): boolean =>
  Boolean(row.passageText || row.passageTitle || (row.passageName && row.image)) &&
  !(row.stem || row.answer || hasChoices(row));
/** A sum under the Marks column would otherwise pass for a writing task. */
const isTotal = (row: PaperRow): boolean => TOTAL.test(row.stem || row.passageName) && !row.A && !row.answer;

/** Gives a row that says "Same as above" in place of choices those of the question before it. */
function repeatChoices(rows: readonly PaperRow[]): void {
  const [, ...laterKeys] = choiceKey.options;
  for (const [slot, row] of rows.entries()) {
    const above = rows[slot - 1];
    if (!above?.B || !SAME.test(row.A) || laterKeys.some((key) => row[key])) continue;
    for (const key of choiceKey.options) row[key] = above[key];
  }
}

/** A column that is not found is one fault in the header, not one in every row. */
function checkColumns({ rows, headerRow, columnsFound, ignoredHeadings }: Table<PaperColumn>): void {
  const unread = ignoredHeadings.length > 0 ? ` These are not read: ${ignoredHeadings.map(quoted).join(', ')}.` : '';
  if (!columnsFound.includes('answer') && rows.some(hasChoices))
    throw invalid(`Row ${headerRow} has no heading for Answer.${unread}`);
  if (!choiceKey.options.some((key) => columnsFound.includes(key)) && rows.some(({ answer }) => answer))
    throw invalid(`Row ${headerRow} has no headings for the choices. Head them A, B, C and so on.${unread}`);
}

function checkPassages(text: PaperText, rows: readonly number[], { passages, faults }: SheetReading): void {
  for (const { index, passageId = '', cause } of passageFaults(text)) {
    const passage = passages.rowOf(passageId);
    if (passage) faults.add(passage.row, `the passage ${quoted(passage.passageName)} ${cause}`);
    else faults.add(rows[Number(index) - 1] ?? 0, `question ${index} ${cause}`);
  }
}

function leftOut({ ignoredHeadings }: Table<PaperColumn>, images: SheetImages): string[] {
  const list = (lead: string, names: string[]): string | false =>
    names.length > 0 && `${lead}: ${names.map(quoted).join(', ')}.`;
  return [
    list('Columns that are not read', ignoredHeadings),
    ignoredHeadings.some((heading) => /passage|extract/i.test(heading)) &&
      'Passages are read from the two columns Passage name and Passage text, as in the template.',
    list('Images that no question names', images.unusedNames),
  ].flatMap((caution) => caution || []);
}

/** A paper in the order of its rows. One faulty row refuses the whole file. `stored` is the paper being edited. */
export async function readPaperSheet(bytes: Buffer, images: SheetImages, stored?: PaperText): Promise<SheetRead> {
  const table = await readTable(bytes, PAPER_SHEET);
  checkColumns(table);
  const faults = new RowFaults(table.faults);
  const passages = new SheetPassages(images, stored?.passages ?? []);
  const reading = { images, passages, faults, cautions: [...table.cautions] };

  for (const row of table.rows) {
    // A sample that is already in the paper may have been sat, and its row must then stay.
    if (holdsSample(row) && !stored?.questions.some(({ stemMd }) => stemMd && stemMd === row.stem))
      faults.add(row.row, "this row still holds the template's sample. Type over all of it, or delete the row");
    if (isPassageOnly(row)) faults.attempt(row.row, () => passages.add(row, row.image));
    else if (row.passageText) faults.attempt(row.row, () => passages.add(row, ''));
  }
  const questionRows = table.rows.filter((row) => !isPassageOnly(row) && !isTotal(row));
  if (questionRows.length > PAPER_SHEET.maxRows) throw tooManyRows(PAPER_SHEET);
  if (passages.all.length > LIMITS.passagesPerPaper)
    throw tooLarge(`A file may hold at most ${LIMITS.passagesPerPaper} passages.`);
  repeatChoices(questionRows);
  const questions = questionRows.flatMap((row, slot) => readQuestion(row, reading, stored?.questions[slot]) ?? []);
  faults.refuseIfAny();
  if (questions.length === 0) throw invalid('There are no questions in this file.');

  // Only now are the questions' numbers sure, which gaps go by.
  const text = { passages: passages.all, questions };
  const rows = questionRows.map(({ row }) => row);
  checkPassages(text, rows, reading);
  faults.refuseIfAny();
  return { ...text, rows, cautions: [...reading.cautions, ...leftOut(table, images)] };
}
