import type { AttemptSummary } from '@tracker/core/contract/report';
import { resultOf } from '@tracker/core/rules/marking';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { isoOrNull } from '@tracker/core/rules/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { prepared } from '../../platform/db/prepared';
import type { Db, Row, Tables } from '../../platform/db/tables';

export type SummaryRow = Pick<Row<'attempts'>, 'id' | 'score' | 'outOf'> &
  Pick<Row<'papers'>, 'title' | 'subject' | 'maxScore' | 'passPercent'> & {
    submittedAt: number;
    resultsDueAt?: number | null;
  };

/** A subquery, so that a marked attempt is read from the index alone. */
export const RESULTS_DUE_AT = sql<number | null>`case when attempts.score is null
  then (select case when held.state = 'held' then "releaseAt" end
    from attempts as held join trials on trials.id = held."trialId" where held.id = attempts.id) end`.as(
  'resultsDueAt',
);

export function summaryOf(row: SummaryRow): AttemptSummary {
  const { id, title, subject, submittedAt } = row;
  const resultsDueAt = isoOrNull(row.resultsDueAt ?? null);
  return { attemptId: id, title, subject, submittedOn: sydneyDay(submittedAt), resultsDueAt, ...resultOf(row) };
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
    .select(RESULTS_DUE_AT)
    .where('childId', '=', childId)
    .where('submittedAt', 'is not', null)
    .$narrowType<{ submittedAt: number }>()
    .orderBy('submittedAt', 'desc')
    .orderBy('attempts.id', 'desc');

const LATEST_REPORTS = 3;

const readLatest = prepared((db, { childId }: { childId: string }) =>
  selectSubmitted(db, childId).limit(sql.lit(LATEST_REPORTS)),
);

export async function listLatestReports(db: Db, childId: string): Promise<AttemptSummary[]> {
  return (await readLatest(db, { childId })).map(summaryOf);
}
