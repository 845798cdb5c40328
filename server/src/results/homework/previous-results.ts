import { resultOf } from '@tracker/core/rules/marking';
import { selectInChunks } from '../../platform/db/chunks';
import type { Db } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import type { Task } from '../../sitting/work/list-tasks';

/** For each revision task, the percent of the child's latest marked sitting of its paper before the task's own. */
export async function readPreviousPercents(db: Db, childId: string, tasks: Task[]): Promise<Map<Task, number | null>> {
  const revisions = tasks.filter(({ type }) => type === 'revision');
  const marked = await selectInChunks([...new Set(revisions.map(({ paperId }) => paperId))], (paperIds) =>
    db
      .selectFrom('attempts')
      .select(['paperId', 'submittedAt', 'score', 'outOf'])
      .where('childId', '=', childId)
      .where('paperId', 'in', paperIds)
      .where('score', 'is not', null)
      .orderBy('submittedAt', 'desc')
      .orderBy('id', 'desc')
      .execute(),
  );
  const sittingsOf = groupBy(marked, ({ paperId }) => paperId);
  return new Map(
    revisions.map((task) => {
      const ownSubmission = task.attempt?.submittedAt ?? Infinity;
      const previous = sittingsOf.get(task.paperId)?.find(({ submittedAt }) => (submittedAt ?? 0) < ownSubmission);
      return [task, resultOf({ ...task, score: previous?.score ?? null, outOf: previous?.outOf }).percent];
    }),
  );
}
