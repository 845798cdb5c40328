import { counted } from '@tracker/core/rules/counted';
import { addDays, daysBetween } from '@tracker/core/rules/days';
import type { AgendaTask, Dues, Load } from '@tracker/core/rules/homework-agenda';
import { timeText, type WallClock } from '@tracker/core/rules/wall-clock';
import dayjs from 'dayjs';

import type { SydneyTime } from '@/hooks/homework';

export const NO_HOMEWORK = 'No homework set.';

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const withYear = (format: string, date: string, today: string): string =>
  dayjs(date).format(date.slice(0, 4) === today.slice(0, 4) ? format : `${format} YYYY`);

export const longDate = (date: string, today: string): string => withYear('dddd D MMMM', date, today);
export const shortDate = (date: string, today: string): string => withYear('ddd D MMM', date, today);
export const nearDay = (date: string, today: string): string | undefined => NEAR_DAYS[daysBetween(today, date)];

/** "8 – 14 Mar", or "29 Mar – 4 Apr". */
export function weekRange(monday: string, today: string): string {
  const sunday = addDays(monday, 6);
  const first = dayjs(monday).format(monday.slice(0, 7) === sunday.slice(0, 7) ? 'D' : 'D MMM');
  return `${first} – ${withYear('D MMM', sunday, today)}`;
}

export const momentText = ({ day, time }: WallClock, today: string): string =>
  `${shortDate(day, today)}, ${timeText(time)}`;

/** The same, without the day when it is today. */
export const nearMomentText = (moment: WallClock, today: string): string =>
  moment.day === today ? timeText(moment.time) : momentText(moment, today);

/** "Opens at 4:00 pm", "Opens tomorrow", "Opens Thursday", or from a week ahead "Opens Thu 25 Mar". */
function opensText({ day, time }: WallClock, today: string): string {
  const wait = daysBetween(today, day);
  if (wait === 0) return `Opens at ${timeText(time)}`;
  if (wait === 1) return 'Opens tomorrow';
  return `Opens ${wait < 7 ? dayjs(day).format('dddd') : shortDate(day, today)}`;
}

function minutesText(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours > 0 && `${hours} h`, (rest > 0 || hours === 0) && `${rest} min`].filter(Boolean).join(' ');
}

export const allowedText = (task: Pick<AgendaTask, 'allowedSeconds'>): string =>
  minutesText(Math.ceil(task.allowedSeconds / 60));

/** "2 of 3 done, about 40 min left", or with nothing left "3 of 3 done, average 75%". */
export function loadText({ done, total, minutesLeft, average }: Load): string {
  const count = `${done} of ${total} done`;
  if (minutesLeft > 0) return `${count}, about ${minutesText(minutesLeft)} left`;
  return average === null || done < 2 ? count : `${count}, average ${average}%`;
}

export const unbroken = (text: string): string => text.replaceAll(' ', '\u00A0');

/** Able to wrap only after a dot. */
export const dotted = (parts: string[]): string => parts.map(unbroken).join('\u00A0· ');

/** "2 overdue · 1 missed", leaving out whatever there is none of. */
export const countsText = (counts: Record<string, AgendaTask[]>): string =>
  dotted(Object.entries(counts).flatMap(([words, { length }]) => (length > 0 ? [`${length} ${words}`] : [])));

/** What a parent came to learn, in one line. */
export function headline({ outstanding, overdue, today, newlyMissed: missed }: Dues): string {
  if (overdue.length + today.length > 0) return countsText({ overdue, 'due today': today, missed });
  return countsText({ missed, 'coming up': outstanding }) || 'Up to date';
}

/** "20 questions · 25 min". */
export const taskSize = (task: AgendaTask): string =>
  dotted([counted(task.questionCount, 'question'), allowedText(task)]);

/** The start is said once, over the trial's rows. */
function trialNotes(
  { trial, standing, attemptId, missed, closesAt, waitsItsTurn }: AgendaTask,
  { today, at }: SydneyTime,
): string[] {
  if (!trial || attemptId !== null || missed || standing === 'unopened') return [];
  if (waitsItsTurn) return [`After paper ${trial.position - 1}`];
  return closesAt === null ? [] : [`Start by ${nearMomentText(at(closesAt), today)}`];
}

/** What a row adds to its status, where it applies. */
export function taskNotes(task: AgendaTask, { today, at }: SydneyTime): string[] {
  const { kind, standing, opensAt, percent, previousPercent } = task;
  if (task.trial) return trialNotes(task, { today, at });
  return [
    kind === 'challenge' && 'Weekly challenge',
    standing === 'unopened' && opensAt !== null && opensText(at(opensAt), today),
    previousPercent !== null &&
      (percent === null ? `Last time ${previousPercent}%` : `${previousPercent}% → ${percent}%`),
  ].filter((note) => note !== false);
}
