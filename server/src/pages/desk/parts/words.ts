import type { AssignmentType, PaperKind, Track } from '@tracker/core/contract/common';
import { counted } from '@tracker/core/rules/counted';
import { nicknameKey } from '@tracker/core/rules/nickname';
import { sydneyDay, sydneyTimeText } from '@tracker/core/rules/sydney';
import type { Option } from '../../../platform/html/fields';

export const TRACKS: Record<Track, string> = {
  oc: 'Opportunity Class (Years 3 and 4)',
  selective: 'Selective (Years 5 and 6)',
};
export const KINDS: Record<PaperKind, string> = {
  trial: 'Trial test',
  homework: 'Homework',
  challenge: 'Weekly challenge',
};
export const WORK_TYPES: Record<AssignmentType, string> = { new: 'New work', revision: 'Revision' };

export const optionsOf = (labels: Record<string, string>): Option[] =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

const DAY = new Intl.DateTimeFormat('en-AU', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
});

export const dayText = (day: string): string => DAY.format(Date.parse(day)).replace(',', '');
export const instantText = (instant: number): string => `${dayText(sydneyDay(instant))}, ${sydneyTimeText(instant)}`;

export const number = new Intl.NumberFormat('en-AU').format;
export const childCount = (count: number): string => counted(count, 'child', 'children');

/** As people sort: "Paper 2" before "Paper 10", and the same on both databases. */
export const inOrder = new Intl.Collator('en-AU', { numeric: true }).compare;

export const isSameName = (a: string, b: string): boolean => nicknameKey(a) === nicknameKey(b);

/** Whether any of some texts holds what was searched for, whatever the case and accents. */
export function searchFor(search = ''): (...texts: string[]) => boolean {
  const key = nicknameKey(search);
  return (...texts) => !key || nicknameKey(texts.join(' ')).includes(key);
}
