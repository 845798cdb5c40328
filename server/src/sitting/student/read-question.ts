import type { StudentQuestion } from '@tracker/core/contract/student';
import { loadImages, shownImageIds } from '../../catalogue/images/queries';
import { readPaperText } from '../../catalogue/papers/queries';
import { renderPaper } from '../../catalogue/papers/render-paper';
import type { Db } from '../../platform/db/tables';
import { conflict, notFound } from '../../platform/http/refusal';
import type { OwnAttempt } from './queries';

/** One question to a reply, because each may carry megabytes of images. */
export async function readQuestion(db: Db, attempt: OwnAttempt, index: number): Promise<StudentQuestion> {
  if (attempt.submittedAt !== null) throw conflict('attempt_ended', 'This paper has been submitted');
  const question = (await readPaperText(db, attempt)).questions[index - 1];
  if (!question) throw notFound('such question');
  const text = { passages: [], questions: [question] };
  return renderPaper(text, await loadImages(db, shownImageIds(text))).questions[0] as StudentQuestion;
}
