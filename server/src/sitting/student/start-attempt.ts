import { randomUUID } from 'node:crypto';
import { iso } from '@tracker/core/rules/time';
import type { Write } from '../../platform/db/store';
import { notFound } from '../../platform/http/refusal';
import { saveAttempt } from '../attempts/save-attempt';
import { listTasks } from '../work/list-tasks';
import { canStartTask } from './list-work';

/** Returns the task's unfinished attempt, starting one if there is none, so a double click starts one paper. */
export async function startAttempt(
  write: Write,
  childId: string,
  assignmentId: string,
  onlyTrialId?: string,
): Promise<string> {
  const { db, now } = write;
  const set = await db
    .selectFrom('assignments')
    .select(['paperId', 'trialId'])
    .where('id', '=', assignmentId)
    .executeTakeFirst();
  if (onlyTrialId && set?.trialId !== onlyTrialId) throw notFound('such work open now');
  const tasks = set ? await listTasks(db, childId, now, { paperId: set.paperId }) : [];
  const task = tasks.find(({ assignmentIds }) => assignmentIds.includes(assignmentId));
  const unfinished = await db
    .selectFrom('attempts')
    .select('id')
    .where('childId', '=', childId)
    .where('assignmentId', 'in', task?.assignmentIds ?? [assignmentId])
    .where('submittedAt', 'is', null)
    .orderBy('lastWorkAt', 'desc')
    .executeTakeFirst();
  if (unfinished) return unfinished.id;

  if (!task || !canStartTask(task, now)) throw notFound('such work open now');
  const id = randomUUID();
  const body = { childId, paperId: task.paperId, assignmentId: task.assignmentId, startedAt: iso(now) };
  await saveAttempt(write, id, body, now);
  return id;
}
