const LETTERS = 26;

/** A cell's row as the spreadsheet numbers it, and its column from 0. */
export function placeOf(address: string): { row: number; column: number } {
  const letters = address.replace(/\d+/, '');
  const column = [...letters].reduce((sum, letter) => sum * LETTERS + parseInt(letter, 36) - 9, 0) - 1;
  return { row: Number(address.slice(letters.length)), column };
}

export const columnName = (column: number): string =>
  column < 0 ? '' : columnName(Math.floor(column / LETTERS) - 1) + (10 + (column % LETTERS)).toString(36).toUpperCase();
