import { LRUCache } from 'lru-cache';
import type { PaperKind } from '../contract/common';
import { addDays, mondayOf } from './days';
import type { AssignmentWindow } from './opening-hours';
import { endOfSydneyDay, sydneyInstant } from './sydney';
import { SECOND } from './time';

export { hasClosed, hasOpened, isOpen, type AssignmentWindow } from './opening-hours';

export interface ChallengeWeek {
  opensAt: number;
  dueFrom: number;
  remindAt: number;
  closesAt: number;
}

function findWeek(day: string): ChallengeWeek {
  const monday = mondayOf(day);
  const saturday = addDays(monday, 5);
  return {
    opensAt: sydneyInstant(monday),
    dueFrom: sydneyInstant(saturday),
    remindAt: sydneyInstant(saturday, '17:00'),
    closesAt: endOfSydneyDay(addDays(monday, 6)) - SECOND,
  };
}

// A reply may need a hundred weeks, and every child of a college needs the same ones.
const weeks = new LRUCache<string, ChallengeWeek>({ max: 5_000, memoMethod: findWeek });

/** The Sydney Monday to Sunday that holds `day`. */
export const challengeWeek = (day: string): Readonly<ChallengeWeek> => weeks.memo(day);

export function assignmentWindow(
  assignment: AssignmentWindow & { kind: PaperKind; dueDate: string },
): AssignmentWindow {
  const week = assignment.kind === 'challenge' ? challengeWeek(assignment.dueDate) : undefined;
  return {
    opensAt: assignment.opensAt ?? week?.opensAt ?? null,
    closesAt: assignment.closesAt ?? week?.closesAt ?? null,
  };
}
