import { randomUUID } from 'node:crypto';
import { batched } from '../../platform/db/batched';
import { findById } from '../../platform/db/find';
import { prepared } from '../../platform/db/prepared';
import type { Store, Write } from '../../platform/db/store';
import { groupBy } from '../../platform/group-by';
import { notFound } from '../../platform/http/refusal';
import { beginAttempts, type Start } from '../attempts/save-attempt';
import { listTasksByChild, type Task } from '../work/list-tasks';
import { canStartTask } from './list-work';

interface Press {
  childId: string;
  assignmentId: string;
  /** Set when the child signed in with this trial's code. */
  onlyTrialId: string | undefined;
}

const SPACING_MS = 50;

const readAssignments = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('assignments').select(['id', 'paperId', 'trialId']).where('id', 'in', ids),
);

const readUnfinished = prepared((db, { childIds }: { childIds: string[] }) =>
  db
    .selectFrom('attempts')
    .select(['id', 'childId', 'assignmentId'])
    .where('childId', 'in', childIds)
    .where('submittedAt', 'is', null)
    .orderBy('lastWorkAt', 'desc'),
);

function startOf(childId: string, { assignmentId, turn }: Task, now: number): Start {
  const place = turn && { trialId: turn.trial.id, trialPosition: turn.position, extraMinutes: turn.extraMinutes };
  return { id: randomUUID(), childId, assignmentId, startedAt: now, claimedStartAt: now, heardAt: now, place };
}

/** Gives the attempt for each press that has one. A task starts once, however many of the presses are for it. */
async function startPaper(write: Write, paperId: string, presses: Press[]): Promise<[Press, string][]> {
  const { db, now } = write;
  const childIds = presses.map(({ childId }) => childId);
  const tasksOf = await listTasksByChild(db, childIds, now, { paperId });
  const unfinishedOf = groupBy(await readUnfinished(db, { childIds }), ({ childId }) => childId);
  const starts = new Map<Task, Start>();
  const granted = presses.flatMap((press): [Press, string][] => {
    const { childId, assignmentId } = press;
    const task = tasksOf.get(childId)?.find(({ assignmentIds }) => assignmentIds.includes(assignmentId));
    const twins = task?.assignmentIds ?? [assignmentId];
    const unfinished = unfinishedOf.get(childId)?.find((attempt) => twins.includes(attempt.assignmentId ?? ''));
    if (unfinished) return [[press, unfinished.id]];
    if (!task || !canStartTask(task, now)) return [];
    const start = starts.get(task) ?? startOf(childId, task, now);
    starts.set(task, start);
    return [[press, start.id]];
  });
  if (starts.size > 0) await beginAttempts(write, await findById(db, 'papers', paperId), [...starts.values()]);
  return granted;
}

async function startAll(write: Write, presses: readonly Press[]): Promise<(string | Error)[]> {
  const rows = await readAssignments(write.db, { ids: presses.map(({ assignmentId }) => assignmentId) });
  const assignments = new Map(rows.map((row) => [row.id, row]));
  const paperOf = ({ assignmentId, onlyTrialId }: Press): string | undefined => {
    const set = assignments.get(assignmentId);
    return onlyTrialId && set?.trialId !== onlyTrialId ? undefined : set?.paperId;
  };
  const granted: [Press, string][] = [];
  for (const [paperId, group] of groupBy(presses, paperOf)) {
    if (paperId) granted.push(...(await startPaper(write, paperId, group)));
  }
  const attemptOf = new Map(granted);
  return presses.map((press) => attemptOf.get(press) ?? notFound('such work open now'));
}

/**
 * Gives the task's unfinished attempt, starting one if there is none, so a double click starts one paper. A room's
 * starts share a transaction, as its answers do.
 */
export const createStarter = (store: Store): ((press: Press) => Promise<string>) =>
  batched(
    (presses: readonly Press[]) => store.write((write) => startAll(write, presses)),
    () => SPACING_MS,
  );
