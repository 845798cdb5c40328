import {
  arrange,
  inGroups,
  type AgendaDay,
  type AgendaTask,
  type Arrangement,
  type HomeworkFilter,
} from '@tracker/core/rules/homework-agenda';

import type { LinkedChild } from '@/hooks/children';
import type { Agenda } from '@/hooks/homework';

/** One cell of the list. A day's head carries all of the day's tasks, so that a filter never changes its load. */
export type Entry = { key: string } & (
  | { kind: 'day'; day: AgendaDay; place: keyof Arrangement }
  | { kind: 'child'; firstName: string }
  | { kind: 'task'; task: AgendaTask; startsGroup: boolean }
  | { kind: 'trial'; trial: NonNullable<AgendaTask['trial']>; tasks: [AgendaTask, ...AgendaTask[]] }
  | { kind: 'nothing'; filtered: boolean }
  | { kind: 'past'; tasks: AgendaTask[] }
  | { kind: 'fold'; dayCount: number }
  | { kind: 'earlier' }
);

export interface ListChoices {
  filter: HomeworkFilter;
  /** The day last tapped in the week strip. Like today, it has a place in the list even with no work. */
  picked: string | null;
  unfolded: boolean;
}

export const isHead = (entry: Entry): boolean => entry.kind === 'day' || entry.kind === 'past';

export function arrangeFor({ days, sydney: { today } }: Agenda, { filter, picked }: ListChoices): Arrangement {
  return arrange(days, today, filter, [today, picked ?? today]);
}

/** Siblings in one class share their assignments. */
export const taskKey = ({ childId, assignmentId }: AgendaTask): string => `task ${childId} ${assignmentId}`;

const rowsOf = (tasks: AgendaTask[]): Entry[] =>
  inGroups(tasks).map((group, slot, groups) => {
    const [task] = group;
    const key = `${taskKey(task)} ${task.date}`;
    if (task.trial) return { kind: 'trial', key, trial: task.trial, tasks: group };
    return { kind: 'task', key, task, startsGroup: slot > 0 && groups[slot - 1]?.[0].type !== task.type };
  });

/** The children come in the order of their first tasks, so whoever is late leads. */
const rowsByChild = (tasks: AgendaTask[], children: LinkedChild[], sectionKey: string): Entry[] =>
  [...new Set(tasks.map(({ childId }) => childId))].flatMap((id) => [
    {
      kind: 'child',
      key: `${sectionKey} ${id}`,
      firstName: children.find((child) => child.id === id)?.firstName ?? '',
    },
    ...rowsOf(tasks.filter(({ childId }) => childId === id)),
  ]);

export function listEntries(agenda: Agenda, children: LinkedChild[], choices: ListChoices): Entry[] {
  const wholeDays = new Map(agenda.days.map((day) => [day.date, day]));
  const section = ({ date, tasks }: AgendaDay, place: keyof Arrangement): Entry[] => {
    const whole = wholeDays.get(date);
    const head: Entry = {
      kind: 'day',
      key: `${place} ${date}`,
      day: whole ?? { date, tasks },
      place,
    };
    if (tasks.length === 0) return [head, { kind: 'nothing', key: `nothing ${date}`, filtered: whole !== undefined }];
    return [head, ...(children.length > 1 ? rowsByChild(tasks, children, head.key) : rowsOf(tasks))];
  };

  const { overdue, missed, upcoming, past } = arrangeFor(agenda, choices);
  const entries = [
    ...overdue.flatMap((day) => section(day, 'overdue')),
    ...missed.flatMap((day) => section(day, 'missed')),
    ...upcoming.flatMap((day) => section(day, 'upcoming')),
  ];
  if (past.length > 0 || agenda.earlier) {
    entries.push({ kind: 'past', key: 'past', tasks: past.flatMap(({ tasks }) => tasks) });
  }
  if (past.length > 0) entries.push({ kind: 'fold', key: 'fold', dayCount: past.length });
  if (choices.unfolded) entries.push(...past.flatMap((day) => section(day, 'past')));
  if (agenda.earlier && (choices.unfolded || past.length === 0)) entries.push({ kind: 'earlier', key: 'earlier' });
  return entries;
}
