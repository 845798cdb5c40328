import { writeWorkbook } from '../../platform/spreadsheets/write-workbook';
import { PAPER_SHEET, passageCells, questionCells, type PaperCells, type PaperColumn } from './paper-sheet';
import type { PaperText } from './queries';
import { GUIDE, SAMPLE_ROWS } from './sheet-samples';

const COLUMNS = Object.keys(PAPER_SHEET.columns) as PaperColumn[];

const writeRows = (rows: readonly PaperCells[]): Promise<Buffer> =>
  writeWorkbook(
    Object.values(PAPER_SHEET.columns),
    rows.map((cells) => COLUMNS.map((column) => cells[column] ?? '')),
    GUIDE,
  );

/** Uploading the result gives the same paper again. Passages keep their order, each above its first question. */
export function writePaperSheet({ passages, questions }: PaperText): Promise<Buffer> {
  const waiting = [...passages];
  return writeRows(
    questions.flatMap((question) => {
      const needed = 1 + waiting.findLastIndex(({ id }) => question.passageIds?.includes(id));
      return [...waiting.splice(0, needed).map(passageCells), questionCells(question)];
    }),
  );
}

export const writePaperTemplate = (): Promise<Buffer> => writeRows(SAMPLE_ROWS);
