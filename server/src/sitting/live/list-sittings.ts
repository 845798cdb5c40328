import type { Sitting } from '@tracker/core/contract/live';
import { stateAt } from '@tracker/core/rules/activity';
import { ownVersion } from '../../catalogue/papers/queries';
import { listTrials } from '../../catalogue/trials/queries';
import { ATTEMPT_COLUMNS } from '../../people/access';
import { prepared } from '../../platform/db/prepared';
import type { Db } from '../../platform/db/tables';
import { together } from '../../platform/db/together';
import { groupBy } from '../../platform/group-by';
import { activityOf, IS_OPEN } from '../attempts/queries';
import { describeSitting } from './describe-live';

const readOpen = prepared((db, { childIds }: { childIds: string[] }) =>
  db
    .selectFrom('attempts')
    .innerJoin('papers', 'papers.id', 'attempts.paperId')
    .innerJoin('paperVersions', ownVersion)
    .select([...ATTEMPT_COLUMNS, 'assignmentId'])
    .where('childId', 'in', childIds)
    .where(IS_OPEN),
);

const listOwnSittings = together(async (db, childIds, now: number) => {
  const unsubmitted = await readOpen(db, { childIds });
  const trials = await listTrials(
    db,
    unsubmitted.flatMap(({ trialId }) => trialId ?? []),
  );
  const sittings: Sitting[] = unsubmitted
    .filter((attempt) => stateAt(attempt, now) === 'in_progress')
    .map((attempt) => ({
      attemptId: attempt.id,
      paperId: attempt.paperId,
      assignmentId: attempt.assignmentId,
      ...describeSitting(
        attempt,
        trials.find(({ id }) => id === attempt.trialId),
        activityOf(attempt),
        now,
      ),
    }));
  return groupBy(sittings, ({ childId }) => childId);
});

/** The papers that these children are sitting now, latest start first. */
export async function listSittings(db: Db, childIds: string[], now: number): Promise<Sitting[]> {
  const byChild = await Promise.all(childIds.map((childId) => listOwnSittings(db, childId, now)));
  return byChild.flat().sort((a, b) => b.startedAt.localeCompare(a.startedAt));
}
