import { MINUTE, SECOND } from '@tracker/core/rules/time';
import { BREAK_BETWEEN_PAPERS } from '@tracker/core/rules/trial';
import type { Trial } from '../../catalogue/trials/queries';
import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
import type { Db, Row } from '../../platform/db/tables';
import { upsert } from '../../platform/db/upsert';
import { conflict, notFound } from '../../platform/http/refusal';
import { foldAll } from '../attempts/cut-off';
import { listEvents } from '../attempts/queries';
import { saveActivity, settleFirsts } from '../attempts/save-activity';
import { listFirstSittings, updateTimings } from '../attempts/timings';
import { touchAttempts, touchTrialAttempts } from '../attempts/touch-attempts';
import { listTasks } from '../work/list-tasks';
import { handIn, selectBeingSat, TRIAL_PAPER } from './time-up';

export interface Seat {
  trialId: string;
  childId: string;
}

function assertOpen({ closedAt }: Trial): void {
  if (closedAt !== null) throw conflict('trial_released', 'This trial has been closed for its release');
}

const isSetFor = async ({ db, now }: Write, { trialId, childId }: Seat): Promise<boolean> =>
  (await listTasks(db, childId, now, { trial: { id: trialId } })).length > 0;

async function findTrialOf(write: Write, seat: Seat): Promise<Trial> {
  const trial = await findById(write.db, 'trials', seat.trialId);
  if (!(await isSetFor(write, seat))) throw notFound(`child "${seat.childId}" in this trial`);
  return trial;
}

export async function readExtraMinutes(db: Db, seat: Seat): Promise<number> {
  const stored = await db
    .selectFrom('trialSeats')
    .select('extraMinutes')
    .where((eb) => eb.and(seat))
    .executeTakeFirst();
  return stored?.extraMinutes ?? 0;
}

/** For each paper, the one being sat included. A paper whose time is up stays ended, and less time loses no answer. */
export async function giveExtraTime(write: Write, seat: Seat, extraMinutes: number): Promise<void> {
  const { db, now } = write;
  await findTrialOf(write, seat);
  const added = (extraMinutes - (await readExtraMinutes(db, seat))) * MINUTE;
  await upsert(db, 'trialSeats', [{ ...seat, extraMinutes }]);
  const open = await selectBeingSat(db)
    .select(['id', 'startedAt', 'cutOffAt'])
    .$narrowType<{ cutOffAt: number }>()
    .where((eb) => eb.and(seat))
    .where('cutOffAt', '>', now)
    .execute();
  for (const { id, startedAt, cutOffAt } of open) {
    // From its own cut-off, since the paper's allowed time may have been edited after it began.
    const ownSeconds = Math.ceil((Math.max(cutOffAt + added, now) - startedAt) / SECOND);
    await touchAttempts(write, [id], { ownSeconds, cutOffAt: startedAt + ownSeconds * SECOND });
  }
  await touchTrialAttempts(write, seat.trialId, seat.childId);
}

/** Lets the child start their next paper, whichever it is, for another half hour. */
export async function allowStart(write: Write, seat: Seat): Promise<void> {
  assertOpen(await findTrialOf(write, seat));
  await upsert(write.db, 'trialSeats', [{ ...seat, startBy: write.now + BREAK_BETWEEN_PAPERS }]);
  await touchTrialAttempts(write, seat.trialId, seat.childId);
}

async function findAttempt({ db }: Write, seat: Seat, id: string): Promise<Row<'attempts'>> {
  const attempt = await db
    .selectFrom('attempts')
    .selectAll()
    .where((eb) => eb.and({ ...seat, id }))
    .executeTakeFirst();
  if (!attempt) throw notFound('such paper in this trial. It may have been voided');
  return attempt;
}

/** It names the attempt, so that a stale page cannot end the paper after it. */
export async function handInFor(write: Write, seat: Seat, attemptId: string): Promise<void> {
  const attempt = await findAttempt(write, seat, attemptId);
  if (attempt.submittedAt === null) await handIn(write, [attempt], 'tutor');
}

/** Removes the child's latest paper, with its answers, and lets them start it again. */
export async function voidStart(write: Write, seat: Seat, attemptId: string): Promise<void> {
  const { db } = write;
  const attempt = await findAttempt(write, seat, attemptId);
  const later = db
    .selectFrom('attempts')
    .select('id')
    .where((eb) => eb.and(seat));
  if (await later.where('trialPosition', '>', attempt.trialPosition).executeTakeFirst()) {
    throw conflict('later_paper', 'The child has started a later paper, so this one can no longer be voided');
  }
  const firstsBefore = await listFirstSittings(db, [attempt]);
  await allowStart(write, seat);
  const parents = db.selectFrom('links').select('parentId').where('childId', '=', seat.childId);
  await db.deleteFrom('notices').where('parentId', 'in', parents).where('attemptId', '=', attemptId).execute();
  await db.deleteFrom('attempts').where('id', '=', attemptId).execute();
  if (!(await isSetFor(write, seat))) {
    throw conflict('left_class', 'The child has left the class, and could not start again. Put them back in it first');
  }
  await settleFirsts(write, attempt.paperId, [attempt.childId]);
  await updateTimings(write, firstsBefore, await listFirstSittings(db, [attempt]));
}

/** Counts the answers that were stamped in time and arrived after the release. */
export async function countLateAnswers(write: Write, seat: Seat, attemptId: string): Promise<void> {
  const attempt = await findAttempt(write, seat, attemptId);
  if (attempt.uncountedAnswers === 0) return;
  const { questionCount } = await findById(write.db, 'papers', attempt.paperId);
  Object.assign(attempt, { lateAnswers: attempt.lateAnswers + attempt.uncountedAnswers, uncountedAnswers: 0 });
  const activity = foldAll(attempt, questionCount, await listEvents(write.db, attemptId));
  await saveActivity(write, [{ attempt, paper: TRIAL_PAPER, activity }]);
}
