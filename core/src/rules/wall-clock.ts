import type { UtcOffset } from '../contract/homework';
import { iso, MINUTE } from './time';

export interface WallClock {
  day: string;
  /** `HH:mm` */
  time: string;
}

/** What clocks show at `instant` under these ascending offsets. It needs no time-zone data, so a phone can run it. */
export function wallClock(offsets: readonly UtcOffset[], instant: number): WallClock {
  const offset = offsets.filter(({ from }) => Date.parse(from) <= instant).at(-1) ?? offsets[0];
  const shown = iso(instant + (offset?.minutes ?? 0) * MINUTE);
  return { day: shown.slice(0, 10), time: shown.slice(11, 16) };
}

/** "16:05" is "4:05 pm". Not through dayjs, which would move a time that the phone's own zone skips. */
export function timeText(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}
