import type { Question } from '@tracker/core/contract/question';
import { choicesOf } from '../../catalogue/papers/queries';
import { renderQuestion } from '../../catalogue/papers/render-question';
import type { LinkedAttempt } from '../../people/access';
import type { Db } from '../../platform/db/tables';
import { conflict, notFound } from '../../platform/http/refusal';
import { readAnswers } from '../reports/read-answers';
import { isSittingAgain } from '../reports/sitting-again';

/** The reply holds the key, so it is given only while the child cannot use it. */
export async function readQuestion(db: Db, attempt: LinkedAttempt, id: string, now: number): Promise<Question> {
  const { childId, paperId } = attempt;
  const question = await db
    .selectFrom('questions')
    .selectAll()
    .where('paperId', '=', paperId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!question) throw notFound('such question');
  if (attempt.submittedAt === null) throw conflict('not_submitted', 'Questions open once the paper is submitted');
  if (await isSittingAgain(db, attempt, now)) throw conflict('retake', 'This paper is being sat again');

  const [rendered, answerTo] = await Promise.all([
    renderQuestion(db, { ...question, choices: choicesOf(question) }),
    readAnswers(db, attempt),
  ]);
  return { childId, paperId, ...answerTo(question), ...rendered, correctKey: question.correctKey };
}
