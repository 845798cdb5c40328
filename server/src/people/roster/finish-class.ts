import { endOfSydneyDay, sydneyDay, sydneyInstant } from '@tracker/core/rules/sydney';
import { listTerms } from '../../catalogue/college/queries';
import { chunks, selectInChunks } from '../../platform/db/chunks';
import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
import { restampMembers } from '../children/restamp-members';

/**
 * A board holds those who are in its class as the term ends. So children who finish in a term in which they have
 * worked are recorded as leaving at its end, or a class that ends a week early would lose its last board.
 */
async function lastInstantOf({ db, now }: Write, courseId: string, childIds: readonly string[]): Promise<number> {
  const today = sydneyDay(now);
  const term = (await listTerms(db)).find(({ startsOn, endsOn }) => startsOn <= today && today <= endsOn);
  if (!term) return now;
  const work = await selectInChunks(childIds, (ids) =>
    db
      .selectFrom('attempts')
      .innerJoin('papers', 'papers.id', 'attempts.paperId')
      .select('attempts.id')
      .where('childId', 'in', ids)
      .where('courseId', '=', courseId)
      .where('submittedAt', '>=', sydneyInstant(term.startsOn))
      .limit(1)
      .execute(),
  );
  return work.length > 0 ? endOfSydneyDay(term.endsOn) : now;
}

/** Ends a class for some of its children. Its work stops at once, and they keep their places on its boards. */
export async function finishClass(write: Write, classId: string, childIds: readonly string[]): Promise<void> {
  const { courseId } = await findById(write.db, 'classes', classId);
  const leftAt = await lastInstantOf(write, courseId, childIds);
  for (const ids of chunks(childIds)) {
    await write.db
      .updateTable('memberships')
      .set({ leftAt })
      .where('classId', '=', classId)
      .where('childId', 'in', ids)
      .where('leftAt', 'is', null)
      .execute();
  }
  await restampMembers(write, childIds);
  for (const id of childIds) write.changed.add(`child/${id}`);
}

export async function retireClass(write: Write, classId: string): Promise<void> {
  const { db, now } = write;
  const members = await db
    .selectFrom('memberships')
    .select('childId')
    .where('classId', '=', classId)
    .where('leftAt', 'is', null)
    .execute();
  await finishClass(
    write,
    classId,
    members.map(({ childId }) => childId),
  );
  await db
    .updateTable('classes')
    .set({ retiredAt: now })
    .where('id', '=', classId)
    .where('retiredAt', 'is', null)
    .execute();
}
