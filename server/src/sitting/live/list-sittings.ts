import type { Sitting } from '@tracker/core/contract/live';
import { stateAt } from '@tracker/core/rules/activity';
import { ownVersion } from '../../catalogue/papers/queries';
import { listTrials } from '../../catalogue/trials/queries';
import { ATTEMPT_COLUMNS } from '../../people/access';
import { selectInChunks } from '../../platform/db/chunks';
import { prepared } from '../../platform/db/prepared';
import type { Db } from '../../platform/db/tables';
import { activityOf } from '../attempts/queries';
import { describeSitting } from './describe-live';

const readOpen = prepared((db, { childIds }: { childIds: string[] }) =>
  db
    .selectFrom('attempts')
    .innerJoin('papers', 'papers.id', 'attempts.paperId')
    .innerJoin('paperVersions', ownVersion)
    .select([...ATTEMPT_COLUMNS, 'assignmentId'])
    .where('childId', 'in', childIds)
    .where('submittedAt', 'is', null)
    .where('state', '=', 'in_progress')
    .orderBy('startedAt', 'desc'),
);

/** The papers that these children are sitting now, latest start first. */
export async function listSittings(db: Db, childIds: string[], now: number): Promise<Sitting[]> {
  const unsubmitted = await selectInChunks(childIds, (ids) => readOpen(db, { childIds: ids }));
  const trials = await listTrials(
    db,
    unsubmitted.flatMap(({ trialId }) => trialId ?? []),
  );
  return unsubmitted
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
}
