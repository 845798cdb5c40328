import type { Me } from '@tracker/core/contract/accounts';
import type { ChildrenReply } from '@tracker/core/contract/children';
import type { TodayReply } from '@tracker/core/contract/today';
import { DAY } from '@tracker/core/rules/time';

import { api, path } from '../http';
import { serverNow } from '../serverClock';
import { deadlineId, withLedger, writeLedger } from './ledger';
import { toMessage, type NoticeMessage } from './message';
import { systemNotices } from './systemNotices';

/** A reminder that has fired is remembered until the server's own copy can no longer be raised. */
const REMEMBERED_FOR = 7 * DAY;

interface Reminder {
  message: NoticeMessage;
  at: number;
}

async function reminderFor({ id: childId, firstName }: ChildrenReply['children'][number]): Promise<Reminder[]> {
  const { challenge } = await api.get<TodayReply>(path`/children/${childId}/today`);
  if (!challenge || challenge.status === 'done') return [];
  const id = deadlineId(childId, challenge.assignmentId);
  const about = {
    childId,
    childFirstName: firstName,
    paperTitle: challenge.title,
    attemptId: null,
    unheardSince: null,
  };
  return [{ message: toMessage({ id, type: 'challenge_deadline', ...about }), at: Date.parse(challenge.remindAt) }];
}

async function wantedReminders(): Promise<Reminder[]> {
  if ((await systemNotices.permission()) !== 'granted') return [];
  const [{ prefs }, { children }] = await Promise.all([api.get<Me>('/me'), api.get<ChildrenReply>('/children')]);
  return prefs.challengeDeadline ? (await Promise.all(children.map(reminderFor))).flat() : [];
}

/** Hands Saturday's reminders to the system ahead of time, since the app may be closed then, and withdraws spent ones. */
export async function scheduleDeadlineReminders(): Promise<void> {
  if (!systemNotices.canSchedule) return;
  const wanted = await wantedReminders();
  await withLedger(async (ledger) => {
    const now = serverNow();
    const scheduled: Record<string, number> = {};
    for (const [id, at] of Object.entries(ledger.scheduled)) {
      if (at > now) await systemNotices.cancel(id);
      else if (now - at < REMEMBERED_FOR) scheduled[id] = at;
    }
    for (const { message, at } of wanted.filter(({ message, at }) => at > now && !(message.id in scheduled))) {
      await systemNotices.schedule(message, Date.now() + at - now);
      scheduled[message.id] = at;
    }
    await writeLedger({ ...ledger, scheduled });
  });
}
