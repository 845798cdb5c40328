import { stateAt } from '@tracker/core/rules/activity';
import type { LinkedAttempt } from '../../people/access';
import type { Db } from '../../platform/db/tables';

export async function isSittingAgain(db: Db, { childId, paperId }: LinkedAttempt, now: number): Promise<boolean> {
  const attempts = await db
    .selectFrom('attempts')
    .select(['state', 'lastWorkAt', 'cutOffAt'])
    .where('paperId', '=', paperId)
    .where('childId', '=', childId)
    .execute();
  return attempts.some((attempt) => stateAt(attempt, now) === 'in_progress');
}
