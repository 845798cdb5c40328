import { invalid } from '../http/refusal';
import type { Cell, SheetRow } from './sheet';

export interface Column {
  heading: string;
  /** Other headings that offices give it, best first. */
  aliases?: string[];
  optional?: boolean;
  /** A file may lack it, but a row or a sheet that has it is the likelier header. */
  usual?: boolean;
  /** It is read only beside the columns with these headings. */
  needs?: string[];
  /** Offices also keep their own notes under this heading, so what cannot be read in it refuses no file. */
  lenient?: boolean;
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
  /** How far the row is from a whole header, which is 0. */
  distance: number;
}

/** The first row near the top that comes closest to naming every required column. */
export function findHeader(rows: readonly SheetRow[], columns: Columns<string>): HeaderMatch {
  const all = Object.values(columns);
  const match = (row?: SheetRow): HeaderMatch => {
    const keys = Array.from(row?.cells ?? [], headingKey);
    const absent = all.filter((column) => (!column.optional || column.usual) && placesOf(column, keys).length === 0);
    const missing = absent.filter(({ optional }) => !optional).map(({ heading }) => heading);
    return { row, missing, distance: missing.length * all.length + absent.length };
  };
  return rows
    .slice(0, ROWS_SEARCHED)
    .map(match)
    .reduce((best, each) => (each.distance < best.distance ? each : best), match());
}

/** Each column's place under the header; an optional one that is absent has none. */
export function placeColumns<Name extends string>(
  header: SheetRow,
  columns: Columns<Name>,
): [Name, number | undefined][] {
  const keys = Array.from(header.cells, headingKey);
  return (Object.entries(columns) as [Name, Column][]).map(([name, column]) => {
    const [place, twin] = placesOf(column, keys);
    if (column.needs?.some((heading) => !keys.includes(headingKey(heading)))) return [name, undefined];
    if (twin !== undefined && column.lenient) return [name, undefined];
    if (twin !== undefined) throw invalid(`Row ${header.number} has two columns for ${column.heading}. Remove one.`);
    return [name, place];
  });
}
