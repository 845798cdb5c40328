import { randomUUID } from 'node:crypto';
import type { PaperKind } from '@tracker/core/contract/common';
import type { StoredState } from '@tracker/core/rules/activity';
import { maxScoreOf, scorePaper } from '@tracker/core/rules/marking';
import { marksByTopic } from '@tracker/core/rules/topics';
import { listQuestionKeys, type VersionOf } from '../../catalogue/papers/queries';
import { findSealingTrial, isSealed, type Trial } from '../../catalogue/trials/queries';
import { raiseNotices } from '../../people/notices/raise-notices';
import { chunks, selectInChunks } from '../../platform/db/chunks';
import type { Write } from '../../platform/db/store';
import type { Row } from '../../platform/db/tables';
import { upsert } from '../../platform/db/upsert';
import { groupBy } from '../../platform/group-by';
import { activityOf, selectStandingMarks } from './queries';
import { restampPapers } from './restamp-papers';
import { touchAttempts } from './touch-attempts';

export const MARKED_FROM = ['id', 'childId', 'version', 'activity', 'submittedAt', 'trialId'] as const;

type Submitted = Pick<Row<'attempts'>, (typeof MARKED_FROM)[number]>;

const idsOf = (attempts: readonly Submitted[]): string[] => attempts.map(({ id }) => id);

/** A new stamp makes every server sum these attempts' children again for the leaderboards. */
export async function restampMarks({ db }: Write, attemptIds: readonly string[]): Promise<void> {
  for (const ids of chunks(attemptIds)) {
    await db
      .updateTable('children')
      .set({ marksStamp: randomUUID() })
      .where('id', 'in', db.selectFrom('attempts').select('childId').where('id', 'in', ids))
      .execute();
  }
}

async function markVersion(
  write: Write,
  of: VersionOf,
  attempts: readonly Submitted[],
  trial: Trial | undefined,
): Promise<string[]> {
  const { db } = write;
  const questions = await listQuestionKeys(db, of);
  const hasWriting = questions.some(({ kind }) => kind === 'writing');
  const writingMarks = await selectInChunks(hasWriting ? idsOf(attempts) : [], (ids) =>
    selectStandingMarks(db).select(['attemptId', 'questionIndex', 'score']).where('attemptId', 'in', ids).execute(),
  );
  const marksByAttempt = groupBy(writingMarks, (mark) => mark.attemptId);
  const scored = attempts.map((attempt) => {
    const { picks } = activityOf(attempt);
    const marks = new Map(marksByAttempt.get(attempt.id)?.map((mark) => [mark.questionIndex, mark.score]));
    const earned = scorePaper(questions, picks, marks);
    // A held score is stored nowhere, so no route can give it away. The release marks the paper again.
    const isHeld = isSealed(trial, attempt, attempt.submittedAt ?? 0);
    const score = isHeld ? null : earned;
    const state: StoredState = earned === null ? 'marking' : isHeld ? 'held' : 'marked';
    return { ...attempt, score, state, topics: score === null ? [] : marksByTopic(questions, picks, marks) };
  });

  const outOf = maxScoreOf(questions);
  for (const group of groupBy(scored, ({ score, state }) => score ?? state).values()) {
    await touchAttempts(write, idsOf(group), { score: group[0]?.score, outOf, state: group[0]?.state });
  }
  await restampMarks(write, idsOf(scored));
  for (const ids of chunks(idsOf(scored))) await db.deleteFrom('topicMarks').where('attemptId', 'in', ids).execute();
  const withTopics = scored.filter(({ topics }) => topics.length > 0);
  await upsert(
    db,
    'topicMarks',
    withTopics.map(({ id, childId, topics }) => ({ attemptId: id, childId, topics: JSON.stringify(topics) })),
  );
  return idsOf(scored.filter(({ score }) => score !== null));
}

/** Scores submitted attempts of one paper, each by its own version's key, and returns the ids that are now fully marked. */
export async function markAttempts(write: Write, paperId: string, attempts: readonly Submitted[]): Promise<string[]> {
  const marked: string[][] = [];
  const trial = await findSealingTrial(write.db, paperId);
  for (const [version, group] of groupBy(attempts, (attempt) => attempt.version)) {
    marked.push(await markVersion(write, { paperId, version }, group, trial));
  }
  await restampPapers(write, [paperId]);
  return marked.flat();
}

/** Marks a paper's attempts after a change to them. Parents are told of a challenge's result, and of any that they have waited for. */
export async function markAndReport(
  write: Write,
  paper: { id: string; kind: PaperKind | undefined },
  attempts: readonly (Submitted & Pick<Row<'attempts'>, 'score'>)[],
  { wasAwaited = false } = {},
): Promise<void> {
  const marked = new Set(await markAttempts(write, paper.id, attempts));
  const occasions = attempts
    .filter(({ id, score }) => score === null && marked.has(id))
    .map(({ id, childId }) => ({ childId, paperId: paper.id, attemptId: id }));
  if (paper.kind === 'challenge') await raiseNotices(write, 'challenge_report', occasions);
  else if (wasAwaited) await raiseNotices(write, 'result_ready', occasions);
}
