import type { Live, LivePaper } from '@tracker/core/contract/live';
import { stateAt, type Activity } from '@tracker/core/rules/activity';
import { contactAt } from '@tracker/core/rules/contact';
import { liveFigures } from '@tracker/core/rules/live';
import { REMINDER_WAIT, reminderStatus } from '@tracker/core/rules/reminders';
import { iso, isoOrNull } from '@tracker/core/rules/time';
import { placeIn, type Trial } from '../../catalogue/trials/queries';
import type { LinkedAttempt } from '../../people/access';
import type { Row } from '../../platform/db/tables';
import { activityOf } from '../attempts/queries';
import { typicalTimesFor } from '../attempts/timings';

function livePaper({ title, subject, questionCount, allowedSeconds, layout }: LinkedAttempt): LivePaper {
  const { writingIndexes, sections } = JSON.parse(layout);
  return { title, subject, questionCount, allowedSeconds, writingIndexes, sections };
}

/** What Live and Today's banner share. */
export function describeSitting(
  attempt: LinkedAttempt,
  trial: Trial | undefined,
  activity: Activity,
  now: number,
): Omit<Live, 'revision' | 'reminders' | 'nextReminderAt' | 'trialProgress'> {
  const { childId, startedAt, heardAt } = attempt;
  const state = stateAt(attempt, now);
  return {
    childId,
    startedAt: iso(startedAt),
    contact: contactAt({ state, heardAt }, now),
    heardAt: isoOrNull(heardAt),
    trial: trial ? { ...placeIn(trial, attempt.trialPosition ?? 1), reminders: trial.reminders === 1 } : null,
    ...liveFigures(activity, livePaper(attempt), state, now, typicalTimesFor(attempt), attempt.cutOffAt),
  };
}

interface Surroundings {
  reminders: Row<'reminders'>[];
  trial: Trial | undefined;
  trialProgress: Live['trialProgress'];
}

export function describeLive(
  attempt: LinkedAttempt,
  { reminders, trial, trialProgress }: Surroundings,
  parentId: string,
  now: number,
): Live {
  const activity = activityOf(attempt);
  const sitting = describeSitting(attempt, trial, activity, now);
  const opening = { inProgress: sitting.state === 'in_progress', openedAt: activity.openedAt };
  return {
    revision: attempt.revision,
    reminders: reminders.map((reminder) => ({
      id: reminder.id,
      // Two guardians may live apart; each one's words are for the child alone.
      text: reminder.parentId === parentId ? reminder.text : null,
      sentAt: iso(reminder.sentAt),
      // An abandoned paper's clock goes back to its last sign of work.
      atSecond: Math.min(reminder.atSecond, sitting.elapsedSeconds),
      status: reminderStatus(reminder, opening),
    })),
    nextReminderAt: attempt.lastReminderAt === null ? null : iso(attempt.lastReminderAt + REMINDER_WAIT),
    trialProgress,
    ...sitting,
  };
}
