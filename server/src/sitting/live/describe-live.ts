import type { Live, LivePaper } from '@tracker/core/contract/live';
import { stateAt } from '@tracker/core/rules/activity';
import { liveFigures } from '@tracker/core/rules/live';
import { REMINDER_WAIT, reminderStatus } from '@tracker/core/rules/reminders';
import { iso } from '@tracker/core/rules/time';
import type { LinkedAttempt } from '../../people/access';
import type { Row } from '../../platform/db/tables';
import { activityOf } from '../attempts/queries';

export function livePaper({ title, subject, questionCount, allowedSeconds }: LivePaper): LivePaper {
  return { title, subject, questionCount, allowedSeconds };
}

export function describeLive(
  attempt: LinkedAttempt,
  reminders: Row<'reminders'>[],
  parentId: string,
  now: number,
): Live {
  const activity = activityOf(attempt);
  const state = stateAt(attempt, now);
  const sitting = { inProgress: state === 'in_progress', openedAt: activity.openedAt };
  return {
    revision: attempt.revision,
    childId: attempt.childId,
    startedAt: iso(attempt.startedAt),
    reminders: reminders.map((reminder) => ({
      id: reminder.id,
      // Two guardians may live apart; each one's words are for the child alone.
      text: reminder.parentId === parentId ? reminder.text : null,
      sentAt: iso(reminder.sentAt),
      atSecond: reminder.atSecond,
      status: reminderStatus(reminder, sitting),
    })),
    nextReminderAt: attempt.lastReminderAt === null ? null : iso(attempt.lastReminderAt + REMINDER_WAIT),
    ...liveFigures(activity, livePaper(attempt), state, now),
  };
}
