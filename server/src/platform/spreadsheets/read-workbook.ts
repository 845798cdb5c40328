import type { convertBinary } from '@borgar/xlsx-convert';
import { LIMITS } from '@tracker/core/contract/limits';
import { unzipSync, zipSync } from 'fflate';
import { format, isDateFormat } from 'numfmt';
import { invalid, Refusal, tooLarge } from '../http/refusal';
import { columnName, placeOf } from './address';
import { spreadMerges } from './merges';
import { COLUMNS_READ, type Cell, type Sheet, type SheetRow } from './sheet';
import { hasStyledRun, markRuns, readRuns } from './text-runs';

type Workbook = Awaited<ReturnType<typeof convertBinary>>;
type Worksheet = Workbook['sheets'][number];

/** Excel's own precision, which hides the noise in 0.1 + 0.2. */
const DIGITS = 15;
const LEAST_CELL_BYTES = 8;

const holdsTooMuch = (): Refusal =>
  tooLarge('This workbook holds too much to open. Save the one sheet as "CSV UTF-8" and upload that.');

/** Each part is cut to the size that it declares, so that a small file cannot unpack to gigabytes. */
function repack(bytes: Buffer): Buffer {
  let total = 0;
  const parts = unzipSync(bytes, {
    filter({ originalSize }) {
      total += originalSize;
      if (total > LIMITS.unpackedWorkbookBytes) throw holdsTooMuch();
      return true;
    },
  });
  const marked = Object.entries(parts).map(([name, part]) => [name, markRuns(name, part)] as const);
  return Buffer.from(zipSync(Object.fromEntries(marked), { level: 0 }));
}

/** As Excel shows it, so that 00042, 25%, $2.50 and 3/4 do not become 42, 0.25, 2.5 and 0.75. */
function shown({ v: value, f: formula, t: type }: Worksheet['cells'][string], pattern = 'General'): Cell {
  if (type === 'e') return { fault: `shows the error ${value}` };
  if (value === undefined || value === null) {
    return formula === undefined ? '' : { fault: 'holds a formula with no result. Open it in Excel and save it again' };
  }
  if (typeof value === 'boolean') return value ? 'True' : 'False';
  if (typeof value === 'string') return value;
  if (isDateFormat(pattern)) {
    return { fault: 'was turned into a date or time by Excel. Format the cell as Text and type it again' };
  }
  if (/^(general|@)$/i.test(pattern)) return String(Number(value.toPrecision(DIGITS)));
  return format(pattern, value, { throws: false }).replace(/\s+/g, ' ');
}

/** Shared text and merges let a small file repeat a long cell without end, so what is read is counted. */
function textAllowance(): (cell: Cell) => void {
  let left: number = LIMITS.unpackedWorkbookBytes;
  return (cell) => {
    left -= LEAST_CELL_BYTES + (typeof cell === 'string' ? cell.length : 0);
    if (left < 0) throw holdsTooMuch();
  };
}

function sheetOf(worksheet: Worksheet, { styles = [] }: Workbook, spend: (cell: Cell) => void): Sheet {
  const { name, cells, merges = [], drawings = [] } = worksheet;
  const byNumber = new Map<number, SheetRow>();
  const styledCells: string[] = [];
  for (const [address, cell] of Object.entries(cells)) {
    const { row: number, column } = placeOf(address);
    if (column >= COLUMNS_READ) continue;
    const style = styles[cell.s ?? 0];
    const marked = shown(cell, style?.numberFormat);
    spend(marked);
    if (typeof marked === 'string' && hasStyledRun(marked)) styledCells.push(address);
    const row = byNumber.get(number) ?? { number, cells: [] };
    row.cells[column] = typeof marked === 'string' ? readRuns(marked, style?.fontFamily, address) : marked;
    byNumber.set(number, row);
  }
  const rows = [...byNumber.values()].sort((a, b) => a.number - b.number);
  spreadMerges(rows, merges, spend);
  const pictureCells = drawings.map(({ anchor }) =>
    'from' in anchor ? `${columnName(anchor.from.col)}${anchor.from.row + 1}` : 'A1',
  );
  return { name, rows, styledCells, pictureCells };
}

/** The visible sheets. */
export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    // Loaded on first use, as most servers never need its memory.
    const xlsx = await import('@borgar/xlsx-convert');
    // Its own skipping of merged cells tries every cell against every merge.
    const workbook = await xlsx.convertBinary(repack(bytes), 'upload.xlsx', { skipMerged: false });
    const spend = textAllowance();
    return workbook.sheets.filter(({ hidden }) => !hidden).map((sheet) => sheetOf(sheet, workbook, spend));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalid('This file is damaged, or is not an Excel workbook. Save it again as .xlsx or as CSV.');
  }
}
