import { randomUUID } from 'node:crypto';
import type { ReminderReply } from '@tracker/core/contract/reminders';
import { stateAt } from '@tracker/core/rules/activity';
import { secondOnClock } from '@tracker/core/rules/paper-clock';
import { REMINDER_WAIT } from '@tracker/core/rules/reminders';
import { iso } from '@tracker/core/rules/time';
import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
import { conflict, tooSoon } from '../../platform/http/refusal';
import { activityOf } from '../attempts/queries';
import { touchAttempts } from '../attempts/touch-attempts';

export async function sendReminder(
  write: Write,
  attemptId: string,
  parentId: string,
  text: string,
): Promise<ReminderReply> {
  const { db, now } = write;
  const attempt = await findById(db, 'attempts', attemptId);
  if (stateAt(attempt, now) !== 'in_progress') throw conflict('attempt_ended', 'This paper has ended');
  const wait = (attempt.lastReminderAt ?? -Infinity) + REMINDER_WAIT - now;
  if (wait > 0) throw tooSoon('One reminder can be sent every two minutes', wait);

  const id = randomUUID();
  const atSecond = secondOnClock(activityOf(attempt).clock.zeroAt, now);
  await db
    .insertInto('reminders')
    .values({ id, attemptId, parentId, text, sentAt: now, atSecond, deliveredAt: null })
    .execute();
  await touchAttempts(write, [attemptId], { lastReminderAt: now });
  return { id, sentAt: iso(now), nextReminderAt: iso(now + REMINDER_WAIT) };
}
