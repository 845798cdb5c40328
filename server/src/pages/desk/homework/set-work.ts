import { randomUUID } from 'node:crypto';
import { dayInput } from '@tracker/core/contract/common';
import { assignmentBody, type AssignmentBody } from '@tracker/core/contract/course';
import { addDays, mondayOf } from '@tracker/core/rules/days';
import { endOfSydneyDay, sydneyDay, sydneyInstant } from '@tracker/core/rules/sydney';
import { isoOrNull, SECOND } from '@tracker/core/rules/time';
import { z } from 'zod';
import { saveAssignment } from '../../../catalogue/college/save-assignment';
import { findById } from '../../../platform/db/find';
import type { Write } from '../../../platform/db/store';
import type { Row } from '../../../platform/db/tables';
import { conflict, invalid } from '../../../platform/http/refusal';

const optionalDay = z.union([z.literal(''), dayInput]).default('');

export const typedWork = z.object({ ...assignmentBody.shape, opensAt: optionalDay, closesAt: optionalDay });

export const dayOrBlank = (instant: number | null): string => (instant === null ? '' : sydneyDay(instant));

/** The desk deals in days. A time of day that the course API gave is kept while its day is. */
function instantOf(day: string, stored: number | null | undefined, ofDay: (day: string) => number): string | null {
  if (!day) return null;
  return isoOrNull(stored && sydneyDay(stored) === day ? stored : ofDay(day));
}

async function assertNoTwin({ db }: Write, id: string, work: AssignmentBody, isChallenge: boolean): Promise<void> {
  const monday = mondayOf(work.dueDate);
  const sameWeek = await db
    .selectFrom('assignments')
    .innerJoin('papers', 'papers.id', 'assignments.paperId')
    .select(['paperId', 'dueDate', 'kind', 'title'])
    .where('classId', '=', work.classId)
    .where('assignments.id', '!=', id)
    .where('dueDate', '>=', monday)
    .where('dueDate', '<=', addDays(monday, 6))
    .execute();
  if (sameWeek.some(({ paperId, dueDate }) => paperId === work.paperId && dueDate === work.dueDate)) {
    throw conflict('already_set', 'This class already has this paper due that day.').about('dueDate');
  }
  const challenge = isChallenge && sameWeek.find(({ kind }) => kind === 'challenge');
  if (challenge)
    throw conflict('already_set', `This class's challenge that week is ${challenge.title}.`).about('dueDate');
}

/** Saves an assignment after the checks that catch a slip of the hand. The course API, which loads history, has none. */
export async function setWork(
  write: Write,
  typed: z.infer<typeof typedWork>,
  stored: Row<'assignments'> | undefined,
): Promise<AssignmentBody> {
  const paper = await findById(write.db, 'papers', typed.paperId);
  const { courseId } = await findById(write.db, 'classes', typed.classId);
  const isChallenge = paper.kind === 'challenge';
  const dueDate = isChallenge ? addDays(mondayOf(typed.dueDate), 6) : typed.dueDate;
  if (!stored && paper.courseId !== courseId) {
    throw invalid("This paper belongs to another course, so it would not count on this class's leaderboard.").about(
      'paperId',
    );
  }
  if (!stored && dueDate < sydneyDay(write.now)) throw invalid('That day has passed.').about('dueDate');
  if (typed.opensAt > dueDate) throw invalid('must not be after the due day').about('opensAt');
  if (typed.closesAt && typed.closesAt < dueDate) throw invalid('must not be before the due day').about('closesAt');

  const id = stored?.id ?? randomUUID();
  const work = {
    ...typed,
    dueDate,
    opensAt: instantOf(typed.opensAt, stored?.opensAt, sydneyInstant),
    closesAt: instantOf(typed.closesAt, stored?.closesAt, (day) => endOfSydneyDay(day) - SECOND),
  };
  await assertNoTwin(write, id, work, isChallenge);
  await saveAssignment(write, id, work);
  return work;
}
