import { id as idRule, yearLevel as yearRule, type YearLevel } from '@tracker/core/contract/common';
import { childBody } from '@tracker/core/contract/course';
import { nicknameKey } from '@tracker/core/rules/nickname';
import type { ZodType } from 'zod';
import type { Row } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { quoted } from '../../platform/spreadsheets/faults';
import type { RosterRow } from './read-roster';

export interface CheckedRow {
  row: number;
  id: string;
  firstName: string;
  nickname: string;
  yearLevel: YearLevel;
  inClass: Row<'classes'>;
}

const YEAR = /^(?:year|yr|y|grade)?[\s.-]*0?(\d|three|four|five|six)(?:rd|th|[.,]0+)?$/i;
const YEAR_WORDS: Partial<Record<string, number>> = { three: 3, four: 4, five: 5, six: 6 };
const ROUNDED_BY_EXCEL = /^\d([.,]\d+)?e\+\d+$/i;

const oneLine = (cell: string): string => cell.replace(/\s+/g, ' ').trim();
const causeOf = (heading: string, rule: ZodType, cell: string): string | undefined => {
  const message = rule.safeParse(cell).error?.issues[0]?.message;
  return message && `${heading} ${message}`;
};

function yearIn(cell: string): YearLevel | undefined {
  const typed = YEAR.exec(cell)?.[1]?.toLowerCase() ?? '';
  return yearRule.safeParse(YEAR_WORDS[typed] ?? Number(typed)).data;
}

function idCause(id: string): string | undefined {
  if (!/[^.]/.test(id)) return 'Student ID must not be empty';
  if (ROUNDED_BY_EXCEL.test(id)) return `Student ID was shortened by Excel to ${id}. Upload the workbook, not a CSV`;
  return causeOf('Student ID', idRule, id);
}

function firstNameCause(firstName: string): string | undefined {
  if (firstName.includes('?')) return 'First name has "?" in place of a letter. Save the file as .xlsx or "CSV UTF-8"';
  return causeOf('First name', childBody.shape.firstName, firstName);
}

function classFinder(all: readonly Row<'classes'>[]): (cell: string) => Row<'classes'> | string {
  const classes = all.filter(({ retiredAt }) => !retiredAt);
  const retired = new Set(all.flatMap(({ id, name, retiredAt }) => (retiredAt ? [id, name].map(nicknameKey) : [])));
  const byId = new Map(classes.map((each) => [each.id, each]));
  const byName = groupBy(classes, ({ name }) => nicknameKey(name));
  const byLooseId = groupBy(classes, ({ id }) => id.toLowerCase());
  return (cell) => {
    if (!cell) return 'Class must not be empty';
    const exact = byId.get(cell);
    const [found, ...namesakes] = exact
      ? [exact]
      : (byName.get(nicknameKey(cell)) ?? byLooseId.get(cell.toLowerCase()) ?? []);
    if (!found && retired.has(nicknameKey(cell))) return `the class ${quoted(cell)} is retired`;
    if (!found) return `there is no class ${quoted(cell)}`;
    if (namesakes.length === 0) return found;
    const ids = [found, ...namesakes].map(({ id }) => id).join(', ');
    return `more than one class is named ${quoted(cell)}. Rename one, or give the class's id (${ids})`;
  };
}

/** Returns a function that gives a row's child, or everything that is wrong with the row by itself. */
export function rowChecker(classes: readonly Row<'classes'>[]): (cells: RosterRow) => CheckedRow | string[] {
  const findClass = classFinder(classes);
  return (cells) => {
    // An apostrophe is how Excel is told to keep leading zeros, and some exports leave it in.
    const id = cells.id.replace(/^'/, '');
    const firstName = oneLine(cells.firstName);
    const nickname = oneLine(cells.nickname);
    const yearLevel = yearIn(cells.year);
    const inClass = findClass(cells.className);
    const causes = [
      idCause(id),
      firstNameCause(firstName),
      yearLevel ? undefined : `Year must be from 3 to 6${cells.year && `, not ${quoted(cells.year)}`}`,
      typeof inClass === 'string' ? inClass : undefined,
      causeOf('Nickname', childBody.shape.nickname, nickname),
    ].filter((cause) => cause !== undefined);
    if (causes.length > 0 || !yearLevel || typeof inClass === 'string') return causes;
    return { row: cells.row, id, firstName, nickname, yearLevel, inClass };
  };
}
