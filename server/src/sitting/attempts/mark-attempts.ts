import { randomUUID } from 'node:crypto';
import { maxScoreOf, scorePaper } from '@tracker/core/rules/marking';
import { marksByTopic } from '@tracker/core/rules/topics';
import { listQuestionKeys, type VersionOf } from '../../catalogue/papers/queries';
import { raiseNotices } from '../../people/notices/raise-notices';
import { chunks, selectInChunks } from '../../platform/db/chunks';
import type { Write } from '../../platform/db/store';
import type { Row } from '../../platform/db/tables';
import { upsert } from '../../platform/db/upsert';
import { groupBy } from '../../platform/group-by';
import { activityOf } from './queries';
import { touchAttempts } from './touch-attempts';

type Submitted = Pick<Row<'attempts'>, 'id' | 'childId' | 'version' | 'activity'>;

const idsOf = (attempts: readonly Submitted[]): string[] => attempts.map(({ id }) => id);

/** A new stamp makes every server sum these attempts' children again for the leaderboards. */
async function restampMarks({ db }: Write, attemptIds: readonly string[]): Promise<void> {
  for (const ids of chunks(attemptIds)) {
    await db
      .updateTable('children')
      .set({ marksStamp: randomUUID() })
      .where('id', 'in', db.selectFrom('attempts').select('childId').where('id', 'in', ids))
      .execute();
  }
}

async function markVersion(write: Write, of: VersionOf, attempts: readonly Submitted[]): Promise<string[]> {
  const { db } = write;
  const questions = await listQuestionKeys(db, of);
  const hasWriting = questions.some(({ kind }) => kind === 'writing');
  const writingMarks = await selectInChunks(hasWriting ? idsOf(attempts) : [], (ids) =>
    db
      .selectFrom('writingMarks')
      .select(['attemptId', 'questionIndex', 'score'])
      .where('attemptId', 'in', ids)
      .execute(),
  );
  const marksByAttempt = groupBy(writingMarks, (mark) => mark.attemptId);
  const scored = attempts.map((attempt) => {
    const { picks } = activityOf(attempt);
    const marks = new Map(marksByAttempt.get(attempt.id)?.map((mark) => [mark.questionIndex, mark.score]));
    const score = scorePaper(questions, picks, marks);
    return { ...attempt, score, topics: score === null ? [] : marksByTopic(questions, picks, marks) };
  });

  const outOf = maxScoreOf(questions);
  for (const [score, group] of groupBy(scored, (each) => each.score)) {
    await touchAttempts(write, idsOf(group), { score, outOf, state: score === null ? 'marking' : 'marked' });
    await restampMarks(write, idsOf(group));
  }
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
  for (const [version, group] of groupBy(attempts, (attempt) => attempt.version)) {
    marked.push(await markVersion(write, { paperId, version }, group));
  }
  return marked.flat();
}

/** Marks one attempt after a change to it. The parents are told of a challenge's result, and of any that they have waited for. */
export async function markAndReport(
  write: Write,
  attempt: Submitted & Pick<Row<'attempts'>, 'paperId' | 'score'>,
  paper: Pick<Row<'papers'>, 'kind'>,
  { wasAwaited = false } = {},
): Promise<void> {
  const [marked] = await markAttempts(write, attempt.paperId, [attempt]);
  if (!marked || attempt.score !== null) return;
  const { childId, paperId } = attempt;
  const occasions = [{ childId, paperId, attemptId: marked }];
  if (paper.kind === 'challenge') await raiseNotices(write, 'challenge_report', occasions);
  else if (wasAwaited) await raiseNotices(write, 'result_ready', occasions);
}
