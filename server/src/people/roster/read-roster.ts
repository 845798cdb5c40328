import { LIMITS } from '@tracker/core/contract/limits';
import { readTable, type Table, type TableRow, type TableShape } from '../../platform/spreadsheets/read-table';

export type RosterColumn = 'id' | 'firstName' | 'year' | 'className' | 'nickname';
export type RosterRow = TableRow<RosterColumn>;
export type Roster = Pick<Table<RosterColumn>, 'rows' | 'faults'>;

export const ROSTER: TableShape<RosterColumn> = {
  columns: {
    id: { heading: 'Student ID', aliases: ['Student number', 'Student no', 'Student code', 'ID'] },
    // Never a bare "Name", which usually holds the surname too.
    firstName: { heading: 'First name', aliases: ['Given name', 'Student first name', 'First names', 'Given names'] },
    year: { heading: 'Year', aliases: ['Year level', 'School year', 'Year group', 'Grade'] },
    className: { heading: 'Class', aliases: ['Class name', 'Class ID'] },
    nickname: { heading: 'Nickname', optional: true },
  },
  maxRows: LIMITS.rosterRows,
  unit: 'children',
};

export const readRoster = (bytes: Buffer): Promise<Table<RosterColumn>> => readTable(bytes, ROSTER);
