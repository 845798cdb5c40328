import type { MarksBody } from '@tracker/core/contract/attempts';
import { fromHundredths, toHundredths } from '@tracker/core/rules/marking';
import { listQuestionKeys } from '../../catalogue/papers/queries';
import { recordDeed, type Doer } from '../../people/staff/deeds';
import { findById } from '../../platform/db/find';
import { isUnchanged } from '../../platform/db/is-unchanged';
import type { Write } from '../../platform/db/store';
import { upsert } from '../../platform/db/upsert';
import { conflict, invalid } from '../../platform/http/refusal';
import { markAndReport } from './mark-attempts';
import { selectStandingMarks } from './queries';

/** Gives writing its marks and feedback. A mark may be given again to correct it. */
export async function saveMarks(write: Write, attemptId: string, { marks }: MarksBody, marker: Doer): Promise<void> {
  const { db } = write;
  const attempt = await findById(db, 'attempts', attemptId);
  if (attempt.submittedAt === null) throw conflict('not_submitted', 'This attempt has not been submitted');
  const questions = await listQuestionKeys(db, attempt);
  const seen = new Set<number>();
  const rows = marks.map(({ questionIndex, score, feedbackMd }) => {
    const question = questions[questionIndex - 1];
    if (question?.kind !== 'writing')
      throw invalid(`${questionIndex} is not a writing question`).about('questionIndex');
    if (seen.has(questionIndex)) throw invalid(`${questionIndex} is marked twice`).about('questionIndex');
    if (toHundredths(score) > question.marks) {
      throw invalid(`question ${questionIndex} is out of ${fromHundredths(question.marks)}`).about('score');
    }
    seen.add(questionIndex);
    return { attemptId, questionIndex, score: toHundredths(score), feedbackMd };
  });
  const given = await selectStandingMarks(db).selectAll().where('attemptId', '=', attemptId).execute();
  // A repeated sync or a double click is no new deed.
  if (rows.every((row) => given.some((mark) => isUnchanged(mark, row)))) return;

  const { childId, paperId } = attempt;
  const paper = await findById(db, 'papers', paperId);
  await upsert(db, 'writingMarks', rows);
  await upsert(db, 'markedScripts', [{ attemptId, childId, markedAt: write.now, staffId: marker.id }]);
  await db.deleteFrom('scriptClaims').where('attemptId', '=', attemptId).execute();
  await recordDeed(write, marker, { kind: 'marked', childId, what: paper.title });
  await markAndReport(write, paper, [attempt], { wasAwaited: true });
}
