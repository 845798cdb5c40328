import { counted } from '@tracker/core/rules/counted';
import { placeOf } from './address';
import type { Sheet, SheetRow } from './sheet';

const CELLS_NAMED = 20;
const LIST = new Intl.ListFormat('en-AU');

function named(addresses: readonly string[]): string {
  const distinct = [...new Set(addresses)];
  const unnamed = distinct.length - CELLS_NAMED;
  const names = [...distinct.slice(0, CELLS_NAMED), ...(unnamed > 0 ? [counted(unnamed, 'other')] : [])];
  return `${distinct.length > 1 ? 'cells' : 'cell'} ${LIST.format(names)}`;
}

/** What a sheet holds that is not read. Formatting matters only under the header, in the columns that are read. */
export function cautionsOf(sheet: Sheet, header: SheetRow, columnsRead: readonly (number | undefined)[]): string[] {
  const { styledCells = [], pictureCells = [] } = sheet;
  const styled = styledCells.filter((address) => {
    const { row, column } = placeOf(address);
    return row > header.number && columnsRead.includes(column);
  });
  return [
    styled.length > 0 &&
      `Bold, italics, underlining and crossing out are not read, in ${named(styled)}. Type **bold** or *italic* where it matters.`,
    pictureCells.length > 0 &&
      `Pictures and equations pasted into the sheet are not read, at ${named(pictureCells)}. Upload each as an image file.`,
  ].flatMap((caution) => caution || []);
}
