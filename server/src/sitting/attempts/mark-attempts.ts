import { randomUUID } from 'node:crypto';
import { scorePaper } from '@tracker/core/rules/marking';
import { listQuestionKeys } from '../../catalogue/papers/queries';
import { raiseNotices } from '../../people/notices/raise-notices';
import { chunks, selectInChunks } from '../../platform/db/chunks';
import type { Write } from '../../platform/db/store';
import type { Row } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { activityOf } from './queries';
import { touchAttempts } from './touch-attempts';

type Submitted = Pick<Row<'attempts'>, 'id' | 'activity'>;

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

/** Scores submitted attempts of one paper from its present key, and returns the ids that are now fully marked. */
export async function markAttempts(write: Write, paperId: string, attempts: readonly Submitted[]): Promise<string[]> {
  const { db } = write;
  const questions = await listQuestionKeys(db, paperId);
  const hasWriting = questions.some((question) => question.correctKey === null);
  const writingMarks = await selectInChunks(hasWriting ? attempts.map(({ id }) => id) : [], (ids) =>
    db
      .selectFrom('writingMarks')
      .select(['attemptId', 'questionIndex', 'score'])
      .where('attemptId', 'in', ids)
      .execute(),
  );
  const marksByAttempt = groupBy(writingMarks, (mark) => mark.attemptId);
  const byScore = groupBy(attempts, (attempt) => {
    const marks = marksByAttempt.get(attempt.id) ?? [];
    return scorePaper(questions, activityOf(attempt).picks, new Map(marks.map((m) => [m.questionIndex, m.score])));
  });

  for (const [score, group] of byScore) {
    const ids = group.map(({ id }) => id);
    await touchAttempts(write, ids, { score, state: score === null ? 'marking' : 'marked' });
    await restampMarks(write, ids);
  }
  return [...byScore].flatMap(([score, group]) => (score === null ? [] : group.map(({ id }) => id)));
}

/** Marks one attempt after a change to it. The parents are told of a challenge's result, and of any that they have waited for. */
export async function markAndReport(
  write: Write,
  attempt: Submitted & Pick<Row<'attempts'>, 'childId' | 'paperId' | 'score'>,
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
