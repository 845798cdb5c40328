import { tally, typicalTimes, type Timings } from '@tracker/core/rules/typical-times';
import type { LinkedAttempt } from '../../people/access';
import { selectInChunks } from '../../platform/db/chunks';
import type { Write } from '../../platform/db/store';
import type { Db, Row } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { activityOf } from './queries';

type FirstSitting = Pick<Row<'attempts'>, 'paperId' | 'activity'>;

export const timingsOf = ({ timings }: Pick<Row<'papers'>, 'timings'>): Timings => JSON.parse(timings ?? '');

/** By question, over every child but this attempt's own. */
export function typicalTimesFor(attempt: Pick<LinkedAttempt, 'timings' | 'firstActivity'>): (number | null)[] {
  const timings = timingsOf(attempt);
  if (attempt.firstActivity) tally(timings, activityOf({ activity: attempt.firstActivity }), -1);
  return typicalTimes(timings);
}

/** The sittings that now count in the timings of these attempts' papers, for these attempts' children. */
export async function listFirstSittings(
  db: Db,
  attempts: readonly Pick<Row<'attempts'>, 'paperId' | 'childId'>[],
): Promise<FirstSitting[]> {
  const firsts: FirstSitting[] = [];
  for (const [paperId, group] of groupBy(attempts, (attempt) => attempt.paperId)) {
    const ofPaper = db
      .selectFrom('attempts')
      .select(['paperId', 'activity'])
      .where('paperId', '=', paperId)
      .where('isFirst', '=', 1);
    const childIds = group.map(({ childId }) => childId);
    firsts.push(...(await selectInChunks(childIds, (ids) => ofPaper.where('childId', 'in', ids).execute())));
  }
  return firsts;
}

export async function updateTimings(
  { db }: Write,
  removed: readonly FirstSitting[],
  added: readonly FirstSitting[],
): Promise<void> {
  const entries = [
    ...removed.map((sitting) => ({ ...sitting, sign: -1 as const })),
    ...added.map((sitting) => ({ ...sitting, sign: 1 as const })),
  ];
  for (const [paperId, group] of groupBy(entries, (entry) => entry.paperId)) {
    const timings = timingsOf(
      await db.selectFrom('papers').select('timings').where('id', '=', paperId).executeTakeFirstOrThrow(),
    );
    for (const entry of group) tally(timings, activityOf(entry), entry.sign);
    await db
      .updateTable('papers')
      .set({ timings: JSON.stringify(timings) })
      .where('id', '=', paperId)
      .execute();
  }
}
