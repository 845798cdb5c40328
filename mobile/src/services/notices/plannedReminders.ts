import type { Me } from '@tracker/core/contract/accounts';
import type { ChildrenReply } from '@tracker/core/contract/children';
import type { TodayReply } from '@tracker/core/contract/today';
import { trialReminderWords } from '@tracker/core/rules/notice-words';
import { DAY, MINUTE } from '@tracker/core/rules/time';
import { timeText, wallClock } from '@tracker/core/rules/wall-clock';
import dayjs from 'dayjs';

import { api, path } from '../http';
import { serverNow } from '../serverClock';
import { deadlineId, withLedger, writeLedger } from './ledger';
import { toMessage, type NoticeMessage } from './message';
import { systemNotices } from './systemNotices';

/** A reminder that has fired is remembered until the server's own copy can no longer be raised. */
const REMEMBERED_FOR = 7 * DAY;
/** Time enough to get a child to the computer. */
const BEFORE_A_TRIAL = 15 * MINUTE;

interface Reminder {
  message: NoticeMessage;
  at: number;
}

type Child = ChildrenReply['children'][number];

function challengeReminders({ id: childId, firstName }: Child, { challenge }: TodayReply): Reminder[] {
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

function trialReminders({ id: childId, firstName }: Child, { trials, sydneyOffsets }: TodayReply): Reminder[] {
  return trials
    .filter(({ releasedAt }) => releasedAt === null)
    .map(({ id, title, opensAt }) => {
      const { day, time } = wallClock(sydneyOffsets, Date.parse(opensAt));
      const words = trialReminderWords(firstName, title, `${dayjs(day).format('ddd D MMM')}, ${timeText(time)}`);
      // With its start in the id, a trial that is moved after its reminder has fired gets another.
      const about = { id: `trial/${childId}/${id}/${opensAt}`, childId, attemptId: null, isUnheard: false };
      return { message: { type: 'trial_reminder', ...about, ...words }, at: Date.parse(opensAt) - BEFORE_A_TRIAL };
    });
}

/** Each kind, with the preference that turns it on. */
const KINDS = [
  { pref: 'challengeDeadline', remindersIn: challengeReminders },
  { pref: 'paperStarted', remindersIn: trialReminders },
] as const;

type Family = Pick<Me, 'prefs'> & ChildrenReply;

async function fetchFamily(): Promise<Family> {
  const [{ prefs }, { children }] = await Promise.all([api.get<Me>('/me'), api.get<ChildrenReply>('/children')]);
  return { prefs, children };
}

async function wantedReminders(known: Family | undefined): Promise<Reminder[]> {
  if ((await systemNotices.permission()) !== 'granted') return [];
  const { prefs, children } = known ?? (await fetchFamily());
  const kinds = KINDS.filter(({ pref }) => prefs[pref]);
  if (kinds.length === 0) return [];
  const remindersFor = async (child: Child): Promise<Reminder[]> => {
    const today = await api.get<TodayReply>(path`/children/${child.id}/today`);
    return kinds.flatMap(({ remindersIn }) => remindersIn(child, today));
  };
  return (await Promise.all(children.map(remindersFor))).flat();
}

/** Hands reminders to the system ahead of time, since the app may be closed then, and withdraws outdated ones. */
export async function planReminders(family?: Family, signal?: AbortSignal): Promise<void> {
  if (!systemNotices.canSchedule) return;
  const wanted = await wantedReminders(family);
  await withLedger(async (ledger) => {
    // A later plan has replaced this one.
    if (signal?.aborted) return;
    const now = serverNow();
    const scheduled: Record<string, number> = {};
    for (const [id, at] of Object.entries(ledger.scheduled)) {
      if (at > now) await systemNotices.cancel(id);
      else if (now - at < REMEMBERED_FOR) scheduled[id] = at;
      if (!wanted.some(({ message }) => message.id === id)) await systemNotices.dismiss(id);
    }
    for (const { message, at } of wanted.filter(({ message, at }) => at > now && !(message.id in scheduled))) {
      await systemNotices.schedule(message, Date.now() + at - now);
      scheduled[message.id] = at;
    }
    await writeLedger({ ...ledger, scheduled });
  });
}
