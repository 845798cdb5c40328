import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { readRoster } from '../../people/roster/read-roster';
import { COLUMNS_READ } from './sheet';
import { writeWorkbook } from './write-workbook';

it('reads no more columns of a text file than of a workbook', async () => {
  const file = `Student ID,First name,Year,Class${',Extra'.repeat(10_000)}\n1,Sample,6,6A\n`;
  const { rows, ignoredHeadings } = await readRoster(Buffer.from(file));
  expect(rows).toMatchObject([{ id: '1', className: '6A' }]);
  expect(ignoredHeadings).toHaveLength(COLUMNS_READ - 4);
});

it('refuses a workbook that exhausts its reader, and reads the next file', async () => {
  const parts = unzipSync(await writeWorkbook([{ heading: 'Student ID', width: 9 }], []));
  const cells = '<c/>'.repeat(4_000_000);
  parts['xl/worksheets/sheet1.xml'] = strToU8(`<worksheet><sheetData><row>${cells}</row></sheetData></worksheet>`);
  const [exhausting, next] = await Promise.allSettled([
    readRoster(Buffer.from(zipSync(parts, { level: 1 }))),
    readRoster(Buffer.from(`Student ID,First name,Year,Class\n${'1,Sample,6,6A\n'.repeat(3_000)}`)),
  ]);
  expect(exhausting.reason).toMatchObject({ status: 413, message: expect.stringContaining('holds too much') });
  expect(next.value.rows).toHaveLength(3_000);
});
