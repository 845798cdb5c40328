/** What a cell shows, or why that cannot be trusted. A fault counts only in a column that is read. */
export type Cell = string | { fault: string };

export interface SheetRow {
  /** As the spreadsheet numbers it, from 1. */
  number: number;
  /** By column, with holes where a workbook has no cell. */
  cells: (Cell | undefined)[];
  /** Why the row's cells may not be in their columns. */
  fault?: string;
  /** By column, the row from which a merge brought the cell. */
  mergedFrom?: number[];
}

export interface Sheet {
  name: string;
  rows: SheetRow[];
  /** What a workbook's cells hold that plain text cannot carry, by their addresses. */
  styledCells?: string[];
  pictureCells?: string[];
}

/** Keeps a stray cell at the far edge, or a line of separators, from making a row that wide. */
export const COLUMNS_READ = 500;

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
