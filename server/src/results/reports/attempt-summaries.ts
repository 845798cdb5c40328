import type { AttemptSummary } from '@tracker/core/contract/report';
import { resultOf } from '@tracker/core/rules/marking';
import { sydneyDay } from '@tracker/core/rules/sydney';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../../platform/db/tables';

export type SummaryRow = Pick<Row<'attempts'>, 'id' | 'score' | 'outOf'> &
  Pick<Row<'papers'>, 'title' | 'subject' | 'maxScore' | 'passPercent'> & { submittedAt: number };

export function summaryOf(row: SummaryRow): AttemptSummary {
  const { id, title, subject, submittedAt } = row;
  return { attemptId: id, title, subject, submittedOn: sydneyDay(submittedAt), ...resultOf(row) };
}

/** A child's submitted attempts, newest first, whether marked yet or not. */
export const selectSubmitted = (
  db: Db,
  childId: string,
): SelectQueryBuilder<Tables, 'attempts' | 'papers', SummaryRow> =>
  db
    .selectFrom('attempts')
    .innerJoin('papers', 'papers.id', 'attempts.paperId')
    .select(['attempts.id', 'score', 'outOf', 'submittedAt', 'title', 'subject', 'maxScore', 'passPercent'])
    .where('childId', '=', childId)
    .where('submittedAt', 'is not', null)
    .$narrowType<{ submittedAt: number }>()
    .orderBy('submittedAt', 'desc')
    .orderBy('attempts.id', 'desc');

export async function listLatestReports(db: Db, childId: string, count: number): Promise<AttemptSummary[]> {
  return (await selectSubmitted(db, childId).limit(count).execute()).map(summaryOf);
}
