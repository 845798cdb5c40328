import type { AssignmentType, Subject } from '../contract/common';
import type { HomeworkDay, HomeworkItem, HomeworkStatus } from '../contract/homework';
import { addDays } from './days';
import { isMissed, isNewlyMissed, isOutstanding, statusAt, type TaskFacts } from './homework';
import { divideHalfUp } from './marking';
import { hasClosed, hasOpened } from './opening-hours';

/** The one word for a task on every screen. */
export type Standing = HomeworkStatus | 'missed' | 'unopened';

/** An item as it stands now, however old the reply that it came in. */
export interface AgendaTask extends HomeworkItem {
  childId: string;
  date: string;
  standing: Standing;
  outstanding: boolean;
  newlyMissed: boolean;
  availability: 'unopened' | 'open' | 'closed';
  /** A trial's paper that follows one not yet handed in. Its `closesAt` is then that earlier paper's. */
  waitsItsTurn: boolean;
}

export interface AgendaDay {
  date: string;
  tasks: AgendaTask[];
}

const instantOf = (text: string | null): number | null => (text === null ? null : Date.parse(text));

function taskAt(childId: string, item: HomeworkItem, day: HomeworkDay, now: number): AgendaTask {
  const facts: TaskFacts = {
    attemptState: item.attemptState,
    opensAt: instantOf(item.opensAt),
    closesAt: instantOf(item.closesAt),
    dueAt: Date.parse(day.dueAt),
    isInTrial: Boolean(item.trial),
    lapsesAt: instantOf(day.lapsesAt),
  };
  const [status, missed, opened] = [statusAt(facts, now), isMissed(facts, now), hasOpened(facts, now)];
  const isUnstarted = status !== 'done' && item.attemptState !== 'in_progress';
  const { trial } = item;
  const previous =
    trial && day.items.find((each) => each.trial?.id === trial.id && each.trial.position === trial.position - 1);
  return {
    ...item,
    childId,
    date: day.date,
    status,
    missed,
    standing: missed ? 'missed' : isUnstarted && !opened ? 'unopened' : status,
    outstanding: isOutstanding(facts, now),
    newlyMissed: isNewlyMissed(facts, now),
    availability: hasClosed(facts, now) ? 'closed' : opened ? 'open' : 'unopened',
    waitsItsTurn: isUnstarted && !missed && Boolean(previous) && previous?.status !== 'done',
  };
}

/** One page of one child's homework. */
export interface AgendaPage {
  childId: string;
  days: readonly HomeworkDay[];
}

/** Ascending, with a day's tasks in the order of their pages. Where a child's pages repeat a day, its first copy stands. */
export function agendaAt(pages: readonly AgendaPage[], now: number): AgendaDay[] {
  const tasksOn = new Map<string, AgendaTask[]>();
  for (const { childId, days } of pages) {
    for (const day of days) {
      const tasks = tasksOn.get(day.date) ?? [];
      if (tasks.some((task) => task.childId === childId)) continue;
      tasksOn.set(day.date, [...tasks, ...day.items.map((item) => taskAt(childId, item, day, now))]);
    }
  }
  return [...tasksOn].map(([date, tasks]) => ({ date, tasks })).sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** What every count is the length of, soonest due first. */
export interface Dues {
  outstanding: AgendaTask[];
  /** This and the next three divide `outstanding` between them. */
  overdue: AgendaTask[];
  today: AgendaTask[];
  tomorrow: AgendaTask[];
  later: AgendaTask[];
  newlyMissed: AgendaTask[];
  /** Due by tomorrow, but not outstanding until it opens. */
  opensSoon: AgendaTask[];
}

export function duesOf(agenda: readonly AgendaDay[], today: string): Dues {
  const tasks = agenda.flatMap((day) => day.tasks);
  const outstanding = tasks.filter((task) => task.outstanding);
  const tomorrow = addDays(today, 1);
  return {
    outstanding,
    overdue: outstanding.filter(({ date }) => date < today),
    today: outstanding.filter(({ date }) => date === today),
    tomorrow: outstanding.filter(({ date }) => date === tomorrow),
    later: outstanding.filter(({ date }) => date > tomorrow),
    newlyMissed: tasks.filter((task) => task.newlyMissed),
    opensSoon: tasks.filter(({ date, standing }) => standing === 'unopened' && date <= tomorrow),
  };
}

export interface HomeworkFilter {
  type: AssignmentType | null;
  subject: Subject | null;
  notDone: boolean;
}

export const NO_FILTER: HomeworkFilter = { type: null, subject: null, notDone: false };

export const matches = (task: AgendaTask, { type, subject, notDone }: HomeworkFilter): boolean =>
  (!type || task.type === type) && (!subject || task.subject === subject) && !(notDone && task.status === 'done');

export interface Arrangement {
  /** Past days that hold outstanding work, oldest first. That work leads, and what was missed long ago is left out. */
  overdue: AgendaDay[];
  /** The other past days that the headline names, for their newly missed work; likewise. */
  missed: AgendaDay[];
  /** Today and after, soonest first. */
  upcoming: AgendaDay[];
  /** What is folded away, latest first. */
  past: AgendaDay[];
}

/** A child's papers of one trial make a group, and any other task is a group of one. The order is kept. */
export function inGroups(tasks: readonly AgendaTask[]): [AgendaTask, ...AgendaTask[]][] {
  const groups = new Map<unknown, [AgendaTask, ...AgendaTask[]]>();
  for (const task of tasks) {
    const key = task.trial ? `${task.childId} ${task.trial.id}` : task;
    groups.set(key, [...(groups.get(key) ?? []), task] as [AgendaTask, ...AgendaTask[]]);
  }
  return [...groups.values()];
}

const urgencyOf = (tasks: readonly AgendaTask[]): number =>
  Math.max(0, ...tasks.map((task) => (task.outstanding ? 2 : Number(task.newlyMissed))));
const isLongMissed = (group: readonly AgendaTask[]): boolean =>
  urgencyOf(group) === 0 && group.some(({ missed }) => missed);

/** Puts each matching task in exactly one place, and a trial's together. A day left with none is dropped, unless it is among `kept`. */
export function arrange(
  agenda: readonly AgendaDay[],
  today: string,
  filter: HomeworkFilter,
  kept: readonly string[] = [],
): Arrangement {
  const tasksOn = new Map(agenda.map(({ date, tasks }) => [date, tasks.filter((task) => matches(task, filter))]));
  const { overdue, missed, upcoming, past }: Arrangement = { overdue: [], missed: [], upcoming: [], past: [] };
  for (const date of [...new Set([...tasksOn.keys(), ...kept])].sort()) {
    const tasks = tasksOn.get(date) ?? [];
    if (tasks.length === 0 && !kept.includes(date)) continue;
    if (date >= today) upcoming.push({ date, tasks });
    else if (urgencyOf(tasks) === 0) past.push({ date, tasks });
    else {
      const groups = inGroups(tasks);
      const pinned = groups.filter((group) => !isLongMissed(group)).sort((a, b) => urgencyOf(b) - urgencyOf(a));
      (tasks.some((task) => task.outstanding) ? overdue : missed).push({ date, tasks: pinned.flat() });
      if (groups.some(isLongMissed)) past.push({ date, tasks: groups.filter(isLongMissed).flat() });
    }
  }
  return { overdue, missed, upcoming, past: past.reverse() };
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
  const ahead = tasks.filter((task) => task.outstanding || task.standing === 'unopened');
  const tenths = tasks.flatMap(({ percent }) => (percent === null ? [] : [Math.round(percent * 10)]));
  return {
    done: tasks.filter(({ status }) => status === 'done').length,
    total: tasks.length,
    minutesLeft: Math.ceil(sum(ahead.map((task) => Math.max(0, task.allowedSeconds - secondsUsed(task)))) / 60),
    average: tenths.length === 0 ? null : divideHalfUp(sum(tenths), tenths.length) / 10,
  };
}

export type DayState = Standing | 'free';

/** The most pressing thing about a day. */
export function dayStateOf(tasks: readonly AgendaTask[]): DayState {
  const pressingFirst = ['overdue', 'in_progress', 'to_do', 'unopened', 'missed', 'done'] as const;
  return pressingFirst.find((state) => tasks.some(({ standing }) => standing === state)) ?? 'free';
}
