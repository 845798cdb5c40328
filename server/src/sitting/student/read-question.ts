import type { StudentQuestion } from '@tracker/core/contract/student';
import { choicesOf } from '../../catalogue/papers/queries';
import { renderQuestion } from '../../catalogue/papers/render-question';
import type { Db } from '../../platform/db/tables';
import { conflict, notFound } from '../../platform/http/refusal';
import type { OwnAttempt } from './queries';

/** One question to a reply, because each may carry megabytes of images. */
export async function readQuestion(db: Db, attempt: OwnAttempt, index: number): Promise<StudentQuestion> {
  if (attempt.submittedAt !== null) throw conflict('attempt_ended', 'This paper has been submitted');
  const question = await db
    .selectFrom('questions')
    .select(['stemMd', 'choices'])
    .where('paperId', '=', attempt.paperId)
    .where('index', '=', index)
    .executeTakeFirst();
  if (!question) throw notFound('such question');
  return renderQuestion(db, { stemMd: question.stemMd, choices: choicesOf(question) });
}
