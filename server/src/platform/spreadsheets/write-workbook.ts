import writeExcelFile from 'write-excel-file/node';

const SPARE_ROWS = 300;

/** Every cell is formatted as Text, so that Excel keeps 00042 and 1/2 as typed and runs nothing that starts with "=". */
export function writeWorkbook(
  columns: readonly { heading: string; width: number }[],
  rows: readonly (readonly string[])[],
): Promise<Buffer> {
  const spare = Array.from({ length: SPARE_ROWS }, () => columns.map(() => ''));
  const asText = { type: String, format: '@', wrap: true, alignVertical: 'top' } as const;
  return writeExcelFile(
    [
      columns.map(({ heading }) => ({ value: heading, fontWeight: 'bold' as const })),
      ...[...rows, ...spare].map((cells) => cells.map((value) => ({ ...asText, value }))),
    ],
    { columns: columns.map(({ width }) => ({ width })), stickyRowsCount: 1 },
    { fontFamily: 'Calibri', fontSize: 11 },
  ).toBuffer();
}
