import { randomUUID } from 'node:crypto';
import type { ReminderBody, ReminderReply } from '@tracker/core/contract/reminders';
import { stateAt } from '@tracker/core/rules/activity';
import { secondOnClock } from '@tracker/core/rules/paper-clock';
import { REMINDER_WAIT } from '@tracker/core/rules/reminders';
import { iso } from '@tracker/core/rules/time';
import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
import { conflict, tooSoon } from '../../platform/http/refusal';
import { digest } from '../../platform/secrets';
import { activityOf } from '../attempts/queries';
import { touchAttempts } from '../attempts/touch-attempts';

export async function sendReminder(
  write: Write,
  attemptId: string,
  parentId: string,
  { text, requestId = randomUUID() }: ReminderBody,
): Promise<ReminderReply> {
  const { db, now } = write;
  const id = digest([parentId, attemptId, requestId, text].join(' '));
  const replyAt = (sentAt: number): ReminderReply => ({
    id,
    sentAt: iso(sentAt),
    nextReminderAt: iso(sentAt + REMINDER_WAIT),
  });
  const repeated = await db.selectFrom('reminders').select('sentAt').where('id', '=', id).executeTakeFirst();
  if (repeated) return replyAt(repeated.sentAt);

  const attempt = await findById(db, 'attempts', attemptId);
  if (stateAt(attempt, now) !== 'in_progress') throw conflict('attempt_ended', 'This paper has ended');
  if (attempt.trialId && !(await findById(db, 'trials', attempt.trialId)).reminders) {
    throw conflict('reminders_off', 'The college has switched reminders off for this trial');
  }
  const wait = (attempt.lastReminderAt ?? -Infinity) + REMINDER_WAIT - now;
  if (wait > 0) throw tooSoon('One reminder can be sent every two minutes', wait);

  const atSecond = secondOnClock(activityOf(attempt).clock.zeroAt, now);
  await db
    .insertInto('reminders')
    .values({ id, attemptId, parentId, text, sentAt: now, atSecond, deliveredAt: null })
    .execute();
  await touchAttempts(write, [attemptId], { lastReminderAt: now });
  return replyAt(now);
}
