import { invalid, tooLarge, type Refusal } from '../http/refusal';
import { cautionsOf } from './cautions';
import type { RowFault } from './faults';
import { findHeader, headingKey, placeColumns, type Columns } from './header';
import { withoutHeadings } from './merges';
import { readText } from './read-text';
import { readWorkbook } from './read-workbook';
import type { Cell, Sheet, SheetRow } from './sheet';

export type TableRow<Name extends string> = Record<Name, string> & { row: number };

/** The wanted columns of a file, and no others: nothing else that it held goes further than this. */
export interface Table<Name extends string> {
  rows: TableRow<Name>[];
  /** Rows that could not be read, which are not in `rows`. */
  faults: RowFault[];
  headerRow: number;
  columnsFound: Name[];
  ignoredHeadings: string[];
  cautions: string[];
}

export interface TableShape<Name extends string> {
  columns: Columns<Name>;
  maxRows: number;
  /** How many more rows may hold something else. The caller then counts its own. */
  otherRows?: number;
  /** What each row is, in the plural. */
  unit: string;
}

const ZIP = Buffer.from('PK\x03\x04');
const OLD_OFFICE = Buffer.from([0xd0, 0xcf, 0x11, 0xe0]);
const LIST = new Intl.ListFormat('en-AU');

export const tooManyRows = ({ maxRows, unit }: TableShape<string>): Refusal =>
  tooLarge(`A file may hold at most ${maxRows.toLocaleString('en-AU')} ${unit}.`);

export const isWorkbook = (bytes: Buffer): boolean => bytes.subarray(0, 4).equals(ZIP);

async function readSheets(bytes: Buffer, shape: TableShape<string>): Promise<Sheet[]> {
  if (bytes.subarray(0, 4).equals(OLD_OFFICE)) {
    throw invalid('This is an old .xls file, or it has a password. Save it as .xlsx with no password.');
  }
  if (isWorkbook(bytes)) return readWorkbook(bytes);
  const rows = readText(
    bytes,
    (top) => -findHeader(top, shape.columns).distance,
    (count) => {
      // Stops early, with room for titles and repeated headers. The exact count is checked later.
      if (count > 2 * shape.maxRows) throw tooManyRows(shape);
    },
  );
  return [{ name: '', rows }];
}

function chooseSheet(sheets: readonly Sheet[], columns: Columns<string>): { sheet: Sheet; header: SheetRow } {
  const matches = sheets.map((sheet) => ({ sheet, ...findHeader(sheet.rows, columns) }));
  const [best] = matches.toSorted((a, b) => a.distance - b.distance);
  const whole = matches.filter(({ missing, distance }) => missing.length === 0 && distance === best?.distance);
  if (whole.length > 1) {
    const names = LIST.format(whole.map(({ sheet }) => `"${sheet.name}"`));
    throw invalid(`The sheets ${names} all have these columns. Hide or delete all but the one to upload.`);
  }
  if (!best?.row || best.missing.length > 0) {
    const missing = LIST.format((best ?? findHeader([], columns)).missing);
    throw invalid(
      best?.row ? `Row ${best.row.number} has no heading for ${missing}.` : `No row has the headings ${missing}.`,
    );
  }
  return { sheet: best.sheet, header: best.row };
}

/** Text of several lines keeps its first line's indent, which may line it up with the rest. */
function trimmed(text: string): string {
  const words = text.trim();
  if (!words.includes('\n')) return words;
  const lead = text.slice(0, text.length - text.trimStart().length);
  return lead.slice(lead.lastIndexOf('\n') + 1) + words;
}

/** Without outer spaces, the invisible marks that pasting brings, or the `="…"` by which exports keep zeros. */
export function tidy(cell: Cell = ''): Cell {
  if (typeof cell !== 'string') return cell;
  if (cell.includes('\uFFFD')) return { fault: 'has a letter that was lost when the file was saved. Type it again' };
  const visible = cell
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00A0', ' ');
  return trimmed(visible)
    .replace(/^="([^"]*)"$/, '$1')
    .normalize('NFC');
}

/** Reads a CSV file or a workbook, wherever its header stands and in whatever order. An upload goes through `readTable`. */
export async function parseTable<Name extends string>(bytes: Buffer, shape: TableShape<Name>): Promise<Table<Name>> {
  const { columns, maxRows, otherRows = 0, unit } = shape;
  const sheets = await readSheets(bytes, shape);
  const { sheet, header } = chooseSheet(sheets, columns);
  const below = sheet.rows.filter(({ number }) => number > header.number).map((row) => withoutHeadings(row, header));
  const places = placeColumns(header, columns);
  const isText = sheet.name === '';
  const isFilled = (cell: Cell | undefined): boolean => tidy(cell) !== '';
  const headings = header.cells.map(headingKey);
  const repeatsHeader = ({ cells }: SheetRow): boolean =>
    places.every(([, place]) => place === undefined || headingKey(cells[place]) === headings[place]);
  const filled = below.filter((row) => row.cells.some(isFilled) && !repeatsHeader(row));
  if (filled.length === 0) throw invalid(`There are no ${unit} under the headings in row ${header.number}.`);
  if (filled.length > maxRows + otherRows) throw tooManyRows(shape);

  const rows: TableRow<Name>[] = [];
  const faults: RowFault[] = [];
  const unread: string[] = [];
  for (const { number: row, cells, fault } of filled) {
    const wanted = places.map(([name, place]) => {
      const cell = tidy(place === undefined ? '' : cells[place]);
      if (typeof cell === 'string' || !columns[name].lenient) return [name, cell] as const;
      unread.push(`Row ${row}: ${columns[name].heading} is not read, as it ${cell.fault}.`);
      return [name, ''] as const;
    });
    const overflows = isText && cells.slice(header.cells.length).some(isFilled);
    const causes = [
      fault ?? (overflows && 'there are more cells than headings. Put quotation marks around text that holds a comma'),
      ...wanted.map(([name, cell]) => typeof cell !== 'string' && `${columns[name].heading} ${cell.fault}`),
    ].filter((cause) => typeof cause === 'string');
    if (causes.length > 0) faults.push(...causes.map((cause) => ({ row, cause })));
    else rows.push({ ...Object.fromEntries(wanted), row } as TableRow<Name>);
  }
  const ignoredHeadings = header.cells
    .map((cell, place) => (places.some(([, used]) => used === place) ? '' : tidy(cell)))
    .filter((cell): cell is string => typeof cell === 'string' && cell !== '');
  const cautions = cautionsOf(
    sheet,
    header,
    places.map(([, place]) => place),
  );
  const columnsFound = places.flatMap(([name, place]) => (place === undefined ? [] : [name]));
  return { rows, faults, headerRow: header.number, columnsFound, ignoredHeadings, cautions: [...cautions, ...unread] };
}
