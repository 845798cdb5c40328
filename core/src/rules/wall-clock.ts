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
