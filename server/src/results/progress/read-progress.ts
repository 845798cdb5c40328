import type { AbandonedAttempt, Progress, ProgressAttempt, ProgressQuery } from '@tracker/core/contract/progress';
import type { TopicMarks } from '@tracker/core/contract/report';
import { stateAt } from '@tracker/core/rules/activity';
import { filterAttempts, progressFigures } from '@tracker/core/rules/progress';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { termToOpenOn } from '@tracker/core/rules/terms';
import { sumTopics } from '@tracker/core/rules/topics';
import { listTerms } from '../../catalogue/college/queries';
import type { Db, Row } from '../../platform/db/tables';
import { notFound } from '../../platform/http/refusal';
import { RESULTS_DUE_AT, summaryOf } from '../reports/attempt-summaries';

type Terms = readonly Row<'terms'>[];

const termIdOn = (terms: Terms, day: string): string | null =>
  terms.find(({ startsOn, endsOn }) => startsOn <= day && day <= endsOn)?.id ?? null;

async function listSubmitted(db: Db, childId: string, terms: Terms): Promise<ProgressAttempt[]> {
  const rows = await db
    .selectFrom('attempts')
    .innerJoin('papers', 'papers.id', 'attempts.paperId')
    .select(['attempts.id', 'score', 'outOf', 'submittedAt', 'activeSeconds', 'idleSeconds'])
    .select(['title', 'subject', 'maxScore', 'passPercent', 'allowedSeconds', 'ownSeconds', RESULTS_DUE_AT])
    .where('childId', '=', childId)
    .where('submittedAt', 'is not', null)
    .$narrowType<{ submittedAt: number }>()
    .orderBy('submittedAt')
    .orderBy('attempts.id')
    .execute();
  return rows.map((row) => {
    const summary = summaryOf(row);
    const termId = termIdOn(terms, summary.submittedOn);
    const { activeSeconds, idleSeconds } = row;
    const allowedSeconds = row.ownSeconds ?? row.allowedSeconds;
    // Adding fields after a spread is slow in V8, and was the largest cost of this call.
    return Object.assign(summary, { activeSeconds, idleSeconds, allowedSeconds, termId });
  });
}

async function listAbandoned(db: Db, childId: string, terms: Terms, now: number): Promise<AbandonedAttempt[]> {
  const rows = await db
    .selectFrom('attempts')
    .innerJoin('papers', 'papers.id', 'attempts.paperId')
    .select(['attempts.id', 'state', 'lastWorkAt', 'cutOffAt', 'title', 'subject'])
    .where('childId', '=', childId)
    .where('submittedAt', 'is', null)
    .orderBy('lastWorkAt')
    .orderBy('attempts.id')
    .execute();
  return rows
    .filter((row) => stateAt(row, now) === 'abandoned')
    .map(({ id, title, subject, lastWorkAt }) => {
      const endedOn = sydneyDay(lastWorkAt);
      return { attemptId: id, title, subject, endedOn, termId: termIdOn(terms, endedOn) };
    });
}

async function sumTopicsOf(db: Db, childId: string, attempts: readonly ProgressAttempt[]): Promise<Progress['topics']> {
  const rows = await db
    .selectFrom('topicMarks')
    .select(['attemptId', 'topics'])
    .where('childId', '=', childId)
    .execute();
  const byAttempt = new Map(
    rows.map(({ attemptId, topics }): [string, TopicMarks[]] => [attemptId, JSON.parse(topics)]),
  );
  return sumTopics(
    attempts.flatMap(
      ({ attemptId, subject, termId }) =>
        byAttempt.get(attemptId)?.map((marks) => ({ subject, termId, ...marks })) ?? [],
    ),
    ({ subject, termId }) => `${subject} ${termId}`,
  );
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
    topics: await sumTopicsOf(db, childId, attempts),
    abandoned: filterAttempts(await listAbandoned(db, childId, terms, now), filter),
  };
}
