import { setImmediate as nextTurn } from 'node:timers/promises';
import { assignmentWindow, challengeWeek } from '@tracker/core/rules/assignment-window';
import { addDays, mondayOf } from '@tracker/core/rules/days';
import { wasSetDuring } from '@tracker/core/rules/homework';
import { isOpen } from '@tracker/core/rules/opening-hours';
import { endOfSydneyDay, sydneyDay } from '@tracker/core/rules/sydney';
import { sql } from 'kysely';
import { raiseNotices, type Occasion } from '../../people/notices/raise-notices';
import { assignmentTopic } from '../../people/notices/topic';
import { chunks } from '../../platform/db/chunks';
import type { Db } from '../../platform/db/tables';
import type { Services } from '../../platform/services';

const CLASSES_AT_ONCE = 20;

/** The ids of this week's open challenges, once Saturday 17:00 has come. Before that it asks the database nothing. */
async function listClosingChallenges(db: Db, now: number): Promise<string[]> {
  const monday = mondayOf(sydneyDay(now));
  if (now < challengeWeek(monday).remindAt) return [];
  const assignments = await db
    .selectFrom('assignments')
    .innerJoin('papers', 'papers.id', 'assignments.paperId')
    .select(['assignments.id', 'dueDate', 'opensAt', 'closesAt'])
    // Naming the classes lets both engines use the index that starts with them.
    .where('classId', 'in', db.selectFrom('classes').select('id'))
    .where('kind', '=', 'challenge')
    .where('dueDate', '>=', monday)
    .where('dueDate', '<=', addDays(monday, 6))
    .execute();
  return assignments
    .filter((assignment) => isOpen(assignmentWindow({ ...assignment, kind: 'challenge' }), now))
    .map(({ id }) => id);
}

/** The children who have not submitted these challenges, and who have a parent still to be told. */
async function listUnreminded(db: Db, assignmentIds: string[]): Promise<Occasion[]> {
  const rows = await db
    .selectFrom('assignments')
    .innerJoin('memberships', 'memberships.classId', 'assignments.classId')
    .innerJoin('links', 'links.childId', 'memberships.childId')
    .innerJoin('parents', 'parents.id', 'links.parentId')
    .select(['assignments.id as assignmentId', 'paperId', 'dueDate', 'assignments.createdAt'])
    .select(['memberships.childId', 'joinedAt', 'leftAt'])
    .distinct()
    .where('assignments.id', 'in', assignmentIds)
    .where('leftAt', 'is', null)
    .where('challengeDeadline', '=', 1)
    .where(({ not, exists, selectFrom, and }) => {
      const notice = selectFrom('notices')
        .select('notices.id')
        .whereRef('notices.parentId', '=', 'links.parentId')
        .where('notices.type', '=', 'challenge_deadline')
        .where('topic', '=', assignmentTopic(sql.ref('memberships.childId'), sql.ref('assignments.id')));
      const submission = selectFrom('attempts')
        .select('attempts.id')
        .whereRef('attempts.paperId', '=', 'assignments.paperId')
        .whereRef('attempts.childId', '=', 'memberships.childId')
        .whereRef('attempts.assignmentId', '=', 'assignments.id')
        .where('submittedAt', 'is not', null);
      return and([not(exists(notice)), not(exists(submission))]);
    })
    .execute();
  return rows.filter((row) => wasSetDuring(row, { createdAt: row.createdAt, dueAt: endOfSydneyDay(row.dueDate) }));
}

/** Saturday's reminder. It takes a few classes at a time, so that nothing waits behind a whole college. */
export async function remindOfChallenges({ store, clock }: Services): Promise<void> {
  for (const ids of chunks(await listClosingChallenges(store.db, clock()), CLASSES_AT_ONCE)) {
    // SQLite answers without yielding, so requests get their turn here.
    await nextTurn();
    if ((await listUnreminded(store.db, ids)).length === 0) continue;
    // Read again within the write, in case a paper has just come in.
    await store.write(async (write) => raiseNotices(write, 'challenge_deadline', await listUnreminded(write.db, ids)));
  }
}
