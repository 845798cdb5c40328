import { invalid } from '../http/refusal';
import type { Cell, SheetRow } from './sheet';

export interface Column {
  heading: string;
  /** Other headings that offices give it, best first. */
  aliases?: string[];
  optional?: boolean;
}
export type Columns<Name extends string> = Record<Name, Column>;

const ROWS_SEARCHED = 50;

export const headingKey = (cell: Cell | undefined): string =>
  typeof cell === 'string'
    ? cell
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[^\p{L}\p{N}]/gu, '')
    : '';

/** Where a column stands in a row: every cell with the best of its headings that the row has. */
function placesOf({ heading, aliases = [] }: Column, keys: readonly string[]): number[] {
  const best = [heading, ...aliases].map(headingKey).find((key) => keys.includes(key));
  return keys.flatMap((key, place) => (key === best ? [place] : []));
}

export interface HeaderMatch {
  row: SheetRow | undefined;
  /** The headings of the required columns that the row lacks. */
  missing: string[];
}

/** The first row near the top that comes closest to naming every required column. */
export function findHeader(rows: readonly SheetRow[], columns: Columns<string>): HeaderMatch {
  const required = Object.values(columns).filter(({ optional }) => !optional);
  let best: HeaderMatch = { row: undefined, missing: required.map(({ heading }) => heading) };
  for (const row of rows.slice(0, ROWS_SEARCHED)) {
    const keys = Array.from(row.cells, headingKey);
    const missing = required.filter((column) => placesOf(column, keys).length === 0).map(({ heading }) => heading);
    if (missing.length < best.missing.length) best = { row, missing };
  }
  return best;
}

/** Each column's place under the header; an optional one that is absent has none. */
export function placeColumns<Name extends string>(
  header: SheetRow,
  columns: Columns<Name>,
): [Name, number | undefined][] {
  const keys = Array.from(header.cells, headingKey);
  return (Object.entries(columns) as [Name, Column][]).map(([name, column]) => {
    const [place, twin] = placesOf(column, keys);
    if (twin !== undefined) throw invalid(`Row ${header.number} has two columns for ${column.heading}. Remove one.`);
    return [name, place];
  });
}
