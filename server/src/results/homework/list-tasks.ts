import type { AssignmentType, PaperKind } from '@tracker/core/contract/common';
import { stateAt } from '@tracker/core/rules/activity';
import { assignmentWindow } from '@tracker/core/rules/assignment-window';
import { attemptThatCounts, wasSetDuring, type TaskAttempt } from '@tracker/core/rules/homework';
import type { AssignmentWindow } from '@tracker/core/rules/opening-hours';
import { endOfSydneyDay } from '@tracker/core/rules/sydney';
import type { SelectQueryBuilder } from 'kysely';
import { selectInChunks } from '../../platform/db/chunks';
import type { Db, Row, Tables } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';

const PAPER_COLUMNS = [
  'title',
  'subject',
  'kind',
  'questionCount',
  'allowedSeconds',
  'maxScore',
  'passPercent',
] as const;

/** One of a child's assignments. Its window is the one in force: a challenge has its week. */
export interface Task extends Pick<Row<'papers'>, (typeof PAPER_COLUMNS)[number]>, AssignmentWindow {
  assignmentId: string;
  paperId: string;
  classId: string;
  type: AssignmentType;
  dueDate: string;
  /** The first instant after the due day. */
  dueAt: number;
  /** The first finished attempt that names it, or else the latest open one. `resultOf` reads the score. */
  attempt: (TaskAttempt & { score: number | null }) | undefined;
}

export interface Narrowing {
  kind?: PaperKind;
  /** Both days are included. */
  dueFrom?: string;
  dueTo?: string;
  /** Only work that is due from this day on, or that the course has kept open past this instant. */
  current?: { day: string; instant: number };
  /** Only work with no finished attempt. */
  unfinished?: boolean;
}

function narrowed(
  db: Db,
  childId: string,
  { kind, dueFrom, dueTo, current, unfinished }: Narrowing,
): SelectQueryBuilder<Tables, 'assignments' | 'papers', object> {
  let query = db.selectFrom('assignments').innerJoin('papers', 'papers.id', 'assignments.paperId');
  if (kind) query = query.where('kind', '=', kind);
  if (dueFrom) query = query.where('dueDate', '>=', dueFrom);
  if (dueTo) query = query.where('dueDate', '<=', dueTo);
  if (current) query = query.where((eb) => eb('dueDate', '>=', current.day).or('closesAt', '>', current.instant));
  if (!unfinished) return query;
  const finished = db
    .selectFrom('attempts')
    .select('assignmentId')
    .where('childId', '=', childId)
    .where('assignmentId', 'is not', null)
    .where('submittedAt', 'is not', null);
  return query.where('assignments.id', 'not in', finished);
}

/**
 * A child's work, by due day and then id: what their present classes have asked of them, and anything else
 * that they have attempted. The caller has checked access to the child.
 */
export async function listTasks(db: Db, childId: string, now: number, narrowing: Narrowing = {}): Promise<Task[]> {
  const work = narrowed(db, childId, narrowing);
  const assignments = work
    .select(['assignments.id as assignmentId', 'paperId', 'classId', 'type', 'dueDate'])
    .select(['opensAt', 'closesAt', 'createdAt', ...PAPER_COLUMNS]);
  const memberships = db.selectFrom('memberships').where('childId', '=', childId);
  const [spells, ofClasses, attempts] = await Promise.all([
    memberships.select(['classId', 'joinedAt', 'leftAt']).execute(),
    assignments.where('classId', 'in', memberships.select('classId').where('leftAt', 'is', null)).execute(),
    work
      .innerJoin('attempts', 'attempts.assignmentId', 'assignments.id')
      .select(['attempts.id', 'assignmentId', 'state', 'startedAt', 'lastWorkAt', 'submittedAt', 'score'])
      .where('childId', '=', childId)
      .execute(),
  ]);

  for (const attempt of attempts) attempt.state = stateAt(attempt, now);
  const attemptsOf = groupBy(attempts, ({ assignmentId }) => assignmentId ?? '');
  const ofClassesIds = new Set(ofClasses.map(({ assignmentId }) => assignmentId));
  const ofOtherClasses = await selectInChunks(
    [...attemptsOf.keys()].filter((id) => !ofClassesIds.has(id)),
    (ids) => assignments.where('assignments.id', 'in', ids).execute(),
  );

  const tasks: Task[] = [];
  for (const row of [...ofClasses, ...ofOtherClasses]) {
    const attempt = attemptThatCounts(attemptsOf.get(row.assignmentId) ?? []);
    const task = Object.assign(row, assignmentWindow(row), { dueAt: endOfSydneyDay(row.dueDate), attempt });
    const isAsked = (): boolean =>
      ofClassesIds.has(row.assignmentId) &&
      spells.some((spell) => spell.classId === row.classId && wasSetDuring(spell, task));
    if (attempt || isAsked()) tasks.push(task);
  }
  return tasks.sort((a, b) => a.dueAt - b.dueAt || (a.assignmentId < b.assignmentId ? -1 : 1));
}
