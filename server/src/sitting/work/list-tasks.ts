import type { PaperKind } from '@tracker/core/contract/common';
import { stateAt } from '@tracker/core/rules/activity';
import { assignmentTimes } from '@tracker/core/rules/assignment-window';
import type { Spell } from '@tracker/core/rules/board-membership';
import { addDays, mondayOf } from '@tracker/core/rules/days';
import type { TaskAttempt } from '@tracker/core/rules/homework';
import { byDueDay, tasksOf, TWIN_DAYS, type SetWork, type TaskOf } from '@tracker/core/rules/homework-tasks';
import type { SelectQueryBuilder } from 'kysely';
import { selectInChunks } from '../../platform/db/chunks';
import type { Db, Row, Tables } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { isOfBegunTrial, readTurns, type TrialTurn } from './child-trials';

const PAPER_COLUMNS = [
  'title',
  'subject',
  'kind',
  'questionCount',
  'allowedSeconds',
  'maxScore',
  'passPercent',
] as const;

/** One piece of a child's work. `resultOf` reads its attempt's score. */
export type Task = TaskOf<
  SetWork &
    Pick<Row<'papers'>, (typeof PAPER_COLUMNS)[number]> &
    Pick<Row<'assignments'>, 'trialPosition'> & { turn?: TrialTurn },
  TaskAttempt & Pick<Row<'attempts'>, 'score' | 'outOf'>
>;

export interface Narrowing {
  kind?: PaperKind;
  paperId?: string;
  /** Both days are included. */
  dueFrom?: string;
  dueTo?: string;
  /** Only work that is due from this day on, is being sat, or that the course has kept open past this instant. */
  current?: { day: string; instant: number };
  /** Only work with no finished attempt. */
  unfinished?: boolean;
  /** Only the papers of this trial, or of the trials that were unreleased at this instant. */
  trial?: { id: string } | { unreleasedAt: number };
}

type WorkQuery = SelectQueryBuilder<Tables, 'assignments' | 'papers', object>;

const allWork = (db: Db): WorkQuery =>
  db.selectFrom('assignments').innerJoin('papers', 'papers.id', 'assignments.paperId');

const attemptedBy = (
  db: Db,
  childId: string,
): SelectQueryBuilder<Tables, 'attempts', { assignmentId: string | null }> =>
  db.selectFrom('attempts').select('assignmentId').where('childId', '=', childId);

/** Spares reading a child's whole history. It may let more through than `isWanted`, but never less. */
function narrowed(db: Db, childId: string, narrowing: Narrowing): WorkQuery {
  const { kind, paperId, dueFrom, dueTo, current, unfinished, trial } = narrowing;
  const attempted = attemptedBy(db, childId);
  let query = allWork(db);
  if (kind) query = query.where('kind', '=', kind);
  if (paperId) query = query.where('papers.id', '=', paperId);
  if (trial) {
    const trials = db.selectFrom('trials').select('id');
    query = query.where(
      'assignments.trialId',
      'in',
      'id' in trial
        ? trials.where('id', '=', trial.id)
        : trials.where((eb) => eb('releasedAt', 'is', null).or('releasedAt', '>', trial.unreleasedAt)),
    );
  }
  // A challenge may be stored under any day of the week that ends on its due day.
  if (dueFrom) query = query.where('dueDate', '>=', mondayOf(dueFrom));
  if (dueTo) query = query.where('dueDate', '<=', dueTo);
  if (current) {
    query = query.where((eb) =>
      eb('dueDate', '>=', mondayOf(current.day))
        .or('closesAt', '>', current.instant)
        .or('assignments.id', 'in', attempted.where('submittedAt', 'is', null)),
    );
  }
  if (!unfinished) return query;
  const finished = attempted.where('assignmentId', 'is not', null).where('submittedAt', 'is not', null);
  return query.where('assignments.id', 'not in', finished);
}

function isWanted({ dueDate, closesAt, attempt }: Task, { dueFrom, dueTo, current, unfinished }: Narrowing): boolean {
  if (dueDate < (dueFrom ?? dueDate) || dueDate > (dueTo ?? dueDate)) return false;
  if (attempt?.state === 'in_progress') return true;
  if (unfinished && attempt) return false;
  return !current || dueDate >= current.day || (closesAt ?? 0) > current.instant;
}

const presentOf = (spells: Spell[]): string[] =>
  spells.flatMap(({ classId, leftAt }) => (leftAt === null ? [classId] : []));

async function readTasks(work: WorkQuery, childId: string, spells: Spell[], now: number): Promise<Task[]> {
  const assignments = work.select([
    ...(['assignments.id as assignmentId', 'paperId', 'classId', 'type', 'dueDate'] as const),
    ...(['opensAt', 'closesAt', 'createdAt', ...PAPER_COLUMNS] as const),
    ...(['assignments.trialId', 'assignments.trialPosition'] as const),
  ]);
  const [ofClasses, stored] = await Promise.all([
    selectInChunks(presentOf(spells), (ids) => assignments.where('classId', 'in', ids).execute()),
    work
      .innerJoin('attempts', 'attempts.assignmentId', 'assignments.id')
      .select(['attempts.id', 'assignmentId', 'state', 'startedAt', 'lastWorkAt', 'submittedAt', 'score', 'outOf'])
      .select('cutOffAt')
      .where('childId', '=', childId)
      .execute(),
  ]);

  const attempts = stored.map((attempt) =>
    Object.assign(attempt as Omit<typeof attempt, 'state'>, { state: stateAt(attempt, now) }),
  );
  const attemptsAt = groupBy(attempts, ({ assignmentId }) => assignmentId ?? '');
  // A trial that is begun can be finished after leaving its class, unless a present class has it too.
  const ofBegunTrials = await selectInChunks(
    spells.flatMap(({ classId, leftAt }) => (leftAt === null ? [] : classId)),
    (ids) => assignments.where('classId', 'in', ids).where(isOfBegunTrial(childId)).execute(),
  );
  for (const row of ofBegunTrials)
    if (!ofClasses.some(({ trialId, paperId }) => trialId === row.trialId && paperId === row.paperId))
      ofClasses.push(Object.assign(row, { isKept: true }));
  const ofClassesIds = new Set(ofClasses.map(({ assignmentId }) => assignmentId));
  const ofOtherClasses = await selectInChunks(
    [...attemptsAt.keys()].filter((id) => !ofClassesIds.has(id)),
    (ids) => assignments.where('assignments.id', 'in', ids).execute(),
  );
  const set = [...ofClasses, ...ofOtherClasses].map((row) => Object.assign(row, assignmentTimes(row)));
  return tasksOf(spells, set, attemptsAt);
}

/** Past a task's twins, their own twins, and the days by which a challenge may be stored early. */
const TWIN_REACH_DAYS = 3 * TWIN_DAYS;

/** The papers among these tasks that two of the child's classes set around then. For most children there is none. */
async function listSharedPapers(db: Db, childId: string, spells: Spell[], tasks: Task[]): Promise<Set<string>> {
  const classIds = [...new Set(spells.map(({ classId }) => classId))];
  const [first, last] = [tasks[0], tasks.at(-1)];
  if (classIds.length < 2 || !first || !last) return new Set();
  const presentIds = presentOf(spells);
  const shared = await db
    .selectFrom('assignments')
    .select('paperId')
    .where('classId', 'in', classIds)
    .where('dueDate', '>=', addDays(first.dueDate, -TWIN_REACH_DAYS))
    .where('dueDate', '<=', addDays(last.dueDate, TWIN_REACH_DAYS))
    .$if(
      classIds.some((id) => !presentIds.includes(id)),
      (query) =>
        query.where((eb) =>
          eb.or([...presentIds.map((id) => eb('classId', '=', id)), eb('id', 'in', attemptedBy(db, childId))]),
        ),
    )
    .groupBy(['paperId', 'type'])
    .having(({ fn }) => fn.count('classId').distinct(), '>', 1)
    .execute();
  const found = new Set(tasks.map(({ paperId }) => paperId));
  return new Set(shared.flatMap(({ paperId }) => (found.has(paperId) ? [paperId] : [])));
}

/** A trial's paper closes by the child's own way through that trial. */
export async function addTurns(db: Db, childId: string, tasks: Task[], now: number): Promise<void> {
  const turns = await readTurns(
    db,
    childId,
    tasks.flatMap(({ trialId }) => trialId ?? []),
    now,
  );
  for (const task of tasks) {
    const turn = task.trialId && turns.get(task.trialId)?.[(task.trialPosition ?? 0) - 1];
    if (turn) Object.assign(task, { turn, closesAt: turn.startBy });
  }
}

/** A child's work as `tasksOf` rules it, by due day and then id. The caller has checked access to the child. */
export async function listTasks(db: Db, childId: string, now: number, narrowing: Narrowing = {}): Promise<Task[]> {
  const spells = await db
    .selectFrom('memberships')
    .select(['classId', 'joinedAt', 'leftAt'])
    .where('childId', '=', childId)
    .execute();
  const found = await readTasks(narrowed(db, childId, narrowing), childId, spells, now);
  // The narrowing may have hidden a twin, so a paper that could have one is read again in full.
  const { dueFrom, dueTo, current, unfinished } = narrowing;
  const isPartial = dueFrom || dueTo || current || unfinished;
  const shared = isPartial ? await listSharedPapers(db, childId, spells, found) : new Set<string>();
  const whole = await selectInChunks(shared, (ids) =>
    readTasks(allWork(db).where('papers.id', 'in', ids), childId, spells, now),
  );
  const tasks = [...found.filter(({ paperId }) => !shared.has(paperId)), ...whole];
  await addTurns(db, childId, tasks, now);
  return tasks.filter((task) => isWanted(task, narrowing)).sort(byDueDay);
}
