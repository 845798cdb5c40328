import type { convertBinary } from '@borgar/xlsx-convert';
import { LIMITS } from '@tracker/core/contract/limits';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { format, isDateFormat } from 'numfmt';
import { invalid, Refusal, tooLarge } from '../http/refusal';
import { columnName } from './address';
import { spreadMerges } from './merges';
import { COLUMNS_READ, type Cell, type Sheet, type SheetRow } from './sheet';
import { cellsIn, sharedTextsIn, type StoredCell } from './stored-cells';
import { hasStyledRun, markFonts, readRuns } from './text-runs';

type Workbook = Awaited<ReturnType<typeof convertBinary>>;
type Worksheet = Workbook['sheets'][number];

/** Excel's own precision, which hides the noise in 0.1 + 0.2. */
const DIGITS = 15;
const LEAST_CELL_BYTES = 8;
const ROOT_NAME = /<(?:\w+:)?(\w+)/;
const SHEET_DATA = /<((?:\w+:)?sheetData)(?:\s[^>]*)?>[^]*<\/\1\s*>/;

interface Unpacked {
  /** The workbook with no text, in which each sheet's only cell is its place in `rowsXml`. */
  outline: Buffer;
  rowsXml: string[];
  sharedTexts: string[];
}

const holdsTooMuch = (): Refusal =>
  tooLarge('This workbook holds too much to open. Save the one sheet as "CSV UTF-8" and upload that.');

/** Each part is cut to the size that it declares, so that a small file cannot unpack to gigabytes. */
function unpack(bytes: Buffer): Unpacked {
  let total = 0;
  const parts = unzipSync(bytes, {
    filter({ originalSize }) {
      total += originalSize;
      if (total > LIMITS.unpackedWorkbookBytes) throw holdsTooMuch();
      return true;
    },
  });
  const rowsXml: string[] = [];
  let sharedTexts: string[] = [];
  const setRowsAside = (rows: string): string =>
    `<sheetData><row r="1"><c r="A1"><v>${rowsXml.push(rows) - 1}</v></c></row></sheetData>`;
  for (const [name, part] of Object.entries(parts)) {
    const xml = /\.xml$/i.test(name) ? strFromU8(part) : '';
    const root = ROOT_NAME.exec(xml)?.[1];
    if (root === 'worksheet') parts[name] = strToU8(xml.replace(SHEET_DATA, setRowsAside));
    if (root === 'styleSheet') parts[name] = strToU8(markFonts(xml));
    if (root === 'sst') sharedTexts = sharedTextsIn(xml);
    if (root === 'sst' || root === 'pivotCacheRecords') parts[name] = strToU8(`<${root}/>`);
  }
  return { outline: Buffer.from(zipSync(parts, { level: 0 })), rowsXml, sharedTexts };
}

/** As Excel shows it, so that 00042, 25%, $2.50 and 3/4 do not become 42, 0.25, 2.5 and 0.75. */
function shown({ value, isError, hasFormula }: StoredCell, pattern = 'General'): Cell {
  if (isError) return { fault: `shows the error ${value}` };
  if (value === undefined) {
    return hasFormula ? { fault: 'holds a formula with no result. Open it in Excel and save it again' } : '';
  }
  if (typeof value === 'boolean') return value ? 'True' : 'False';
  if (typeof value === 'string') return value;
  if (value instanceof Date || isDateFormat(pattern)) {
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

function sheetOf(
  worksheet: Worksheet,
  { styles = [] }: Workbook,
  { rowsXml, sharedTexts }: Unpacked,
  spend: (cell: Cell) => void,
): Sheet {
  const { name, cells, merges = [], drawings = [] } = worksheet;
  const byNumber = new Map<number, SheetRow>();
  const styledCells: string[] = [];
  for (const cell of cellsIn(rowsXml[Number(cells.A1?.v)] ?? '', sharedTexts)) {
    const { row: number, column } = cell;
    if (column >= COLUMNS_READ || (cell.value === undefined && !cell.hasFormula)) continue;
    const address = `${columnName(column)}${number}`;
    const style = styles[cell.style];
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
    // Loaded here, so that only the process that reads workbooks pays for it.
    const xlsx = await import('@borgar/xlsx-convert');
    const unpacked = unpack(bytes);
    const workbook = await xlsx.convertBinary(unpacked.outline, 'upload.xlsx', { skipMerged: false });
    const spend = textAllowance();
    return workbook.sheets.filter(({ hidden }) => !hidden).map((sheet) => sheetOf(sheet, workbook, unpacked, spend));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalid('This file is damaged, or is not an Excel workbook. Save it again as .xlsx or as CSV.');
  }
}
