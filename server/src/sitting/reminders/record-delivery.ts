import type { Write } from '../../platform/db/store';
import { notFound } from '../../platform/http/refusal';
import { touchAttempts } from '../attempts/touch-attempts';

export async function recordDelivery(write: Write, reminderId: string, studentId: string | undefined): Promise<void> {
  const reminder = await write.db
    .selectFrom('reminders')
    .innerJoin('attempts', 'attempts.id', 'reminders.attemptId')
    .select(['attemptId', 'childId', 'deliveredAt'])
    .where('reminders.id', '=', reminderId)
    .executeTakeFirst();
  if (!reminder || (studentId !== undefined && reminder.childId !== studentId)) throw notFound('such reminder');
  if (reminder.deliveredAt !== null) return;
  await write.db.updateTable('reminders').set({ deliveredAt: write.now }).where('id', '=', reminderId).execute();
  await touchAttempts(write, [reminder.attemptId]);
}
