import type { Pulse, Sheet } from '@tracker/core/contract/student';
import { stateAt } from '@tracker/core/rules/activity';
import { iso, isoOrNull } from '@tracker/core/rules/time';
import { prepared } from '../../platform/db/prepared';
import type { Db, Row } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { withPackedEvents } from '../attempts/packed-drafts';
import { activityOf, readDrafts, receiptOf } from '../attempts/queries';
import type { OwnAttempt } from './queries';

function progressOf(attempt: OwnAttempt, now: number): Omit<Pulse, 'reminders'> {
  const activity = activityOf(attempt);
  const { clock, lastWorkAt } = activity;
  const offTheClock = stateAt(attempt, now) === 'abandoned' ? now - lastWorkAt : 0;
  return {
    serverNow: iso(now),
    clockZeroAt: iso(clock.zeroAt + offTheClock),
    lastWorkAt: iso(lastWorkAt),
    cutOffAt: isoOrNull(attempt.cutOffAt),
    handedInBy: attempt.handedInBy,
    ...receiptOf(attempt, activity),
  };
}

export const describePulse = (attempt: OwnAttempt, waiting: Row<'reminders'>[], now: number): Pulse => ({
  ...progressOf(attempt, now),
  reminders: waiting.map((one) => ({ ...one, sentAt: iso(one.sentAt) })),
});

const readAnswersAndLast = prepared((db, { attemptId, lastSeq }: { attemptId: string; lastSeq: number }) =>
  db
    .selectFrom('events')
    .select(['seq', 'type', 'questionIndex', 'chosenKey', 'claimedAt'])
    .where('attemptId', '=', attemptId)
    .where('seq', '<=', lastSeq)
    .where((eb) => eb('type', '=', 'answer').or('seq', '=', lastSeq))
    .orderBy('seq'),
);

/** The child's own answers so far. Their times let a page tell its own events from another screen's. */
export async function readSheet(db: Db, attempt: OwnAttempt, now: number): Promise<Sheet> {
  const activity = activityOf(attempt);
  const { lastSeq } = activity;
  const events = lastSeq > 0 ? await readAnswersAndLast(db, { attemptId: attempt.id, lastSeq }) : [];
  const last = events.find(({ seq }) => seq === lastSeq);
  const answers = events.filter(({ type }) => type === 'answer');
  const answeredAt = new Map(answers.map(({ questionIndex, claimedAt }) => [questionIndex, claimedAt]));
  const loose = answers.filter(({ chosenKey }) => chosenKey === null);
  const everyDraft = activity.submittedAt === null ? loose : await withPackedEvents(db, attempt.id, loose);
  const draftEvents = groupBy(
    everyDraft.sort((a, b) => a.seq - b.seq),
    ({ questionIndex }) => questionIndex,
  );
  const drafts = await readDrafts(db, attempt.id, activity);

  return {
    ...progressOf(attempt, now),
    paper: { ...attempt, allowedSeconds: attempt.ownSeconds ?? attempt.allowedSeconds },
    trialId: attempt.trialId,
    lastSentAt: isoOrNull(last?.claimedAt ?? null),
    idleFrom: iso(activity.clock.idleFrom),
    currentIndex: activity.clock.currentIndex,
    answers: activity.picks.map((chosenKey, slot) => ({
      chosenKey,
      writtenText: drafts.get(slot + 1) ?? '',
      flagged: activity.flags[slot] === 1,
      answeredAt: isoOrNull(answeredAt.get(slot + 1) ?? null),
      draftTimes: (draftEvents.get(slot + 1) ?? []).map(({ claimedAt }) => iso(claimedAt)),
    })),
  };
}
