import { stateAt } from '@tracker/core/rules/activity';
import { reminderStatus } from '@tracker/core/rules/reminders';
import type { Db, Row } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { notFound } from '../../platform/http/refusal';
import { activityOf } from '../attempts/queries';

/** Each attempt's reminders, oldest first. */
export async function listReminders(db: Db, attemptIds: readonly string[]): Promise<Row<'reminders'>[][]> {
  const rows = await db
    .selectFrom('reminders')
    .selectAll()
    .where('attemptId', 'in', attemptIds)
    .orderBy('sentAt')
    .execute();
  const byAttempt = groupBy(rows, (row) => row.attemptId);
  return attemptIds.map((id) => byAttempt.get(id) ?? []);
}

/** Those still to be shown. A student finds only their own attempts. */
export async function listWaitingReminders(
  db: Db,
  attemptId: string,
  studentId: string | undefined,
  now: number,
): Promise<Row<'reminders'>[]> {
  const attempt = await db.selectFrom('attempts').selectAll().where('id', '=', attemptId).executeTakeFirst();
  if (!attempt || (studentId !== undefined && attempt.childId !== studentId)) throw notFound('such attempt');
  if (attempt.lastReminderAt === null) return [];
  const sitting = { inProgress: stateAt(attempt, now) === 'in_progress', openedAt: activityOf(attempt).openedAt };
  const [reminders = []] = await listReminders(db, [attemptId]);
  return reminders.filter((reminder) => reminderStatus(reminder, sitting) === 'sent');
}
