import type { Progress, ProgressAttempt, ProgressQuery } from '@tracker/core/contract/progress';
import { filterAttempts, progressFigures } from '@tracker/core/rules/progress';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { termToOpenOn } from '@tracker/core/rules/terms';
import { listTerms } from '../../catalogue/college/queries';
import type { Db, Row } from '../../platform/db/tables';
import { notFound } from '../../platform/http/refusal';
import { summaryOf } from '../reports/attempt-summaries';

async function listSubmitted(db: Db, childId: string, terms: readonly Row<'terms'>[]): Promise<ProgressAttempt[]> {
  const rows = await db
    .selectFrom('attempts')
    .innerJoin('papers', 'papers.id', 'attempts.paperId')
    .select(['attempts.id', 'score', 'submittedAt', 'activeSeconds', 'idleSeconds'])
    .select(['title', 'subject', 'maxScore', 'passPercent', 'allowedSeconds'])
    .where('childId', '=', childId)
    .where('submittedAt', 'is not', null)
    .$narrowType<{ submittedAt: number }>()
    .orderBy('submittedAt')
    .orderBy('attempts.id')
    .execute();
  return rows.map((row) => {
    const summary = summaryOf(row);
    const term = terms.find(({ startsOn, endsOn }) => startsOn <= summary.submittedOn && summary.submittedOn <= endsOn);
    const { activeSeconds, idleSeconds, allowedSeconds } = row;
    // Adding fields after a spread is slow in V8, and was the largest cost of this call.
    return Object.assign(summary, { activeSeconds, idleSeconds, allowedSeconds, termId: term?.id ?? null });
  });
}

export async function readProgress(db: Db, childId: string, filter: ProgressQuery, now: number): Promise<Progress> {
  const terms = await listTerms(db);
  if (filter.term && !terms.some(({ id }) => id === filter.term)) throw notFound('such term');
  const attempts = filterAttempts(await listSubmitted(db, childId, terms), filter);
  const today = sydneyDay(now);
  const begun = terms.filter(({ startsOn }) => startsOn <= today);
  return {
    terms: begun.toReversed(),
    currentTermId: termToOpenOn(begun, today)?.id ?? null,
    ...progressFigures(attempts),
    attempts,
  };
}
