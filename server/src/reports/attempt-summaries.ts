import type { AttemptSummary } from '@tracker/core/contract/report';
import { resultOf } from '@tracker/core/rules/marking';
import { sydneyDay } from '@tracker/core/rules/sydney';
import type { Db, Row } from '../db/tables';

export type SummaryRow = Pick<Row<'attempts'>, 'id' | 'score'> &
  Pick<Row<'papers'>, 'title' | 'subject' | 'maxScore' | 'passPercent'> & { submittedAt: number };

export function summaryOf({ id, title, subject, submittedAt, ...marks }: SummaryRow): AttemptSummary {
  return { attemptId: id, title, subject, submittedOn: sydneyDay(submittedAt), ...resultOf(marks) };
}

/** A child's latest submitted attempts, newest first, whether marked yet or not. */
export async function listLatestReports(db: Db, childId: string, count: number): Promise<AttemptSummary[]> {
  const rows = await db
    .selectFrom('attempts')
    .innerJoin('papers', 'papers.id', 'attempts.paperId')
    .select(['attempts.id', 'score', 'submittedAt', 'title', 'subject', 'maxScore', 'passPercent'])
    .where('childId', '=', childId)
    .where('submittedAt', 'is not', null)
    .$narrowType<{ submittedAt: number }>()
    .orderBy('submittedAt', 'desc')
    .orderBy('attempts.id', 'desc')
    .limit(count)
    .execute();
  return rows.map(summaryOf);
}
