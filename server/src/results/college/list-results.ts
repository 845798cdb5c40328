import { RESULTS_PER_PAGE, type ResultsQuery, type ResultsReply } from '@tracker/core/contract/results';
import { stateAt } from '@tracker/core/rules/activity';
import { resultOf } from '@tracker/core/rules/marking';
import { iso } from '@tracker/core/rules/time';
import { findById } from '../../platform/db/find';
import type { Db } from '../../platform/db/tables';
import { attemptsOf } from './queries';

/** The cursor is the last row's place in the order, not its id, so it still works once that child has been erased. */
export async function listResults(
  db: Db,
  query: ResultsQuery,
  now: number,
  limit = RESULTS_PER_PAGE,
): Promise<ResultsReply> {
  const classIds = query.class ? [(await findById(db, 'classes', query.class)).id] : undefined;
  let found = attemptsOf(db, classIds).where('submittedAt', 'is not', null);
  if (query.paper) found = found.where('paperId', '=', (await findById(db, 'papers', query.paper)).id);
  if (query.after) {
    const [childId = '', submittedAt, id = ''] = query.after.split('~');
    found = found.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('childId', 'submittedAt', 'id'), '>', tuple(childId, Number(submittedAt), id)),
    );
  }
  const page = found
    .select(['id', 'childId', 'paperId', 'assignmentId', 'isFirst', 'state', 'score', 'outOf', 'submittedAt'])
    .select(['lastWorkAt', 'cutOffAt'])
    .$narrowType<{ submittedAt: number }>()
    .orderBy('childId')
    .orderBy('submittedAt')
    .orderBy('id')
    .limit(limit + 1);
  const rows = await db
    .selectFrom(page.as('page'))
    .innerJoin('papers', 'papers.id', 'page.paperId')
    .selectAll('page')
    .select(['maxScore', 'passPercent'])
    .orderBy('childId')
    .orderBy('submittedAt')
    .orderBy('page.id')
    .execute();

  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    results: rows.slice(0, limit).map((row) => {
      const { id, childId, paperId, assignmentId } = row;
      const { score, maxScore, percent } = resultOf(row);
      return {
        ...{ attemptId: id, childId, paperId, assignmentId, isFirst: row.isFirst === 1 },
        ...{ state: stateAt(row, now), score, maxScore, percent, submittedAt: iso(row.submittedAt) },
      };
    }),
    next: last ? [last.childId, last.submittedAt, last.id].join('~') : null,
  };
}
