import type { AttemptState } from '@tracker/core/contract/common';
import { stateAt, type Activity } from '@tracker/core/rules/activity';
import { secondOnClock, timesOf } from '@tracker/core/rules/paper-clock';
import { sql } from 'kysely';
import type { Write } from '../../platform/db/store';
import type { Row } from '../../platform/db/tables';
import { upsert } from '../../platform/db/upsert';
import { markAndReport } from './mark-attempts';
import { listFirstSittings, updateTimings } from './timings';

export interface Folded {
  attempt: Row<'attempts'>;
  paper: Pick<Row<'papers'>, 'kind'>;
  activity: Activity;
}

function stateBeforeMarking(
  { attempt: { cutOffAt }, activity: { submittedAt, lastWorkAt } }: Folded,
  now: number,
): AttemptState {
  return submittedAt === null ? stateAt({ state: 'in_progress', lastWorkAt, cutOffAt }, now) : 'submitted';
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
  await settleFirst(write, attempt);
}

/** Finds which of a child's submissions of a paper is the one that counts. */
export async function settleFirst({ db }: Write, attempt: Pick<Row<'attempts'>, 'childId' | 'paperId'>): Promise<void> {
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

/** A reminder that was sent in a gap that has since come off the clock belongs where the clock stopped. */
async function moveRemindersOutOfGap({ db }: Write, { attempt, activity }: Folded): Promise<void> {
  if (attempt.lastReminderAt === null || activity.openedAt <= attempt.lastWorkAt) return;
  const atSecond = secondOnClock(activity.clock.zeroAt, activity.openedAt);
  await db
    .updateTable('reminders')
    .set({ atSecond })
    .where('attemptId', '=', attempt.id)
    .where('atSecond', '>', atSecond)
    .execute();
}

const FOLDED_COLUMNS = [
  'activity',
  'lastWorkAt',
  'state',
  'revision',
  'eventCount',
  'hasStalled',
  'stalledAt',
  'heardAt',
  'isUnheard',
  'lastPage',
  'cutOffAt',
  'handedInBy',
  'handedInAt',
  'takesLateAnswers',
  'lateAnswers',
  'uncountedAnswers',
] as const;

/** Stores newly folded activity with all that follows from it: state, marks, typical times and notices. */
export async function saveActivity(write: Write, folded: readonly Folded[]): Promise<void> {
  const { db } = write;
  const submitted = folded.filter(({ activity }) => activity.submittedAt !== null);
  const handedIn = submitted.map(({ attempt }) => attempt);
  const firstsBefore = await listFirstSittings(db, handedIn);
  for (const each of folded) {
    const { attempt, activity } = each;
    await moveRemindersOutOfGap(write, each);
    attempt.activity = JSON.stringify(activity);
    attempt.lastWorkAt = activity.lastWorkAt;
    attempt.submittedAt = activity.submittedAt;
    attempt.state = stateBeforeMarking(each, write.now);
    attempt.revision += 1;
    write.changed.add(`child/${attempt.childId}`);
  }
  const rows = folded.map(({ attempt }) => attempt);
  await upsert(db, 'attempts', rows, { updated: FOLDED_COLUMNS });
  for (const { attempt, paper, activity } of submitted) {
    await recordSubmission(write, attempt, activity);
    await markAndReport(write, attempt, paper);
  }
  await updateTimings(write, firstsBefore, await listFirstSittings(db, handedIn));
}
