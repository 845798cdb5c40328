import type { Sheet } from '@tracker/core/contract/student';
import { ABANDONED_AFTER } from '@tracker/core/rules/activity';
import { iso } from '@tracker/core/rules/time';
import type { Unsent } from './unsent';

/** A trial paper is never abandoned. */
export const abandons = (gap: number, { cutOffAt }: Sheet): boolean => !cutOffAt && gap >= ABANDONED_AFTER;

export const isWork = ({ type }: Pick<Unsent, 'type'>): boolean => type !== 'idle';

/** The paper's clock as the server will have it after work at these times, so that it is right with no network too. */
export function afterWork(sheet: Sheet, times: readonly string[]): Sheet {
  const offTheClock = (gap: number): number => (abandons(gap, sheet) ? gap : 0);
  let lastWorkAt = Date.parse(sheet.lastWorkAt);
  let zeroAt = Date.parse(sheet.clockZeroAt) - offTheClock(Date.parse(sheet.serverNow) - lastWorkAt);
  for (const at of times.map(Date.parse)) {
    zeroAt += offTheClock(at - lastWorkAt);
    lastWorkAt = Math.max(lastWorkAt, at);
  }
  return { ...sheet, serverNow: iso(lastWorkAt), lastWorkAt: iso(lastWorkAt), clockZeroAt: iso(zeroAt) };
}

export const workTimes = (events: readonly Unsent[]): string[] => events.filter(isWork).map(({ at }) => at);
