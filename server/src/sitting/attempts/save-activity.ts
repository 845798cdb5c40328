import type { AttemptState } from '@tracker/core/contract/common';
import { stateAt, type Activity } from '@tracker/core/rules/activity';
import { timesOf } from '@tracker/core/rules/paper-clock';
import { sql } from 'kysely';
import type { Write } from '../../platform/db/store';
import type { Row } from '../../platform/db/tables';
import { upsert } from '../../platform/db/upsert';
import { markAndReport } from './mark-attempts';

export interface Folded {
  attempt: Row<'attempts'>;
  paper: Pick<Row<'papers'>, 'kind'>;
  activity: Activity;
}

export function stateBeforeMarking({ submittedAt, lastWorkAt }: Activity, now: number): AttemptState {
  return submittedAt === null ? stateAt({ state: 'in_progress', lastWorkAt }, now) : 'submitted';
}

async function recordSubmission(
  write: Write,
  attempt: Row<'attempts'>,
  { submittedAt, clock }: Activity,
): Promise<void> {
  const { db } = write;
  await db
    .updateTable('attempts')
    .set({ submittedAt, ...timesOf(clock) })
    .where('id', '=', attempt.id)
    .execute();
  const first = db
    .selectFrom('attempts as sat')
    .select('sat.id')
    .where('sat.childId', '=', attempt.childId)
    .where('sat.paperId', '=', attempt.paperId)
    .where('sat.submittedAt', 'is not', null)
    .orderBy('sat.submittedAt')
    .orderBy('sat.id')
    .limit(1);
  await db
    .updateTable('attempts')
    .set({ isFirst: sql`case when id = ${first} then 1 else 0 end` })
    .where('childId', '=', attempt.childId)
    .where('paperId', '=', attempt.paperId)
    .execute();
}

/** Stores newly folded activity with all that follows from it: state, marks and notices. */
export async function saveActivity(write: Write, folded: readonly Folded[]): Promise<void> {
  for (const { attempt, activity } of folded) {
    attempt.activity = JSON.stringify(activity);
    attempt.lastWorkAt = activity.lastWorkAt;
    attempt.state = stateBeforeMarking(activity, write.now);
    attempt.revision += 1;
    write.changedAttempts.add(attempt.id);
  }
  const rows = folded.map(({ attempt }) => attempt);
  await upsert(write.db, 'attempts', rows, { updated: ['activity', 'lastWorkAt', 'state', 'revision', 'eventCount'] });
  for (const { attempt, paper, activity } of folded) {
    if (activity.submittedAt === null) continue;
    await recordSubmission(write, attempt, activity);
    await markAndReport(write, attempt, paper);
  }
}
