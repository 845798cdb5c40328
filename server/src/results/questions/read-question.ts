import type { Question, ShownQuestion } from '@tracker/core/contract/question';
import { allImageIds, loadImages } from '../../catalogue/images/queries';
import { bodyOf, listPassages, passagesOf, selectQuestions } from '../../catalogue/papers/queries';
import { renderPaper } from '../../catalogue/papers/render-paper';
import { findSealingTrial, isSealed, sealed } from '../../catalogue/trials/queries';
import type { LinkedAttempt } from '../../people/access';
import type { Db } from '../../platform/db/tables';
import { conflict, notFound } from '../../platform/http/refusal';
import { renderBlock } from '../../platform/rich-text/markdown';
import { readAnswers } from '../reports/read-answers';
import { isSittingAgain } from '../reports/sitting-again';

/** The reply holds the key, so it is given only while the child cannot use it. */
export async function readQuestion(db: Db, attempt: LinkedAttempt, id: string, now: number): Promise<Question> {
  const { childId, paperId } = attempt;
  const question = await selectQuestions(db, attempt).selectAll().where('id', '=', id).executeTakeFirst();
  if (!question) throw notFound('such question');
  if (isSealed(await findSealingTrial(db, paperId), attempt, now)) throw sealed();
  if (attempt.submittedAt === null) throw conflict('not_submitted', 'Questions open once the paper is submitted');
  if (await isSittingAgain(db, attempt, now)) throw conflict('retake', 'This paper is being sat again');

  const body = bodyOf(question);
  const text = {
    passages: body.passageIds ? passagesOf(body, await listPassages(db, attempt)) : [],
    questions: [body],
  };
  const [images, answerTo] = await Promise.all([loadImages(db, allImageIds(text)), readAnswers(db, attempt)]);
  const { passages, questions } = await renderPaper(text, images, question.index);
  return {
    ...{ childId, paperId, passages, ...answerTo(question), ...(questions[0] as ShownQuestion) },
    correctKey: body.correctKey,
    alsoCorrect: body.alsoCorrect ?? [],
    explanationHtml: renderBlock(body.explanationMd, images),
  };
}
