import { expect, it } from 'vitest';
import { readRoster } from '../../people/roster/read-roster';
import { COLUMNS_READ } from './sheet';

it('reads no more columns of a text file than of a workbook', async () => {
  const file = `Student ID,First name,Year,Class${',Extra'.repeat(10_000)}\n1,Sample,6,6A\n`;
  const { rows, ignoredHeadings } = await readRoster(Buffer.from(file));
  expect(rows).toMatchObject([{ id: '1', className: '6A' }]);
  expect(ignoredHeadings).toHaveLength(COLUMNS_READ - 4);
});
