import { isDeepStrictEqual } from 'node:util';
import type { AttemptState } from '@tracker/core/contract/common';
import { stateAt, type Activity } from '@tracker/core/rules/activity';
import { secondOnClock, timesOf } from '@tracker/core/rules/paper-clock';
import { sql } from 'kysely';
import { chunks } from '../../platform/db/chunks';
import type { Write } from '../../platform/db/store';
import type { Row } from '../../platform/db/tables';
import { upsert } from '../../platform/db/upsert';
import { groupBy } from '../../platform/group-by';
import { markAndReport } from './mark-attempts';
import { queuePacking } from './pack-drafts';
import { activityOf } from './queries';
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

/** Finds, for each of these children, which submission of a paper is the one that counts. */
export async function settleFirsts({ db }: Write, paperId: string, childIds: readonly string[]): Promise<void> {
  const first = sql`(select sat.id from attempts as sat
    where sat."paperId" = attempts."paperId" and sat."childId" = attempts."childId" and sat."submittedAt" is not null
    order by sat."submittedAt", sat.id limit 1)`;
  for (const ids of chunks(childIds)) {
    await db
      .updateTable('attempts')
      .set({ isFirst: sql`case when id = ${first} then 1 else 0 end` })
      .where('paperId', '=', paperId)
      .where('childId', 'in', ids)
      .execute();
  }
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

/** A mark is for the words that were read, so a trial's script goes back to the queue when late ones change it. */
async function unmarkChangedScript({ db }: Write, { attempt, activity }: Folded): Promise<void> {
  if (attempt.trialId === null || attempt.submittedAt === null) return;
  if (isDeepStrictEqual(activityOf(attempt).draftSeqs, activity.draftSeqs)) return;
  await db.deleteFrom('markedScripts').where('attemptId', '=', attempt.id).execute();
}

const FOLDED_COLUMNS = [
  'activity',
  'lastWorkAt',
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
/** Apart, since setting them rewrites indexes that an open paper's events need not touch. */
const INDEXED_COLUMNS = ['state', 'submittedAt', 'activeSeconds', 'idleSeconds'] as const;

/** Stores newly folded activity with all that follows from it: state, marks, typical times and notices. */
export async function saveActivity(write: Write, folded: readonly Folded[]): Promise<void> {
  const { db } = write;
  const submitted = folded.filter(({ activity }) => activity.submittedAt !== null);
  const handedIn = submitted.map(({ attempt }) => attempt);
  const firstsBefore = await listFirstSittings(db, handedIn);
  const stillOpen: Row<'attempts'>[] = [];
  const others: Row<'attempts'>[] = [];
  for (const each of folded) {
    const { attempt, activity } = each;
    await moveRemindersOutOfGap(write, each);
    await unmarkChangedScript(write, each);
    attempt.activity = JSON.stringify(activity);
    attempt.lastWorkAt = activity.lastWorkAt;
    if (activity.submittedAt !== null)
      Object.assign(attempt, timesOf(activity.clock), { submittedAt: activity.submittedAt });
    const state = stateBeforeMarking(each, write.now);
    const staysOpen = attempt.revision > 0 && attempt.state === 'in_progress' && state === 'in_progress';
    write.changed.add(`${staysOpen ? 'sitting' : 'child'}/${attempt.childId}`);
    attempt.state = state;
    attempt.revision += 1;
    (staysOpen ? stillOpen : others).push(attempt);
  }
  await upsert(db, 'attempts', stillOpen, { updated: FOLDED_COLUMNS });
  await upsert(db, 'attempts', others, { updated: [...FOLDED_COLUMNS, ...INDEXED_COLUMNS] });
  await queuePacking(write, submitted);
  // A whole room hands in together, so each paper is marked once for all of them.
  for (const [paperId, group] of groupBy(submitted, ({ attempt }) => attempt.paperId)) {
    const attempts = group.map(({ attempt }) => attempt);
    await settleFirsts(
      write,
      paperId,
      attempts.map(({ childId }) => childId),
    );
    await markAndReport(write, { id: paperId, kind: group[0]?.paper.kind }, attempts);
  }
  await updateTimings(write, firstsBefore, await listFirstSittings(db, handedIn));
}
