import type { Sitting } from '@tracker/core/contract/live';
import { stateAt } from '@tracker/core/rules/activity';
import { liveFigures } from '@tracker/core/rules/live';
import { iso } from '@tracker/core/rules/time';
import { selectInChunks } from '../../platform/db/chunks';
import type { Db } from '../../platform/db/tables';
import { activityOf } from '../attempts/queries';
import { livePaper } from './describe-live';

/** The papers that these children are sitting now, latest start first. */
export async function listSittings(db: Db, childIds: string[], now: number): Promise<Sitting[]> {
  const unsubmitted = await selectInChunks(childIds, (ids) =>
    db
      .selectFrom('attempts')
      .innerJoin('papers', 'papers.id', 'attempts.paperId')
      .select(['attempts.id', 'childId', 'paperId', 'assignmentId', 'state', 'startedAt', 'lastWorkAt', 'activity'])
      .select(['title', 'subject', 'questionCount', 'allowedSeconds'])
      .where('childId', 'in', ids)
      .where('submittedAt', 'is', null)
      .orderBy('startedAt', 'desc')
      .execute(),
  );
  return unsubmitted
    .filter((attempt) => stateAt(attempt, now) === 'in_progress')
    .map((attempt) => ({
      attemptId: attempt.id,
      childId: attempt.childId,
      paperId: attempt.paperId,
      assignmentId: attempt.assignmentId,
      startedAt: iso(attempt.startedAt),
      ...liveFigures(activityOf(attempt), livePaper(attempt), 'in_progress', now),
    }));
}
