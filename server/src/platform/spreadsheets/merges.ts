import { placeOf } from './address';
import { COLUMNS_READ, type Cell, type SheetRow } from './sheet';

interface Merge {
  top: number;
  bottom: number;
  left: number;
  right: number;
  value?: Cell;
}

function mergeOf(range: string): Merge {
  const [first = '', last = ''] = range.split(':');
  const [from, to] = [placeOf(first), placeOf(last)];
  return { top: from.row, bottom: to.row, left: from.column, right: to.column };
}

const isFilled = (cell: Cell | undefined): boolean => Boolean(typeof cell === 'string' ? cell.trim() : cell);

/**
 * Gives a merged cell's value to each of its rows, in its first column only, and empties what the merge hides.
 * A row with nothing of its own gets none: it is the lower half of a tall row. So a merge never adds rows.
 * `onCopy` hears of each copy, and may refuse it.
 */
export function spreadMerges(rows: readonly SheetRow[], ranges: readonly string[], onCopy: (cell: Cell) => void): void {
  const waiting = ranges.map(mergeOf).sort((a, b) => b.top - a.top);
  const latestByColumn: (Merge | undefined)[] = [];
  for (const row of rows) {
    const { number, cells } = row;
    while ((waiting.at(-1)?.top ?? Infinity) <= number) {
      const merge = waiting.pop()!;
      if (merge.top === number) merge.value = cells[merge.left];
      for (let column = merge.left; column <= Math.min(merge.right, COLUMNS_READ - 1); column += 1) {
        latestByColumn[column] = merge;
      }
    }
    const continued: Merge[] = [];
    latestByColumn.forEach((merge, column) => {
      if (!merge || merge.bottom < number || (merge.top === number && merge.left === column)) return;
      if (cells[column] !== undefined) cells[column] = '';
      if (merge.left === column) continued.push(merge);
    });
    if (!cells.some(isFilled)) continue;
    for (const { left, top, value } of continued) {
      if (!value) continue;
      onCopy(value);
      cells[left] = value;
      (row.mergedFrom ??= [])[left] = top;
    }
  }
}

/** A row without the values of merges that start at or above `header`, which are titles and headings. */
export const withoutHeadings = (row: SheetRow, header: SheetRow): SheetRow =>
  row.mergedFrom
    ? {
        ...row,
        cells: row.cells.map((cell, column) => ((row.mergedFrom?.[column] ?? Infinity) > header.number ? cell : '')),
      }
    : row;
