import type { HomeworkReply } from '@tracker/core/contract/homework';
import { addDays } from '@tracker/core/rules/days';
import { isNewlyMissed, isOutstanding, lapseDayOf, termSlotOf } from '@tracker/core/rules/homework';
import { sydneyDay } from '@tracker/core/rules/sydney';
import type { Row } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import type { Task } from '../../sitting/work/list-tasks';
import { factsOf } from '../../sitting/work/task-facts';

/** A page of past work ends with its term, or with the day that brings it to this many tasks. */
export const PAST_TASKS_PER_PAGE = 150;

export interface Page {
  /** Each due day with all of its tasks, ascending. */
  days: [date: string, tasks: Task[]][];
  earlier: HomeworkReply['earlier'];
}

/**
 * The first page is this term's work and all that is to come, with any older day that holds outstanding or
 * newly missed work. With `before`, `tasks` are those due before it, and the page is the latest term among them.
 */
export function choosePage(tasks: Task[], terms: Row<'terms'>[], now: number, before?: string): Page {
  const today = sydneyDay(now);
  const latestFirst = [...groupBy(tasks, ({ dueDate }) => dueDate)].reverse();
  const latestSlot = termSlotOf(terms, latestFirst[0]?.[0] ?? today);
  const isInTerm = (date: string): boolean => {
    if (before !== undefined) return termSlotOf(terms, date) === latestSlot;
    const lapseDay = lapseDayOf(terms, date);
    return lapseDay === null || today < lapseDay;
  };
  const isInHeadline = (task: Task): boolean => {
    const facts = factsOf(task, terms);
    return isOutstanding(facts, now) || isNewlyMissed(facts, now);
  };

  const days: Page['days'] = [];
  let earlier: Page['earlier'] = null;
  let room = PAST_TASKS_PER_PAGE;
  for (const day of latestFirst) {
    const [date, due] = day;
    if (!earlier && room > 0 && isInTerm(date)) {
      days.push(day);
      if (before !== undefined || date < today) room -= due.length;
    } else if (before === undefined && due.some(isInHeadline)) {
      days.push(day);
    } else {
      earlier ??= { before: addDays(date, 1), termLabel: terms[termSlotOf(terms, date)]?.label ?? null };
    }
  }
  return { days: days.reverse(), earlier };
}
