import { setImmediate as nextTurn } from 'node:timers/promises';
import { assignmentWindow, challengeWeek } from '@tracker/core/rules/assignment-window';
import { addDays, mondayOf } from '@tracker/core/rules/days';
import { wasSetDuring } from '@tracker/core/rules/homework';
import { isOpen } from '@tracker/core/rules/opening-hours';
import { endOfSydneyDay, sydneyDay } from '@tracker/core/rules/sydney';
import { sql } from 'kysely';
import type { Db, Row } from '../db/tables';
import { raiseNotices, type Occasion } from '../notices/raise-notices';
import type { Services } from '../services';

/** This week's open challenges, once Saturday 17:00 has come. Before that it asks the database nothing. */
async function listClosingChallenges(db: Db, now: number): Promise<Row<'assignments'>[]> {
  const monday = mondayOf(sydneyDay(now));
  if (now < challengeWeek(monday).remindAt) return [];
  const assignments = await db
    .selectFrom('assignments')
    .innerJoin('papers', 'papers.id', 'assignments.paperId')
    .selectAll('assignments')
    .where('kind', '=', 'challenge')
    .where('dueDate', '>=', monday)
    .where('dueDate', '<=', addDays(monday, 6))
    .execute();
  return assignments.filter((assignment) => isOpen(assignmentWindow({ ...assignment, kind: 'challenge' }), now));
}

/** The children who have not submitted it, and who have a parent still to be told. */
async function listUnreminded(db: Db, assignment: Row<'assignments'>): Promise<Occasion[]> {
  const { id: assignmentId, paperId, classId, createdAt, dueDate } = assignment;
  const spells = await db
    .selectFrom('memberships')
    .innerJoin('links', 'links.childId', 'memberships.childId')
    .innerJoin('parents', 'parents.id', 'links.parentId')
    .select(['memberships.childId', 'joinedAt', 'leftAt'])
    .distinct()
    .where('classId', '=', classId)
    .where('leftAt', 'is', null)
    .where('challengeDeadline', '=', 1)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('notices')
            .select('notices.id')
            .whereRef('notices.parentId', '=', 'links.parentId')
            .where('notices.type', '=', 'challenge_deadline')
            .where('topic', '=', sql<string>`memberships."childId" || ${` ${assignmentId}`}`),
        ),
      ),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('attempts')
            .select('attempts.id')
            .where('paperId', '=', paperId)
            .whereRef('attempts.childId', '=', 'memberships.childId')
            .where('assignmentId', '=', assignmentId)
            .where('submittedAt', 'is not', null),
        ),
      ),
    )
    .execute();
  const work = { createdAt, dueAt: endOfSydneyDay(dueDate) };
  return spells.filter((spell) => wasSetDuring(spell, work)).map(({ childId }) => ({ childId, paperId, assignmentId }));
}

/** Saturday's reminder. It works a class at a time, so that no other write waits behind a whole college. */
export async function remindOfChallenges({ store, clock }: Services): Promise<void> {
  for (const assignment of await listClosingChallenges(store.db, clock())) {
    // SQLite answers without yielding, so requests get their turn here.
    await nextTurn();
    if ((await listUnreminded(store.db, assignment)).length === 0) continue;
    // Read again within the write, in case a paper has just come in.
    await store.write(async (write) =>
      raiseNotices(write, 'challenge_deadline', await listUnreminded(write.db, assignment)),
    );
  }
}
