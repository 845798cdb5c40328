import { runApart } from '../apart/run-apart';
import { tooLarge } from '../http/refusal';
import { isWorkbook, parseTable, type Table, type TableShape } from './parse-table';
import type { TableFile } from './table-reader';

export type { Table, TableRow, TableShape } from './parse-table';

/** Text of this size is read in less time than a process takes to start. A workbook of any size may unpack to far more. */
const SHORT_TEXT_BYTES = 32 * 1024;

const parseApart = runApart<TableFile, Table<string>>('table-reader', () =>
  tooLarge('This file holds too much to open. Copy the columns that are needed to a new sheet, and upload that.'),
);

/** Reads an upload without holding up the server. */
export const readTable = <Name extends string>(bytes: Buffer, shape: TableShape<Name>): Promise<Table<Name>> =>
  bytes.length <= SHORT_TEXT_BYTES && !isWorkbook(bytes)
    ? parseTable(bytes, shape)
    : (parseApart({ bytes, shape }) as Promise<Table<Name>>);
