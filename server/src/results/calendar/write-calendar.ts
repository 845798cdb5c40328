import type { Child } from '@tracker/core/contract/children';
import { addDays } from '@tracker/core/rules/days';
import { HOUR, SECOND } from '@tracker/core/rules/time';
import ical, { ICalEventTransparency } from 'ical-generator';
import type { Db } from '../../platform/db/tables';
import { oneLine } from '../../platform/one-line';
import { digest } from '../../platform/secrets';
import { listTasks } from '../../sitting/work/list-tasks';

/** Each task as a whole-day event, which stays on its Sydney due day in any time zone. It says nothing of how work went. */
export async function writeCalendar(
  db: Db,
  parentId: string,
  children: readonly Child[],
  now: number,
): Promise<string> {
  const calendar = ical({
    name: 'Homework',
    prodId: { company: 'Test Tracker', product: 'Homework' },
    ttl: HOUR / SECOND,
  });
  for (const { id, firstName } of children) {
    for (const { assignmentId, title, type, dueDate, turn } of await listTasks(db, id, now)) {
      // A trial is one event, from its start to its closing time.
      if (turn && turn.position > 1) continue;
      calendar.createEvent({
        // Calendar services keep these, so they hold no student ID.
        id: digest([parentId, id, assignmentId].join(' ')),
        stamp: new Date(now),
        allDay: !turn,
        start: new Date(turn?.trial.opensAt ?? dueDate),
        end: new Date(turn?.trial.closesAt ?? addDays(dueDate, 1)),
        summary: oneLine(`${firstName}: ${turn?.trial.title ?? title}${type === 'revision' ? ' (revision)' : ''}`),
        transparency: ICalEventTransparency.TRANSPARENT,
      });
    }
  }
  return calendar.toString();
}
