import type { convertBinary } from '@borgar/xlsx-convert';
import { LIMITS } from '@tracker/core/contract/limits';
import { unzipSync, zipSync } from 'fflate';
import { format, isDateFormat } from 'numfmt';
import { invalid, Refusal, tooLarge } from '../http/refusal';
import { COLUMNS_READ, type Cell, type Sheet, type SheetRow } from './sheet';

type Workbook = Awaited<ReturnType<typeof convertBinary>>;
type Worksheet = Workbook['sheets'][number];

/** Excel's own precision, which hides the noise in 0.1 + 0.2. */
const DIGITS = 15;

/** Each part is cut to the size that it declares, so that a small file cannot unpack to gigabytes. */
function repack(bytes: Buffer): Buffer {
  let total = 0;
  const parts = unzipSync(bytes, {
    filter({ originalSize }) {
      total += originalSize;
      if (total > LIMITS.unpackedWorkbookBytes) {
        throw tooLarge('This workbook holds too much to open. Save the one sheet as "CSV UTF-8" and upload that.');
      }
      return true;
    },
  });
  return Buffer.from(zipSync(parts, { level: 0 }));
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

function rowsOf({ cells }: Worksheet, { styles = [] }: Workbook): SheetRow[] {
  const rows = new Map<number, SheetRow>();
  for (const [address, cell] of Object.entries(cells)) {
    const letters = address.replace(/\d+/, '');
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    const number = Number(address.slice(letters.length));
    if (column > COLUMNS_READ) continue;
    const row = rows.get(number) ?? { number, cells: [] };
    row.cells[column - 1] = shown(cell, styles[cell.s ?? 0]?.numberFormat);
    rows.set(number, row);
  }
  return [...rows.values()].sort((a, b) => a.number - b.number);
}

/** The visible sheets, and what the workbook holds that plain text cannot carry. */
export async function readWorkbook(bytes: Buffer): Promise<{ sheets: Sheet[]; cautions: string[] }> {
  try {
    // Loaded on first use, as most servers never need its memory.
    const xlsx = await import('@borgar/xlsx-convert');
    const workbook = await xlsx.convertBinary(repack(bytes), 'upload.xlsx');
    const visible = workbook.sheets.filter(({ hidden }) => !hidden);
    const cautions = [
      workbook.unsupported?.includes('cell-rtf') &&
        'Formatting inside a cell, such as bold or a raised 2, is not read. Check that nothing depends on it.',
      visible.some(({ drawings }) => drawings?.length) &&
        'Pictures and equations pasted into the sheet are not read. Upload each as an image file.',
    ];
    return {
      sheets: visible.map((sheet) => ({ name: sheet.name, rows: rowsOf(sheet, workbook) })),
      cautions: cautions.filter((caution) => typeof caution === 'string'),
    };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalid('This file is damaged, or is not an Excel workbook. Save it again as .xlsx or as CSV.');
  }
}
