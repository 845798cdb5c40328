import type { AssignmentBody } from '@tracker/core/contract/course';
import { assignmentTimes, hasClosed } from '@tracker/core/rules/assignment-window';
import { findById } from '../../platform/db/find';
import { isUnchanged } from '../../platform/db/is-unchanged';
import type { Write } from '../../platform/db/store';
import { upsert } from '../../platform/db/upsert';
import { conflict } from '../../platform/http/refusal';
import { findSealingTrial } from '../trials/queries';
import { restampWork } from './restamp-work';

const instantOrNull = (text: string | null | undefined): number | null => (text ? Date.parse(text) : null);

export async function saveAssignment(write: Write, id: string, body: AssignmentBody): Promise<void> {
  const { db, now } = write;
  const { kind } = await findById(db, 'papers', body.paperId);
  await findById(db, 'classes', body.classId);
  const attemptOfOtherPaper = await db
    .selectFrom('assignments')
    .innerJoin('attempts', 'attempts.paperId', 'assignments.paperId')
    .select('attempts.id')
    .where('assignments.id', '=', id)
    .where('assignments.paperId', '!=', body.paperId)
    .where('attempts.assignmentId', '=', id)
    .limit(1)
    .executeTakeFirst();
  if (attemptOfOtherPaper) {
    throw conflict('assignment_attempted', 'cannot change once the assignment has an attempt').about('paperId');
  }
  const window = { opensAt: instantOrNull(body.opensAt), closesAt: instantOrNull(body.closesAt) };
  const stored = await db.selectFrom('assignments').selectAll().where('id', '=', id).executeTakeFirst();
  if (isUnchanged(stored, { ...body, ...window })) return;
  if (stored?.trialId) throw conflict('in_trial', 'This assignment is part of a trial, and changes only with it');
  const trial = await findSealingTrial(db, body.paperId);
  if (trial && !hasClosed(assignmentTimes({ ...body, ...window, kind }), now)) {
    throw conflict('paper_in_trial', `is in ${trial.title}, which is not yet released`).about('paperId');
  }
  // Before and after, since it may be moving to another class.
  await restampWork(write, 'id', id);
  await upsert(db, 'assignments', [{ id, ...body, ...window, createdAt: now }], {
    updated: ['paperId', 'classId', 'dueDate', 'type', 'opensAt', 'closesAt'],
  });
  await restampWork(write, 'id', id);
}
