import type { WorkItem, WorkReply } from '@tracker/core/contract/student';
import { isMissed } from '@tracker/core/rules/homework';
import { isOpen } from '@tracker/core/rules/opening-hours';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { listTerms } from '../../catalogue/college/queries';
import { findById } from '../../platform/db/find';
import type { Db } from '../../platform/db/tables';
import { listTasks, type Task } from '../work/list-tasks';
import { factsOf } from '../work/task-facts';
import { PAPER_FACTS } from './queries';

function describe(task: Task, attemptId: string | null): WorkItem {
  const { assignmentId, type, dueDate, attempt } = task;
  return { paper: task, assignmentId, type, dueDate, attemptId, done: (attempt?.submittedAt ?? null) !== null };
}

/** Unfinished attempts, latest first and even where the work has since closed; then the other tasks that are open. */
export async function listWork(db: Db, childId: string, now: number): Promise<WorkReply> {
  const [child, tasks, terms, unfinished] = await Promise.all([
    findById(db, 'children', childId),
    listTasks(db, childId, now),
    listTerms(db),
    db
      .selectFrom('attempts')
      .innerJoin('papers', 'papers.id', 'attempts.paperId')
      .select(['attempts.id as attemptId', 'assignmentId', ...PAPER_FACTS])
      .where('childId', '=', childId)
      .where('submittedAt', 'is', null)
      .orderBy('lastWorkAt', 'desc')
      .execute(),
  ]);
  const taskOf = new Map(tasks.flatMap((task) => task.assignmentIds.map((id) => [id, task] as const)));
  const begun = new Set(unfinished.map(({ assignmentId }) => taskOf.get(assignmentId ?? '')));
  const toCarryOn = unfinished.map(({ attemptId, assignmentId, ...paper }): WorkItem => {
    const task = taskOf.get(assignmentId ?? '');
    return task
      ? describe(task, attemptId)
      : { paper, assignmentId, type: null, dueDate: null, attemptId, done: false };
  });
  const waiting = tasks.filter((task) => !begun.has(task) && isOpen(task, now) && !isMissed(factsOf(task, terms), now));
  return { child, today: sydneyDay(now), work: [...toCarryOn, ...waiting.map((task) => describe(task, null))] };
}
