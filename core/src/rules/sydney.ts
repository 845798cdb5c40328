import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { LRUCache } from 'lru-cache';
import { addDays, utcDay } from './days';
import { HOUR } from './time';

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

/** The first instant after `day`. */
export const endOfSydneyDay = (day: string): number => sydneyInstant(addDays(day, 1));

export function sydneyDay(instant: number): string {
  const latest = utcDay(instant + LARGEST_OFFSET);
  return instant >= sydneyInstant(latest) ? latest : addDays(latest, -1);
}
