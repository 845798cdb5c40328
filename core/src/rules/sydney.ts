import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { LRUCache } from 'lru-cache';
import type { UtcOffset } from '../contract/homework';
import { addDays, utcDay } from './days';
import { HOUR, iso, MINUTE } from './time';

// Not for the phone: dayjs's timezone plugin is unreliable on Hermes, so replies carry instants and plain days.
dayjs.extend(utc);
dayjs.extend(timezone);

const LARGEST_OFFSET = 11 * HOUR;

// One conversion costs about as much as a whole request, and a reply may need hundreds.
const instants = new LRUCache<string, number>({
  max: 20_000,
  memoMethod: (wallTime) => dayjs.tz(wallTime, 'Australia/Sydney').valueOf(),
});

/** The instant at which Sydney's clocks show `time` on `day`. */
export const sydneyInstant = (day: string, time = '00:00'): number => instants.memo(`${day} ${time}`);

const dayEnds = new LRUCache<string, number>({ max: 5_000, memoMethod: (day) => sydneyInstant(addDays(day, 1)) });

/** The first instant after `day`. */
export const endOfSydneyDay = (day: string): number => dayEnds.memo(day);

export function sydneyDay(instant: number): string {
  const latest = utcDay(instant + LARGEST_OFFSET);
  return instant >= sydneyInstant(latest) ? latest : addDays(latest, -1);
}

/** As a form's `datetime-local` holds it: "2027-03-13T09:00". */
export const sydneyWallTime = (instant: number): string =>
  dayjs(instant).tz('Australia/Sydney').format('YYYY-MM-DDTHH:mm');

const offsetAtMidnight = (day: string): number => Date.parse(day) - sydneyInstant(day);

const offsetsByYear = new LRUCache<number, UtcOffset[]>({
  max: 250,
  memoMethod(year) {
    let day = `${year}-01-01`;
    const offsets = [{ from: iso(Date.parse(day)), minutes: offsetAtMidnight(day) / MINUTE }];
    for (; day.startsWith(String(year)); day = addDays(day, 1)) {
      const [before, after] = [offsetAtMidnight(day), offsetAtMidnight(addDays(day, 1))];
      // Clocks change at 2 am standard time, in both directions.
      const from = Date.parse(day) + 2 * HOUR - Math.min(before, after);
      if (before !== after) offsets.push({ from: iso(from), minutes: after / MINUTE });
    }
    return offsets;
  },
});

/** Sydney's offsets, ascending, through each year that holds one of `moments`: what `wallClock` needs on a phone. */
export function sydneyOffsets(moments: readonly number[]): UtcOffset[] {
  const years = new Set(moments.map((moment) => new Date(moment).getUTCFullYear()));
  return [...years].sort((a, b) => a - b).flatMap((year) => offsetsByYear.memo(year));
}

const TIME_OF_DAY = new Intl.DateTimeFormat('en-AU', { timeStyle: 'short', timeZone: 'Australia/Sydney' });

/** "4:41 pm". */
export const sydneyTimeText = (instant: number): string => TIME_OF_DAY.format(instant);
