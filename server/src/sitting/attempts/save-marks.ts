import type { MarksBody } from '@tracker/core/contract/attempts';
import { fromHundredths, toHundredths } from '@tracker/core/rules/marking';
import { listQuestionKeys } from '../../catalogue/papers/queries';
import { findById } from '../../platform/db/find';
import type { Write } from '../../platform/db/store';
import { upsert } from '../../platform/db/upsert';
import { conflict, invalid } from '../../platform/http/refusal';
import { markAndReport } from './mark-attempts';

/** Gives writing its marks and feedback. A mark may be given again to correct it. */
export async function saveMarks(write: Write, attemptId: string, { marks }: MarksBody): Promise<void> {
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
  await upsert(db, 'writingMarks', rows);
  await markAndReport(write, attempt, await findById(db, 'papers', attempt.paperId), { wasAwaited: true });
}
