import { setImmediate } from 'node:timers/promises';
import { stateAt } from '@tracker/core/rules/activity';
import { assignmentTimes, hasOpened } from '@tracker/core/rules/assignment-window';
import { isLate, isMissed, statusAt } from '@tracker/core/rules/homework';
import { tasksOf } from '@tracker/core/rules/homework-tasks';
import { resultOf, type Result } from '@tracker/core/rules/marking';
import type { TermDays } from '@tracker/core/rules/terms';
import { chunks, selectInChunks } from '../../platform/db/chunks';
import type { Db } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { addTurns, type Task } from '../../sitting/work/list-tasks';
import { factsOf } from '../../sitting/work/task-facts';
import type { ClassWork, Pupil } from './class-work';

/** Homework's statuses, as its screen tells them apart. */
export type CellStatus = 'done' | 'missed' | 'overdue' | 'in_progress' | 'not_open' | 'to_do';

export interface Cell extends Result {
  status: CellStatus;
  isLate: boolean;
  attemptId: string | undefined;
}

export interface GridRow extends Pupil {
  /** One for each piece of work; undefined where it is not on the child's Homework list. */
  cells: (Cell | undefined)[];
  late: number;
  /** Overdue or missed. Null for a child who has left, since unsat work left their list with them. */
  missing: number | null;
}

const CHILDREN_PER_READ = 50;
/** What `tasksOf` fills in. Adding a property to each of thousands of copies costs more than making them. */
const NOT_YET_A_TASK = { assignmentIds: undefined, attempt: undefined } as object;

/** What `listTasks` gives each child for these papers, from three queries for them all. Twins share a paper, so none is lost. */
async function listTasksOfEach(
  db: Db,
  childIds: string[],
  paperIds: string[],
  now: number,
): Promise<(childId: string) => Task[]> {
  const spells = await db.selectFrom('memberships').selectAll().where('childId', 'in', childIds).execute();
  const assignments = await selectInChunks(paperIds, (ids) =>
    db
      .selectFrom('assignments')
      .innerJoin('papers', 'papers.id', 'assignments.paperId')
      .selectAll('assignments')
      .select(['title', 'subject', 'kind', 'questionCount', 'allowedSeconds', 'maxScore', 'passPercent'])
      .where('classId', 'in', [...new Set(spells.map(({ classId }) => classId))])
      .where('paperId', 'in', ids)
      .execute(),
  );
  const setFor = groupBy(
    assignments.map((row) => ({ ...row, assignmentId: row.id, ...assignmentTimes(row), ...NOT_YET_A_TASK })),
    ({ classId }) => classId,
  );
  const stored = await selectInChunks(paperIds, (ids) =>
    db
      .selectFrom('attempts')
      .select(['id', 'childId', 'assignmentId', 'state', 'startedAt', 'lastWorkAt', 'submittedAt', 'score', 'outOf'])
      .select('cutOffAt')
      .where('childId', 'in', childIds)
      .where('paperId', 'in', ids)
      .execute(),
  );
  const attempts = stored.map((attempt) => ({ ...attempt, state: stateAt(attempt, now) }));

  const [spellsOf, attemptsOf] = [groupBy(spells, (each) => each.childId), groupBy(attempts, (each) => each.childId)];
  return (childId) => {
    const own = spellsOf.get(childId) ?? [];
    const set = [...groupBy(own, ({ classId }) => classId).keys()].flatMap((classId) => setFor.get(classId) ?? []);
    const attemptsAt = groupBy(attemptsOf.get(childId) ?? [], ({ assignmentId }) => assignmentId ?? '');
    // Copied, since a task is its assignment's own object, added to.
    return tasksOf(
      own,
      set.map((work) => ({ ...work })),
      attemptsAt,
    );
  };
}

function cellOf(task: Task, terms: readonly TermDays[], now: number): Cell {
  const { attempt, maxScore, passPercent } = task;
  const facts = factsOf(task, terms);
  const status = isMissed(facts, now) ? 'missed' : statusAt(facts, now);
  return {
    status: status === 'to_do' && !hasOpened(facts, now) ? 'not_open' : status,
    isLate: isLate(task),
    attemptId: attempt?.id,
    ...resultOf({ score: attempt?.score ?? null, outOf: attempt?.outOf, maxScore, passPercent }),
  };
}

/** Each child's standing with each piece of work, by the rule that gives their parent's Homework. */
export async function readGrid(
  db: Db,
  { pupils, work }: { pupils: readonly Pupil[]; work: readonly ClassWork[] },
  terms: readonly TermDays[],
  now: number,
): Promise<GridRow[]> {
  const paperIds = work.map(({ paperId }) => paperId);
  const rows: GridRow[] = [];
  for (const some of chunks(pupils, CHILDREN_PER_READ)) {
    // SQLite never yields, so a very large class would hold up every live paper until its download was ready.
    await setImmediate();
    const childIds = some.map(({ id }) => id);
    const tasksFor = await listTasksOfEach(db, childIds, paperIds, now);
    for (const pupil of some) {
      const tasks = tasksFor(pupil.id);
      // When a trial's paper closes matters only while it is unsat.
      await addTurns(db, new Map([[pupil.id, tasks.filter(({ attempt }) => !attempt)]]), now);
      const taskAt = new Map(tasks.flatMap((task) => task.assignmentIds.map((id) => [id, task] as const)));
      const cells = work.map(({ id }) => taskAt.get(id)).map((task) => task && cellOf(task, terms, now));
      rows.push({
        ...pupil,
        cells,
        late: cells.filter((cell) => cell?.isLate).length,
        missing: pupil.hasLeft
          ? null
          : cells.filter((cell) => cell?.status === 'overdue' || cell?.status === 'missed').length,
      });
    }
  }
  return rows;
}
