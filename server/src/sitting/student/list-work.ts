import type { WorkItem, WorkReply } from '@tracker/core/contract/student';
import { isMissed } from '@tracker/core/rules/homework';
import { isOpen } from '@tracker/core/rules/opening-hours';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { iso } from '@tracker/core/rules/time';
import { canStart } from '@tracker/core/rules/trial';
import { listTerms } from '../../catalogue/college/queries';
import { findById } from '../../platform/db/find';
import { prepared } from '../../platform/db/prepared';
import type { Db } from '../../platform/db/tables';
import { together } from '../../platform/db/together';
import { groupBy } from '../../platform/group-by';
import { allowedFor, describeTrials } from '../work/child-trials';
import { listTasks, type Task } from '../work/list-tasks';
import { factsOf } from '../work/task-facts';
import { PAPER_FACTS } from './queries';

const readUnfinished = prepared((db, { childIds, onlyTrialId }: { childIds: string[]; onlyTrialId?: string }) =>
  db
    .selectFrom('attempts')
    .innerJoin('papers', 'papers.id', 'attempts.paperId')
    .select(['childId', 'attempts.id as attemptId', 'assignmentId', 'trialId', ...PAPER_FACTS])
    .where('childId', 'in', childIds)
    .where('submittedAt', 'is', null)
    .$if(onlyTrialId !== undefined, (query) => query.where('trialId', '=', onlyTrialId ?? ''))
    .orderBy('lastWorkAt', 'desc'),
);

const listUnfinished = together(async (db, childIds, onlyTrialId?: string) =>
  groupBy(await readUnfinished(db, { childIds, onlyTrialId }), ({ childId }) => childId),
);

function describe(task: Task, attemptId: string | null): WorkItem {
  const { assignmentId, type, dueDate, attempt } = task;
  const paper = task.turn ? { ...task, allowedSeconds: allowedFor(task) } : task;
  return {
    paper,
    assignmentId,
    type,
    dueDate,
    trialId: task.trialId ?? null,
    attemptId,
    done: (attempt?.submittedAt ?? null) !== null,
  };
}

export const canStartTask = (task: Task, now: number): boolean =>
  task.turn ? canStart(task.turn.trial, task.turn, now) : isOpen(task, now);

/**
 * Unfinished attempts, latest first and even where the work has since closed; then the other tasks that are open.
 * With `onlyTrialId`, nothing outside that trial.
 */
export async function listWork(
  db: Db,
  childId: string,
  now: number,
  { onlyTrialId, withReleased }: { onlyTrialId: string | undefined; withReleased: boolean },
): Promise<WorkReply> {
  const [child, tasks, terms, unfinished] = await Promise.all([
    findById(db, 'children', childId),
    listTasks(db, childId, now, onlyTrialId ? { trial: { id: onlyTrialId } } : {}),
    listTerms(db),
    listUnfinished(db, childId, onlyTrialId),
  ]);
  const taskOf = new Map(tasks.flatMap((task) => task.assignmentIds.map((id) => [id, task] as const)));
  const begun = new Set(unfinished.map(({ assignmentId }) => taskOf.get(assignmentId ?? '')));
  const toCarryOn = unfinished.map(({ attemptId, assignmentId, trialId, ...paper }): WorkItem => {
    const task = taskOf.get(assignmentId ?? '');
    return task
      ? describe(task, attemptId)
      : { paper, assignmentId, type: null, dueDate: null, trialId, attemptId, done: false };
  });
  const waiting = tasks.filter(
    (task) => !begun.has(task) && canStartTask(task, now) && !isMissed(factsOf(task, terms), now),
  );
  return {
    child,
    today: sydneyDay(now),
    serverNow: iso(now),
    work: [...toCarryOn, ...waiting.map((task) => describe(task, null))],
    trials: describeTrials(tasks.filter(({ turn }) => withReleased || turn?.trial.releasedAt === null)),
  };
}
