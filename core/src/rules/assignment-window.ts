import { LRUCache } from 'lru-cache';
import type { PaperKind } from '../contract/common';
import { addDays, mondayOf } from './days';
import type { AssignmentWindow } from './opening-hours';
import { endOfSydneyDay, sydneyInstant } from './sydney';
import { SECOND } from './time';

export { hasClosed, hasOpened, isOpen, type AssignmentWindow } from './opening-hours';

export interface ChallengeWeek {
  sunday: string;
  opensAt: number;
  dueFrom: number;
  remindAt: number;
  closesAt: number;
}

function findWeek(day: string): ChallengeWeek {
  const monday = mondayOf(day);
  const saturday = addDays(monday, 5);
  const sunday = addDays(monday, 6);
  return {
    sunday,
    opensAt: sydneyInstant(monday),
    dueFrom: sydneyInstant(saturday),
    remindAt: sydneyInstant(saturday, '17:00'),
    closesAt: endOfSydneyDay(sunday) - SECOND,
  };
}

// A reply may need hundreds of days, and every child of a college needs the same ones.
const weeks = new LRUCache<string, ChallengeWeek>({ max: 5_000, memoMethod: findWeek });

/** The Sydney Monday to Sunday that holds `day`. */
export const challengeWeek = (day: string): Readonly<ChallengeWeek> => weeks.memo(day);

export interface AssignmentTimes extends AssignmentWindow {
  dueDate: string;
  /** The first instant after the due day. */
  dueAt: number;
}

/** The times in force. A challenge is due on its week's Sunday however it was set, and by default open for that week. */
export function assignmentTimes(assignment: AssignmentWindow & { kind: PaperKind; dueDate: string }): AssignmentTimes {
  const week = assignment.kind === 'challenge' ? challengeWeek(assignment.dueDate) : undefined;
  const dueDate = week?.sunday ?? assignment.dueDate;
  return {
    dueDate,
    dueAt: endOfSydneyDay(dueDate),
    opensAt: assignment.opensAt ?? week?.opensAt ?? null,
    closesAt: assignment.closesAt ?? week?.closesAt ?? null,
  };
}
