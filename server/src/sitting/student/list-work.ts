import type { WorkReply } from '@tracker/core/contract/student';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { findById } from '../../platform/db/find';
import type { Db } from '../../platform/db/tables';
import { listOpenAssignments, PAPER_FACTS } from './queries';

/** Unfinished attempts, latest first and even where the work has since closed; then the other open assignments. */
export async function listWork(db: Db, childId: string, now: number): Promise<WorkReply> {
  const attempts = await db
    .selectFrom('attempts')
    .innerJoin('papers', 'papers.id', 'attempts.paperId')
    .leftJoin('assignments', 'assignments.id', 'attempts.assignmentId')
    .select(['attempts.id as attemptId', 'assignmentId', 'type', 'dueDate', 'submittedAt', ...PAPER_FACTS])
    .where('childId', '=', childId)
    .orderBy('lastWorkAt', 'desc')
    .execute();
  const unfinished = attempts.filter(({ submittedAt }) => submittedAt === null);
  const begun = new Set(unfinished.map(({ assignmentId }) => assignmentId));
  const done = new Set(attempts.flatMap(({ assignmentId, submittedAt }) => (submittedAt && assignmentId) || []));
  const waiting = (await listOpenAssignments(db, childId, now))
    .filter(({ id }) => !begun.has(id))
    .map((assignment) => ({ ...assignment, assignmentId: assignment.id, attemptId: null }));

  return {
    child: await findById(db, 'children', childId),
    today: sydneyDay(now),
    work: [...unfinished, ...waiting].map((row) => ({ ...row, paper: row, done: done.has(row.assignmentId ?? '') })),
  };
}
