import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { CELLS_WRITTEN_HERE, writeReport } from './write-report';
import { writeReportHere } from './write-workbook';

it('writes a large report in another process, exactly as it would here', async () => {
  const rows = Array.from({ length: CELLS_WRITTEN_HERE }, (_, row) => [`00${row}`, { value: row, format: '0.0%' }]);
  const columns = ['Student ID', 'Sample paper'].map((heading) => ({ heading, width: 14 }));
  const report = { columns, rows, fixedColumns: 1 };
  const sheetOf = (bytes) => strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml']);
  const apart = await writeReport(report);
  expect([Buffer.isBuffer(apart), sheetOf(apart)]).toEqual([true, sheetOf(await writeReportHere(report))]);
});
