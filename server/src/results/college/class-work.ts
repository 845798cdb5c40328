import { assignmentTimes } from '@tracker/core/rules/assignment-window';
import { mondayOf } from '@tracker/core/rules/days';
import { termSlotOf } from '@tracker/core/rules/homework';
import type { TermDays } from '@tracker/core/rules/terms';
import { selectInChunks } from '../../platform/db/chunks';
import type { Db, Row } from '../../platform/db/tables';

export type ClassWork = Pick<Row<'assignments'>, 'id' | 'paperId' | 'type' | 'dueDate' | 'trialPosition'> &
  Pick<Row<'papers'>, 'title'>;
export type Pupil = Pick<Row<'children'>, 'id' | 'firstName'> & { hasLeft: boolean };

/** A class's assignments that Homework files under the term at `slot`, with the due days that are in force. */
export async function listClassWork(
  db: Db,
  classId: string,
  terms: readonly TermDays[],
  slot: number,
): Promise<ClassWork[]> {
  const [before, term] = [terms[slot - 1], terms[slot]];
  let query = db
    .selectFrom('assignments')
    .innerJoin('papers', 'papers.id', 'assignments.paperId')
    .select(['assignments.id', 'paperId', 'type', 'dueDate', 'opensAt', 'closesAt', 'trialPosition', 'title', 'kind'])
    .where('classId', '=', classId);
  // A challenge may be stored under any day of the week that ends on its due day.
  if (before) query = query.where('dueDate', '>=', mondayOf(before.endsOn));
  if (term) query = query.where('dueDate', '<=', term.endsOn);
  return (await query.execute())
    .map((row) => ({ ...row, dueDate: assignmentTimes(row).dueDate }))
    .filter(({ dueDate }) => termSlotOf(terms, dueDate) === slot);
}

/** Those who are in the class, and those who have left it but handed in some of this work. */
export async function listPupils(db: Db, classId: string, work: readonly ClassWork[]): Promise<Pupil[]> {
  const spells = await db
    .selectFrom('memberships')
    .innerJoin('children', 'children.id', 'memberships.childId')
    .select(['id', 'firstName', 'leftAt'])
    .where('classId', '=', classId)
    .execute();
  const present = new Set(spells.flatMap(({ id, leftAt }) => (leftAt === null ? id : [])));
  const leavers = db
    .selectFrom('memberships')
    .select('childId')
    .where('classId', '=', classId)
    .where('leftAt', 'is not', null);
  const handedIn = await selectInChunks(
    work.map(({ id }) => id),
    (ids) =>
      db
        .selectFrom('attempts')
        .select('childId')
        .distinct()
        .where('childId', 'in', leavers)
        .where('assignmentId', 'in', ids)
        .where('submittedAt', 'is not', null)
        .execute(),
  );
  const names = new Map(spells.map(({ id, firstName }) => [id, firstName]));
  return [...new Set([...present, ...handedIn.map(({ childId }) => childId)])].map((id) => ({
    id,
    firstName: names.get(id) ?? '',
    hasLeft: !present.has(id),
  }));
}
