import type { Subject } from '@tracker/core/contract/common';
import { daysBetween } from '@tracker/core/rules/days';

export const SUBJECT_NAMES: Record<Subject, string> = {
  reading: 'Reading',
  maths: 'Mathematical reasoning',
  thinking: 'Thinking skills',
  writing: 'Writing',
};

export const FOLLOWED = 'A parent can follow along while you work.';

export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "question 4", or "questions 2, 4 and 7". */
export const questionList = (indexes: number[]): string =>
  `question${indexes.length === 1 ? '' : 's'} ${new Intl.ListFormat('en-AU').format(indexes.map(String))}`;

export function dueText(dueDate: string, today: string): string {
  const days = daysBetween(today, dueDate);
  if (days === 0) return 'Due today';
  if (days === 1) return 'Due tomorrow';
  const format = { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' } as const;
  return `${days < 0 ? 'Was due' : 'Due'} ${new Date(dueDate).toLocaleDateString('en-AU', format)}`;
}
