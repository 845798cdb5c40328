import { askedOf } from '../../../platform/html/form';
import type { Routes } from '../../../platform/http/routes';
import { writeReport } from '../../../platform/spreadsheets/write-report';
import type { ReportCell } from '../../../platform/spreadsheets/write-workbook';
import type { ClassWork } from '../../../results/college/class-work';
import { readGrid, type Cell, type GridRow } from '../../../results/college/read-grid';
import { sendWorkbook } from '../parts/upload';
import { dayText, WORK_TYPES } from '../parts/words';
import { deskRoute, findClass, TUTORS_TOO } from '../staff-access';
import { RESULTS } from './addresses';
import { readClassTerm } from './class-term';
import { cellText } from './words';

const CHILD_COLUMNS = [
  { heading: 'Student ID', width: 14 },
  { heading: 'First name', width: 18 },
  { heading: 'Missing', width: 9 },
  { heading: 'Late', width: 7 },
];

const columnOf = ({ title, dueDate, type }: ClassWork): (typeof CHILD_COLUMNS)[number] => ({
  heading: [title, dayText(dueDate), ...(type === 'revision' ? [WORK_TYPES[type]] : [])].join('\n'),
  width: 18,
});

/** A late score says so in its number format, so that it can still be averaged. */
function sheetCell(cell: Cell | undefined): ReportCell {
  if (!cell) return null;
  const { percent, isLate } = cell;
  if (percent === null) return `${cellText(cell)}${isLate ? ' (late)' : ''}`;
  return { value: Math.round(percent * 10) / 1000, format: isLate ? '0.0%" (late)"' : '0.0%' };
}

const sheetRow = ({ id, firstName, missing, late, cells }: GridRow): ReportCell[] => [
  ...[id, firstName, missing === null ? null : { value: missing }, { value: late }],
  ...cells.map(sheetCell),
];

export const gridSheet: Routes = (app, { store: { db }, clock }) => {
  app.get(`${RESULTS}/classes/:id/sheet`, deskRoute(TUTORS_TOO), async (request, reply) => {
    const { params, query } = askedOf(request);
    const { id, name } = await findClass(db, request.staff, params.id ?? '');
    const now = clock();
    const { terms, period, work, pupils } = await readClassTerm(db, id, query.term, now);
    const rows = await readGrid(db, { pupils, work }, terms, now);
    const bytes = await writeReport({
      columns: [...CHILD_COLUMNS, ...work.map(columnOf)],
      rows: rows.map(sheetRow),
      fixedColumns: 2,
    });
    return sendWorkbook(reply, `Results ${name} ${period.label}`, bytes);
  });
};
