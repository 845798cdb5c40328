import { randomUUID } from 'node:crypto';
import { iso } from '@tracker/core/rules/time';
import type { Write } from '../../platform/db/store';
import { notFound } from '../../platform/http/refusal';
import { saveAttempt } from '../attempts/save-attempt';
import { listOpenAssignments } from './queries';

/** Returns the assignment's unfinished attempt, starting one if there is none, so a double click starts one paper. */
export async function startAttempt(write: Write, childId: string, assignmentId: string): Promise<string> {
  const { db, now } = write;
  const unfinished = await db
    .selectFrom('attempts')
    .select('id')
    .where('childId', '=', childId)
    .where('assignmentId', '=', assignmentId)
    .where('submittedAt', 'is', null)
    .orderBy('lastWorkAt', 'desc')
    .executeTakeFirst();
  if (unfinished) return unfinished.id;

  const assignment = (await listOpenAssignments(db, childId, now)).find(({ id }) => id === assignmentId);
  if (!assignment) throw notFound('such work open now');
  const id = randomUUID();
  await saveAttempt(write, id, { childId, paperId: assignment.paperId, assignmentId, startedAt: iso(now) }, now);
  return id;
}
