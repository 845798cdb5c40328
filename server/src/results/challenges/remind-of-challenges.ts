import { setImmediate as nextTurn } from 'node:timers/promises';
import { assignmentTimes, challengeWeek } from '@tracker/core/rules/assignment-window';
import { addDays, mondayOf } from '@tracker/core/rules/days';
import { isOpen } from '@tracker/core/rules/opening-hours';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { sql } from 'kysely';
import { raiseNotices, type Occasion } from '../../people/notices/raise-notices';
import { assignmentTopic } from '../../people/notices/topic';
import { chunks } from '../../platform/db/chunks';
import type { Db } from '../../platform/db/tables';
import type { Services } from '../../platform/services';
import { listTasks } from '../../sitting/work/list-tasks';

const CLASSES_AT_ONCE = 20;

const keyOf = ({ childId, assignmentId }: Occasion): string => `${childId} ${assignmentId}`;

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
    .filter((assignment) => isOpen(assignmentTimes({ ...assignment, kind: 'challenge' }), now))
    .map(({ id }) => id);
}

/**
 * The children in these challenges' classes who have a parent still to be told, and have not handed the paper in.
 * Another class's setting of it that week is the same challenge, so a move brings no second reminder.
 */
function listUnreminded(db: Db, assignmentIds: string[], now: number): Promise<Occasion[]> {
  const monday = mondayOf(sydneyDay(now));
  return db
    .selectFrom('assignments')
    .innerJoin('memberships', 'memberships.classId', 'assignments.classId')
    .innerJoin('links', 'links.childId', 'memberships.childId')
    .innerJoin('parents', 'parents.id', 'links.parentId')
    .select(['assignments.id as assignmentId', 'paperId', 'memberships.childId'])
    .distinct()
    .where('assignments.id', 'in', assignmentIds)
    .where('leftAt', 'is', null)
    .where('challengeDeadline', '=', 1)
    .where(({ not, exists, selectFrom, and }) => {
      const settings = selectFrom('memberships as spell')
        .innerJoin('assignments as same', 'same.classId', 'spell.classId')
        .select('same.id')
        .whereRef('spell.childId', '=', 'memberships.childId')
        .whereRef('same.paperId', '=', 'assignments.paperId')
        .whereRef('same.type', '=', 'assignments.type')
        .where((eb) => eb.between('same.dueDate', monday, addDays(monday, 6)))
        .where((eb) =>
          eb('same.id', '=', eb.ref('assignments.id')).or('same.classId', '!=', eb.ref('assignments.classId')),
        );
      const notice = settings.where((eb) =>
        eb.exists(
          eb
            .selectFrom('notices')
            .select('notices.id')
            .whereRef('notices.parentId', '=', 'links.parentId')
            .where('notices.type', '=', 'challenge_deadline')
            .where('topic', '=', assignmentTopic(sql.ref('memberships.childId'), sql.ref('same.id'))),
        ),
      );
      const submission = settings.where((eb) =>
        eb.exists(
          eb
            .selectFrom('attempts')
            .select('attempts.id')
            .whereRef('attempts.childId', '=', 'memberships.childId')
            .whereRef('attempts.assignmentId', '=', 'same.id')
            .where('submittedAt', 'is not', null),
        ),
      );
      return and([not(exists(notice)), not(exists(submission))]);
    })
    .execute();
}

/** The query above only spares most children a look every few seconds: their own list decides. */
async function listOwing(db: Db, assignmentIds: string[], now: number): Promise<Occasion[]> {
  const owing: Occasion[] = [];
  for (const occasion of await listUnreminded(db, assignmentIds, now)) {
    await nextTurn();
    const tasks = await listTasks(db, occasion.childId, now, { paperId: occasion.paperId, unfinished: true });
    if (tasks.some(({ assignmentId }) => assignmentId === occasion.assignmentId)) owing.push(occasion);
  }
  return owing;
}

/** Saturday's reminder. It takes a few classes at a time, so that nothing waits behind a whole college. */
export async function remindOfChallenges({ store, clock }: Services): Promise<void> {
  for (const ids of chunks(await listClosingChallenges(store.db, clock()), CLASSES_AT_ONCE)) {
    // SQLite answers without yielding, so requests get their turn here.
    await nextTurn();
    const owing = new Set((await listOwing(store.db, ids, clock())).map(keyOf));
    if (owing.size === 0) continue;
    await store.write(async (write) => {
      // Read again within the write, in case a paper has just come in.
      const unreminded = await listUnreminded(write.db, ids, write.now);
      await raiseNotices(
        write,
        'challenge_deadline',
        unreminded.filter((occasion) => owing.has(keyOf(occasion))),
      );
    });
  }
}
