import type { AttemptState } from '../contract/common';
import type { HomeworkStatus } from '../contract/homework';
import { isFinished } from './activity';
import type { Spell } from './board-membership';
import { hasOpened, type AssignmentWindow } from './opening-hours';
import type { TermDays } from './terms';
import { DAY, SECOND } from './time';

// The server and the phone both run these, so a cached task changes on time with no network.

export interface TaskFacts extends AssignmentWindow {
  /** The first instant after the due day. */
  dueAt: number;
  /** When the task becomes part of an earlier term. */
  lapsesAt: number | null;
  /** Of the attempt that counts. */
  attemptState: AttemptState | null;
  /** A trial's paper has its own clock, which may run past midnight. It is overdue only once it is missed. */
  isInTrial?: boolean;
}

/** For this long, a headline names work that was missed. */
export const NEWLY_MISSED_FOR = 7 * DAY;

const isDone = ({ attemptState }: TaskFacts): boolean => attemptState !== null && isFinished(attemptState);

/** When unsat work closes or becomes part of an earlier term. Work that is done, or being sat, is never missed. */
function missedFrom(task: TaskFacts): number {
  if (task.attemptState === 'in_progress' || isDone(task)) return Infinity;
  return Math.min((task.closesAt ?? Infinity) + SECOND, task.lapsesAt ?? Infinity);
}

export const isMissed = (task: TaskFacts, now: number): boolean => now >= missedFrom(task);

export const isNewlyMissed = (task: TaskFacts, now: number): boolean =>
  isMissed(task, now) && !isMissed(task, now - NEWLY_MISSED_FOR);

/** Missed work is overdue, even where it closed before its due day ended. */
export function statusAt(task: TaskFacts, now: number): HomeworkStatus {
  if (isDone(task)) return 'done';
  if ((now >= task.dueAt && !task.isInTrial) || isMissed(task, now)) return 'overdue';
  return task.attemptState === 'in_progress' ? 'in_progress' : 'to_do';
}

/** Work that the child is doing, or could and should start now. */
export const isOutstanding = (task: TaskFacts, now: number): boolean =>
  task.attemptState === 'in_progress' || (!isDone(task) && hasOpened(task, now) && !isMissed(task, now));

/** Handed in after the due day had ended, for homework and the challenge alike. A trial has its own clock. */
export const isLate = (task: {
  dueAt: number;
  trialId?: string | null;
  attempt?: Pick<TaskAttempt, 'submittedAt'>;
}): boolean => !task.trialId && (task.attempt?.submittedAt ?? -Infinity) >= task.dueAt;

export interface TaskAttempt {
  id: string;
  /** As `stateAt` gives it. */
  state: AttemptState;
  startedAt: number;
  submittedAt: number | null;
}

const bySubmission = (a: TaskAttempt, b: TaskAttempt): number =>
  (a.submittedAt ?? 0) - (b.submittedAt ?? 0) || (a.id < b.id ? -1 : 1);

/** The first finished attempt, or else the latest open one. An abandoned attempt counts as none. */
export function attemptThatCounts<Attempt extends TaskAttempt>(attempts: readonly Attempt[]): Attempt | undefined {
  return (
    attempts.filter(({ state }) => isFinished(state)).sort(bySubmission)[0] ??
    attempts
      .filter(({ state }) => state === 'in_progress')
      .sort((a, b) => b.startedAt - a.startedAt || bySubmission(a, b))[0]
  );
}

/** Whether a class's work was asked of a child during this spell in it: not if it was set and past due beforehand. */
export function wasSetDuring(
  { joinedAt, leftAt }: Omit<Spell, 'classId'>,
  work: { createdAt: number; dueAt: number },
): boolean {
  if (work.createdAt < joinedAt && work.dueAt <= joinedAt) return false;
  return leftAt === null || (work.createdAt <= leftAt && work.dueAt <= leftAt);
}

/**
 * The position of the term that a due day is filed under. Holiday work goes with the term that follows, so
 * that it is not folded away the morning after it was due; past the last term that is `ascending.length`.
 */
export function termSlotOf(ascending: readonly TermDays[], dueDate: string): number {
  const slot = ascending.findIndex((term) => dueDate <= term.endsOn);
  return slot === -1 ? ascending.length : slot;
}

/** The first day on which work due on `dueDate` is from an earlier term; null until a later term is set. */
export const lapseDayOf = (ascending: readonly TermDays[], dueDate: string): string | null =>
  ascending[termSlotOf(ascending, dueDate) + 1]?.startsOn ?? null;

/** The last due day whose work is from an earlier term on `today`; undefined while none is. */
export const lastLapsedDay = (ascending: readonly TermDays[], today: string): string | undefined =>
  ascending.filter((term) => term.startsOn <= today).at(-2)?.endsOn;
