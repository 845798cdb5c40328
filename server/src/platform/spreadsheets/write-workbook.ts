import writeExcelFile from 'write-excel-file/node';

const SPARE_ROWS = 300;
const FONT = { fontFamily: 'Calibri', fontSize: 11 };
/** Formatted as Text, so that Excel keeps 00042 and 1/2 as typed and runs nothing that starts with "=". */
const TEXT = { type: String, format: '@' } as const;

interface Column {
  heading: string;
  width: number;
}

/** A sheet to fill in or edit, all of it text. */
export function writeWorkbook(
  columns: readonly Column[],
  rows: readonly (readonly string[])[],
  /** Paragraphs for a second sheet, which says how to fill in the first. */
  guide: readonly string[] = [],
): Promise<Buffer> {
  const spare = Array.from({ length: SPARE_ROWS }, () => columns.map(() => ''));
  const asText = { ...TEXT, wrap: true, alignVertical: 'top' } as const;
  const table = {
    sheet: 'Sheet1',
    data: [
      columns.map(({ heading }) => ({ value: heading, fontWeight: 'bold' as const })),
      ...[...rows, ...spare].map((cells) => cells.map((value) => ({ ...asText, value }))),
    ],
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  };
  const help = {
    sheet: 'How to fill it in',
    data: guide.map((value) => [{ ...asText, value }]),
    columns: [{ width: 110 }],
  };
  return writeExcelFile(guide.length > 0 ? [table, help] : [table], FONT).toBuffer();
}

/** Text, a number with its Excel format, or nothing. */
export type ReportCell = string | { value: number; format?: string } | null;

/** A sheet to read. Its headings and its first `fixedColumns` columns stay in sight as it scrolls. */
export interface Report {
  columns: readonly Column[];
  rows: readonly (readonly ReportCell[])[];
  fixedColumns: number;
}

export function writeReportHere({ columns, rows, fixedColumns }: Report): Promise<Buffer> {
  const alignOf = (slot: number): 'left' | 'right' => (slot < fixedColumns ? 'left' : 'right');
  const headings = columns.map(({ heading }, slot) => ({
    ...{ ...TEXT, value: heading, align: alignOf(slot) },
    ...({ fontWeight: 'bold', wrap: true, alignVertical: 'bottom' } as const),
  }));
  const body = rows.map((cells) =>
    cells.map((cell, slot) =>
      typeof cell === 'string' ? { ...TEXT, value: cell, align: alignOf(slot) } : cell && { type: Number, ...cell },
    ),
  );
  const sheet = {
    sheet: 'Sheet1',
    data: [headings, ...body],
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
    stickyColumnsCount: fixedColumns,
  };
  return writeExcelFile([sheet], FONT).toBuffer();
}
