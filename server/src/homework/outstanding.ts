import type { Child, ChildrenReply } from '@tracker/core/contract/children';
import { isOutstanding } from '@tracker/core/rules/homework';
import { listTerms } from '../college/queries';
import type { Db } from '../db/tables';
import { listTasks } from './list-tasks';
import { factsOf } from './task-facts';

export async function withOutstanding(db: Db, children: Child[], now: number): Promise<ChildrenReply['children']> {
  const terms = await listTerms(db);
  return Promise.all(
    children.map(async (child) => {
      const tasks = await listTasks(db, child.id, now, { unfinished: true });
      return { ...child, outstanding: tasks.filter((task) => isOutstanding(factsOf(task, terms), now)).length };
    }),
  );
}
