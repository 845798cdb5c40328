import type { PaperKind } from '../contract/common';
import { addDays, mondayOf } from './days';
import { endOfSydneyDay, sydneyInstant } from './sydney';
import { SECOND } from './time';

export interface AssignmentWindow {
  opensAt: number | null;
  /** The last second that is still in time. */
  closesAt: number | null;
}

export interface ChallengeWeek {
  opensAt: number;
  dueFrom: number;
  remindAt: number;
  closesAt: number;
}

/** The Sydney Monday to Sunday that holds `day`. */
export function challengeWeek(day: string): ChallengeWeek {
  const monday = mondayOf(day);
  const saturday = addDays(monday, 5);
  return {
    opensAt: sydneyInstant(monday),
    dueFrom: sydneyInstant(saturday),
    remindAt: sydneyInstant(saturday, '17:00'),
    closesAt: endOfSydneyDay(addDays(monday, 6)) - SECOND,
  };
}

export function assignmentWindow(
  assignment: AssignmentWindow & { kind: PaperKind; dueDate: string },
): AssignmentWindow {
  const week = assignment.kind === 'challenge' ? challengeWeek(assignment.dueDate) : undefined;
  return {
    opensAt: assignment.opensAt ?? week?.opensAt ?? null,
    closesAt: assignment.closesAt ?? week?.closesAt ?? null,
  };
}

export const hasOpened = ({ opensAt }: AssignmentWindow, now: number): boolean => opensAt === null || now >= opensAt;
export const hasClosed = ({ closesAt }: AssignmentWindow, now: number): boolean =>
  closesAt !== null && now >= closesAt + SECOND;
export const isOpen = (window: AssignmentWindow, now: number): boolean =>
  hasOpened(window, now) && !hasClosed(window, now);
