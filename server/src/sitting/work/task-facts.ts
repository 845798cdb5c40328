import { lapseDayOf, type TaskFacts } from '@tracker/core/rules/homework';
import { sydneyInstant } from '@tracker/core/rules/sydney';
import type { TermDays } from '@tracker/core/rules/terms';
import type { Task } from './list-tasks';

export function lapsesAtOf(terms: readonly TermDays[], dueDate: string): number | null {
  const day = lapseDayOf(terms, dueDate);
  return day === null ? null : sydneyInstant(day);
}

export function factsOf(task: Task, terms: readonly TermDays[]): TaskFacts {
  const { opensAt, closesAt, dueAt, dueDate, attempt } = task;
  return {
    opensAt,
    closesAt,
    dueAt,
    lapsesAt: lapsesAtOf(terms, dueDate),
    attemptState: attempt?.state ?? null,
    isInTrial: Boolean(task.trialId),
  };
}
