import type { AssignmentType, Subject } from '../contract/common';
import type { HomeworkDay, HomeworkItem } from '../contract/homework';
import { isOutstanding, statusAt, type TaskFacts } from './homework';
import { divideHalfUp } from './marking';
import { hasClosed, hasOpened } from './opening-hours';

/** An item as it stands now, however old the reply that it came in. */
export interface AgendaTask extends HomeworkItem {
  date: string;
  outstanding: boolean;
  availability: 'unopened' | 'open' | 'closed';
}

export interface AgendaDay {
  date: string;
  tasks: AgendaTask[];
}

const instantOf = (text: string | null): number | null => (text === null ? null : Date.parse(text));

function taskAt(item: HomeworkItem, day: HomeworkDay, now: number): AgendaTask {
  const facts: TaskFacts = {
    attemptState: item.attemptState,
    opensAt: instantOf(item.opensAt),
    closesAt: instantOf(item.closesAt),
    dueAt: Date.parse(day.dueAt),
    lapsesAt: instantOf(day.lapsesAt),
  };
  return {
    ...item,
    date: day.date,
    status: statusAt(facts, now),
    outstanding: isOutstanding(facts, now),
    availability: hasClosed(facts, now) ? 'closed' : hasOpened(facts, now) ? 'open' : 'unopened',
  };
}

/** Ascending. Where pages repeat a day, its first copy stands. */
export function agendaAt(days: readonly HomeworkDay[], now: number): AgendaDay[] {
  const byDate = new Map([...days].reverse().map((day) => [day.date, day]));
  return [...byDate.values()]
    .sort((a, b) => (a.date < b.date ? -1 : 1))
    .map((day) => ({ date: day.date, tasks: day.items.map((item) => taskAt(item, day, now)) }));
}

/** Still overdue, but closed or from an earlier term. */
export const isMissed = (task: AgendaTask): boolean => task.status === 'overdue' && !task.outstanding;

export interface HomeworkFilter {
  type: AssignmentType | null;
  subject: Subject | null;
  notDone: boolean;
}

export const NO_FILTER: HomeworkFilter = { type: null, subject: null, notDone: false };

export const matches = (task: AgendaTask, { type, subject, notDone }: HomeworkFilter): boolean =>
  (!type || task.type === type) && (!subject || task.subject === subject) && !(notDone && task.status === 'done');

export interface Arrangement {
  /** Past days that hold outstanding work, oldest first, without their missed work. */
  overdue: AgendaDay[];
  /** Today and after, soonest first. */
  upcoming: AgendaDay[];
  /** What is folded away, latest first. */
  past: AgendaDay[];
}

/** Puts each matching task in exactly one place. A day left with none is dropped, unless it is among `kept`. */
export function arrange(
  agenda: readonly AgendaDay[],
  today: string,
  filter: HomeworkFilter,
  kept: readonly string[] = [],
): Arrangement {
  const tasksOn = new Map(agenda.map(({ date, tasks }) => [date, tasks.filter((task) => matches(task, filter))]));
  const { overdue, upcoming, past }: Arrangement = { overdue: [], upcoming: [], past: [] };
  for (const date of [...new Set([...tasksOn.keys(), ...kept])].sort()) {
    const tasks = tasksOn.get(date) ?? [];
    if (tasks.length === 0 && !kept.includes(date)) continue;
    if (date >= today) upcoming.push({ date, tasks });
    else if (!tasks.some((task) => task.outstanding)) past.push({ date, tasks });
    else {
      overdue.push({ date, tasks: tasks.filter((task) => !isMissed(task)) });
      if (tasks.some(isMissed)) past.push({ date, tasks: tasks.filter(isMissed) });
    }
  }
  return { overdue, upcoming, past: past.reverse() };
}

export interface Load {
  done: number;
  total: number;
  /** The time allowed for what can still be done, less what open attempts have used. */
  minutesLeft: number;
  /** The mean of the marked tasks' percents. */
  average: number | null;
}

export function loadOf(tasks: readonly AgendaTask[], secondsUsed: (task: AgendaTask) => number = () => 0): Load {
  const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
  const ahead = tasks.filter((task) => task.outstanding || (task.status === 'to_do' && task.availability !== 'closed'));
  const tenths = tasks.flatMap(({ percent }) => (percent === null ? [] : [Math.round(percent * 10)]));
  return {
    done: tasks.filter(({ status }) => status === 'done').length,
    total: tasks.length,
    minutesLeft: Math.ceil(sum(ahead.map((task) => Math.max(0, task.allowedSeconds - secondsUsed(task)))) / 60),
    average: tenths.length === 0 ? null : divideHalfUp(sum(tenths), tenths.length) / 10,
  };
}

export type DayState = 'free' | 'overdue' | 'in_progress' | 'to_do' | 'missed' | 'done';

/** The most pressing thing about a day. */
export function dayStateOf(tasks: readonly AgendaTask[]): DayState {
  const states = new Set<DayState>(tasks.map((task) => (isMissed(task) ? 'missed' : task.status)));
  const pressingFirst = ['overdue', 'in_progress', 'to_do', 'missed', 'done'] as const;
  return pressingFirst.find((state) => states.has(state)) ?? 'free';
}
