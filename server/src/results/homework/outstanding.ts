import type { Child, ChildrenReply } from '@tracker/core/contract/children';
import { addDays } from '@tracker/core/rules/days';
import { isOutstanding, lastLapsedDay } from '@tracker/core/rules/homework';
import { sydneyDay } from '@tracker/core/rules/sydney';
import type { TermDays } from '@tracker/core/rules/terms';
import { listTerms } from '../../catalogue/college/queries';
import { prepared } from '../../platform/db/prepared';
import type { Db } from '../../platform/db/tables';
import { together } from '../../platform/db/together';
import { groupBy } from '../../platform/group-by';
import { IS_OPEN } from '../../sitting/attempts/queries';
import { listTasks } from '../../sitting/work/list-tasks';
import { factsOf } from '../../sitting/work/task-facts';

const readBeingSat = prepared((db, { childIds, lapsed }: { childIds: string[]; lapsed: string }) =>
  db
    .selectFrom('attempts')
    .innerJoin('assignments', 'assignments.id', 'attempts.assignmentId')
    .select(['childId', 'dueDate'])
    .where('childId', 'in', childIds)
    .where(IS_OPEN)
    .where('dueDate', '<=', lapsed)
    .orderBy('dueDate'),
);

const listBeingSat = together(async (db, childIds, lapsed: string) =>
  groupBy(await readBeingSat(db, { childIds, lapsed }), ({ childId }) => childId),
);

/** No outstanding work is due before this day, so older terms need not be read. Undefined when any day may hold some. */
export async function outstandingFrom(
  db: Db,
  childId: string,
  terms: readonly TermDays[],
  now: number,
): Promise<string | undefined> {
  const lapsed = lastLapsedDay(terms, sydneyDay(now));
  if (lapsed === undefined) return undefined;
  const [oldestBeingSat] = await listBeingSat(db, childId, lapsed);
  return oldestBeingSat?.dueDate ?? addDays(lapsed, 1);
}

export async function withOutstanding(db: Db, children: Child[], now: number): Promise<ChildrenReply['children']> {
  const terms = await listTerms(db);
  return Promise.all(
    children.map(async (child) => {
      const dueFrom = await outstandingFrom(db, child.id, terms, now);
      const tasks = await listTasks(db, child.id, now, { dueFrom, unfinished: true });
      return { ...child, outstanding: tasks.filter((task) => isOutstanding(factsOf(task, terms), now)).length };
    }),
  );
}
