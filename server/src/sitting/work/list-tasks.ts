import type { PaperKind } from '@tracker/core/contract/common';
import { stateAt } from '@tracker/core/rules/activity';
import type { Spell } from '@tracker/core/rules/board-membership';
import { addDays, mondayOf } from '@tracker/core/rules/days';
import type { TaskAttempt } from '@tracker/core/rules/homework';
import { byDueDay, tasksOf, TWIN_DAYS, type SetWork, type TaskOf } from '@tracker/core/rules/homework-tasks';
import { selectInChunks } from '../../platform/db/chunks';
import type { Db, Row } from '../../platform/db/tables';
import { together } from '../../platform/db/together';
import { groupBy } from '../../platform/group-by';
import { readTurns, type TrialTurn } from './child-trials';
import { listClassAssignments, withTimes } from './class-assignments';
import {
  readAssignments,
  readAttempts,
  readKeptAssignments,
  readSharedPapers,
  readSpells,
  type PAPER_COLUMNS,
  type WorkFilter,
} from './task-rows';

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

/** It may let more through than `isWanted`, but never less. */
function filterOf(childIds: readonly string[], narrowing: Narrowing): WorkFilter {
  const { kind, paperId, dueFrom, dueTo, current, unfinished, trial } = narrowing;
  return {
    childIds,
    kind,
    paperIds: paperId ? [paperId] : undefined,
    // A challenge may be stored under any day of the week that ends on its due day.
    dueFrom: dueFrom && mondayOf(dueFrom),
    dueTo,
    currentFrom: current && mondayOf(current.day),
    openPast: current?.instant,
    unfinishedBy: unfinished && childIds.length === 1 ? childIds[0] : undefined,
    trialId: trial && 'id' in trial ? trial.id : undefined,
    unreleasedAt: trial && 'unreleasedAt' in trial ? trial.unreleasedAt : undefined,
  };
}

function isWanted({ dueDate, closesAt, attempt }: Task, { dueFrom, dueTo, current, unfinished }: Narrowing): boolean {
  if (dueDate < (dueFrom ?? dueDate) || dueDate > (dueTo ?? dueDate)) return false;
  if (attempt?.state === 'in_progress') return true;
  if (unfinished && attempt) return false;
  return !current || dueDate >= current.day || (closesAt ?? 0) > current.instant;
}

type StampedSpell = Spell & Pick<Row<'classes'>, 'workStamp'>;

const presentOf = (spells: Spell[]): string[] =>
  spells.flatMap(({ classId, leftAt }) => (leftAt === null ? [classId] : []));

/** For each of the filter's children, in order. */
async function readTasks(
  db: Db,
  filter: WorkFilter,
  spellsOf: Map<string, StampedSpell[]>,
  now: number,
): Promise<Task[][]> {
  const { childIds } = filter;
  const present = childIds.flatMap((childId) => spellsOf.get(childId) ?? []).filter(({ leftAt }) => leftAt === null);
  const moved = childIds.filter((childId) => spellsOf.get(childId)?.some(({ leftAt }) => leftAt !== null));
  const [ofClasses, stored, ofLeftClasses] = await Promise.all([
    listClassAssignments(db, new Map(present.map(({ classId, workStamp }) => [classId, workStamp])), filter),
    readAttempts(db, filter),
    moved.length > 0 ? readKeptAssignments(db, { ...filter, childIds: moved }) : [],
  ]);
  const ofClassesIds = new Set(ofClasses.map(({ assignmentId }) => assignmentId));
  const ofOtherClasses = await selectInChunks(
    stored.flatMap(({ assignmentId }) => (assignmentId && !ofClassesIds.has(assignmentId) ? assignmentId : [])),
    (ids) => readAssignments(db, { ids, ...filter }),
  );
  const set = [...ofClasses, ...ofOtherClasses.map(withTimes)];
  const attempts = stored.map((attempt) =>
    Object.assign(attempt as Omit<typeof attempt, 'state'>, {
      state: stateAt({ state: attempt.state, lastWorkAt: attempt.lastWorkAt ?? now, cutOffAt: null }, now),
    }),
  );
  const attemptsOf = groupBy(attempts, ({ childId }) => childId);
  const keptOf = groupBy(ofLeftClasses, ({ childId }) => childId);

  return childIds.map((childId) => {
    const spells = spellsOf.get(childId) ?? [];
    const attemptsAt = groupBy(attemptsOf.get(childId) ?? [], ({ assignmentId }) => assignmentId ?? '');
    const classIds = presentOf(spells);
    const own = set.filter(({ assignmentId, classId }) => attemptsAt.has(assignmentId) || classIds.includes(classId));
    // A present class's assignment of the same paper stands in place of a kept one.
    const kept: typeof set = [];
    for (const row of keptOf.get(childId) ?? []) {
      const isSame = ({ trialId, paperId }: SetWork): boolean => trialId === row.trialId && paperId === row.paperId;
      if (kept.some(isSame) || own.some((work) => isSame(work) && classIds.includes(work.classId))) continue;
      kept.push(Object.assign(withTimes(row), { isKept: true }));
    }
    const others = own.filter((work) => !kept.some(({ assignmentId }) => assignmentId === work.assignmentId));
    // A task is its assignment's own object, so children cannot share one.
    return tasksOf(spells, [...kept, ...others.map((row) => Object.assign({}, row))], attemptsAt);
  });
}

/** Past a task's twins, their own twins, and the days by which a challenge may be stored early. */
const TWIN_REACH_DAYS = 3 * TWIN_DAYS;

/** The papers among these tasks that two of the child's classes set around then. For most children there is none. */
async function listSharedPapers(db: Db, childId: string, spells: Spell[], tasks: Task[]): Promise<Set<string>> {
  const classIds = [...new Set(spells.map(({ classId }) => classId))];
  const [first, last] = [tasks[0], tasks.at(-1)];
  if (classIds.length < 2 || !first || !last) return new Set();
  const leftIds = classIds.filter((id) => !presentOf(spells).includes(id));
  const shared = await readSharedPapers(db, {
    classIds,
    from: addDays(first.dueDate, -TWIN_REACH_DAYS),
    to: addDays(last.dueDate, TWIN_REACH_DAYS),
    ...(leftIds.length > 0 && { childId, leftIds }),
  });
  const found = new Set(tasks.map(({ paperId }) => paperId));
  return new Set(shared.flatMap(({ paperId }) => (found.has(paperId) ? [paperId] : [])));
}

/** A trial's paper closes by each child's own way through that trial. */
export async function addTurns(db: Db, tasksByChild: Map<string, Task[]>, now: number): Promise<void> {
  const trialIds = [...tasksByChild.values()].flatMap((tasks) => tasks.flatMap(({ trialId }) => trialId ?? []));
  const turnsOf = await readTurns(db, { childIds: [...tasksByChild.keys()], trialIds }, now);
  for (const [childId, tasks] of tasksByChild) {
    for (const task of tasks) {
      const turn = task.trialId && turnsOf(childId, task.trialId)[(task.trialPosition ?? 0) - 1];
      if (turn) Object.assign(task, { turn, closesAt: turn.startBy });
    }
  }
}

/** `listTasks` for a batch of children, in the queries that one takes. */
export async function listTasksByChild(
  db: Db,
  children: readonly string[],
  now: number,
  narrowing: Narrowing,
): Promise<Map<string, Task[]>> {
  const childIds = [...new Set(children)];
  const spellsOf = groupBy(await readSpells(db, { childIds }), ({ childId }) => childId);
  const allFound = await readTasks(db, filterOf(childIds, narrowing), spellsOf, now);
  const { dueFrom, dueTo, current, unfinished } = narrowing;
  const isPartial = dueFrom || dueTo || current || unfinished;
  const byChild = new Map(childIds.map((childId, slot) => [childId, allFound[slot] ?? []]));
  // The narrowing may have hidden a twin, so a paper that could have one is read again in full.
  for (const [childId, found] of isPartial ? byChild : []) {
    const shared = await listSharedPapers(db, childId, spellsOf.get(childId) ?? [], found);
    const whole = await selectInChunks(shared, (paperIds) =>
      readTasks(db, { childIds: [childId], paperIds }, spellsOf, now),
    );
    byChild.set(childId, [...found.filter(({ paperId }) => !shared.has(paperId)), ...whole.flat()]);
  }
  await addTurns(db, byChild, now);
  for (const [childId, tasks] of byChild) {
    byChild.set(childId, tasks.filter((task) => isWanted(task, narrowing)).sort(byDueDay));
  }
  return byChild;
}

/** A child's work as `tasksOf` rules it, by due day and then id. The caller has checked access to the child. */
export const listTasks = together((db, childIds, now: number, narrowing: Narrowing = {}) =>
  listTasksByChild(db, childIds, now, narrowing),
);
