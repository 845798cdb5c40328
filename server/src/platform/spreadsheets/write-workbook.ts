import writeExcelFile from 'write-excel-file/node';

const SPARE_ROWS = 300;

/** Every cell is formatted as Text, so that Excel keeps 00042 and 1/2 as typed and runs nothing that starts with "=". */
export function writeWorkbook(
  columns: readonly { heading: string; width: number }[],
  rows: readonly (readonly string[])[],
  /** Paragraphs for a second sheet, which says how to fill in the first. */
  guide: readonly string[] = [],
): Promise<Buffer> {
  const spare = Array.from({ length: SPARE_ROWS }, () => columns.map(() => ''));
  const asText = { type: String, format: '@', wrap: true, alignVertical: 'top' } as const;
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
  return writeExcelFile(guide.length > 0 ? [table, help] : [table], { fontFamily: 'Calibri', fontSize: 11 }).toBuffer();
}
