import { assignmentTimes } from '@tracker/core/rules/assignment-window';
import { mondayOf } from '@tracker/core/rules/days';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../../../platform/db/tables';
import { inOwnClasses, type Staff } from '../staff-access';

/** One paper for one class, with the names that a refusal needs. A challenge's `dueDate` is its Sunday. */
export type Work = Pick<
  Row<'assignments'>,
  'id' | 'paperId' | 'classId' | 'dueDate' | 'type' | 'opensAt' | 'closesAt'
> &
  Pick<Row<'papers'>, 'title' | 'kind'> & { className: string };

export const WORK_COLUMNS = [
  ...([
    'assignments.id',
    'paperId',
    'classId',
    'dueDate',
    'type',
    'assignments.opensAt',
    'assignments.closesAt',
  ] as const),
  ...(['title', 'kind', 'classes.name as className'] as const),
];

export const withDueDay = <Found extends Work>(found: Found): Found => ({
  ...found,
  dueDate: assignmentTimes(found).dueDate,
});

export const allWork = (db: Db): SelectQueryBuilder<Tables, 'assignments' | 'papers' | 'classes', object> =>
  db
    .selectFrom('assignments')
    .innerJoin('papers', 'papers.id', 'assignments.paperId')
    .innerJoin('classes', 'classes.id', 'assignments.classId');

/** A trial's papers change only with the trial, so they are not among it. */
export const homeworkOf = (db: Db, staff: Staff): ReturnType<typeof allWork> =>
  allWork(db).where('trialId', 'is', null).where(inOwnClasses(staff, 'assignments.classId'));

/** The homework of running classes that falls due on these days, both included. */
export async function listWorkDue(db: Db, staff: Staff, from: string, to: string): Promise<Work[]> {
  const found = await homeworkOf(db, staff)
    .select(WORK_COLUMNS)
    .where('retiredAt', 'is', null)
    // The course API may store a challenge under any day of its week.
    .where('dueDate', '>=', mondayOf(from))
    .where('dueDate', '<=', to)
    .execute();
  return found.map(withDueDay).filter(({ dueDate }) => from <= dueDate && dueDate <= to);
}

/** The Mondays of the weeks in which running classes have homework due, latest first. */
export async function listWeeks(db: Db, staff: Staff): Promise<string[]> {
  const days = await homeworkOf(db, staff).select('dueDate').distinct().where('retiredAt', 'is', null).execute();
  return [...new Set(days.map(({ dueDate }) => mondayOf(dueDate)))].sort().reverse();
}
