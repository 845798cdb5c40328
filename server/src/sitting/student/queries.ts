import type { StudentPaper } from '@tracker/core/contract/student';
import { assignmentWindow, isOpen } from '@tracker/core/rules/assignment-window';
import type { Db, Row } from '../../platform/db/tables';

export const PAPER_FACTS = ['title', 'subject', 'kind', 'questionCount', 'allowedSeconds'] as const;

export type OwnAttempt = Row<'attempts'> & StudentPaper;
export type OpenAssignment = Row<'assignments'> & StudentPaper;

/** Of the classes that the child is in now, soonest due first. */
export async function listOpenAssignments(db: Db, childId: string, now: number): Promise<OpenAssignment[]> {
  const assignments = await db
    .selectFrom('memberships')
    .innerJoin('assignments', 'assignments.classId', 'memberships.classId')
    .innerJoin('papers', 'papers.id', 'assignments.paperId')
    .selectAll('assignments')
    .select(PAPER_FACTS)
    .where('childId', '=', childId)
    .where('leftAt', 'is', null)
    .orderBy('dueDate')
    .orderBy('assignments.id')
    .execute();
  return assignments.filter((assignment) => isOpen(assignmentWindow(assignment), now));
}
