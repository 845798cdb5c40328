import { DAY, iso } from './time';

// Days are plain `YYYY-MM-DD` strings. Sums on them involve no time zone, so they are safe on any device.

export const utcDay = (instant: number): string => iso(instant).slice(0, 10);
export const addDays = (day: string, count: number): string => utcDay(Date.parse(day) + count * DAY);
export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY;
export const mondayOf = (day: string): string => addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
