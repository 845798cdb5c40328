import { dayInput, type PaperKind } from '@tracker/core/contract/common';
import { challengeWeek } from '@tracker/core/rules/assignment-window';
import { addDays, daysBetween } from '@tracker/core/rules/days';
import { endOfSydneyDay, sydneyDay, sydneyInstant } from '@tracker/core/rules/sydney';
import { SECOND } from '@tracker/core/rules/time';
import { z } from 'zod';
import { invalid } from '../../../platform/http/refusal';
import type { Work } from './queries';

export type Days = Pick<Work, 'dueDate' | 'opensAt' | 'closesAt'>;

const optionalDay = z.union([z.literal(''), dayInput]).default('');

export const typedDays = z.object({ dueDate: dayInput, opensAt: optionalDay, closesAt: optionalDay });

export const dayOrBlank = (instant: number | null): string => (instant === null ? '' : sydneyDay(instant));

const dueDayOf = (kind: PaperKind, day: string): string => (kind === 'challenge' ? challengeWeek(day).sunday : day);

/** The desk deals in days. A time of day that the course API gave is kept while its day is. */
function instantOf(day: string, stored: number | null | undefined, ofDay: (day: string) => number): number | null {
  if (!day) return null;
  return stored && sydneyDay(stored) === day ? stored : ofDay(day);
}

export function daysTyped(kind: PaperKind, typed: z.infer<typeof typedDays>, stored?: Days): Days {
  const dueDate = dueDayOf(kind, typed.dueDate);
  if (typed.opensAt > dueDate) throw invalid('must not be after the due day').about('opensAt');
  if (typed.closesAt && typed.closesAt < dueDate) throw invalid('must not be before the due day').about('closesAt');
  return {
    dueDate,
    opensAt: instantOf(typed.opensAt, stored?.opensAt, sydneyInstant),
    closesAt: instantOf(typed.closesAt, stored?.closesAt, (day) => endOfSydneyDay(day) - SECOND),
  };
}

const WALL_TIME = new Intl.DateTimeFormat('en-AU', {
  timeStyle: 'medium',
  hourCycle: 'h23',
  timeZone: 'Australia/Sydney',
});

/** By Sydney's clocks, so that a day's last second stays its last when they change. */
const later = (instant: number | null, days: number): number | null =>
  instant === null ? null : sydneyInstant(addDays(sydneyDay(instant), days), WALL_TIME.format(instant));

export const daysShifted = ({ dueDate, opensAt, closesAt }: Days, days: number): Days => ({
  dueDate: addDays(dueDate, days),
  opensAt: later(opensAt, days),
  closesAt: later(closesAt, days),
});

/** An extension must not shut children out meanwhile, so the opening moves only if it has to, or with a challenge's week. */
export function daysMoved(work: Days & Pick<Work, 'kind'>, day: string): Days {
  const shifted = daysShifted(work, daysBetween(work.dueDate, dueDayOf(work.kind, day)));
  const lastChance = Math.min(endOfSydneyDay(shifted.dueDate), shifted.closesAt ?? Infinity);
  const keepsOpening = work.kind !== 'challenge' && (work.opensAt ?? 0) < lastChance;
  return keepsOpening ? { ...shifted, opensAt: work.opensAt } : shifted;
}
