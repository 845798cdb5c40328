import type { Progress, ProgressAttempt, ProgressQuery } from '@tracker/core/contract/progress';
import { filterAttempts, progressFigures } from '@tracker/core/rules/progress';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { termToOpenOn } from '@tracker/core/rules/terms';
import { activityOf } from '../attempts/queries';
import { listTerms } from '../college/queries';
import type { Db, Row } from '../db/tables';
import { notFound } from '../http/refusal';
import { summaryOf } from '../reports/attempt-summaries';

async function listSubmitted(db: Db, childId: string, terms: readonly Row<'terms'>[]): Promise<ProgressAttempt[]> {
  const rows = await db
    .selectFrom('attempts')
    .innerJoin('papers', 'papers.id', 'attempts.paperId')
    .select(['attempts.id', 'score', 'submittedAt', 'activity'])
    .select(['title', 'subject', 'maxScore', 'passPercent', 'allowedSeconds'])
    .where('childId', '=', childId)
    .where('submittedAt', 'is not', null)
    .$narrowType<{ submittedAt: number }>()
    .orderBy('submittedAt')
    .orderBy('attempts.id')
    .execute();
  return rows.map((row) => {
    const summary = summaryOf(row);
    const { elapsedSeconds, idleSeconds } = activityOf(row).clock;
    const term = terms.find(({ startsOn, endsOn }) => startsOn <= summary.submittedOn && summary.submittedOn <= endsOn);
    const { allowedSeconds } = row;
    return {
      ...summary,
      activeSeconds: elapsedSeconds - idleSeconds,
      idleSeconds,
      allowedSeconds,
      termId: term?.id ?? null,
    };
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
