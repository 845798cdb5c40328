import type { ReportQuestion } from '@tracker/core/contract/report';
import { fromHundredths, scoreQuestion } from '@tracker/core/rules/marking';
import { keyOf } from '../../catalogue/papers/queries';
import type { LinkedAttempt } from '../../people/access';
import type { Db, Row } from '../../platform/db/tables';
import { renderBlock } from '../../platform/rich-text/markdown';
import { toParagraphs } from '../../platform/rich-text/paragraphs';
import { digest } from '../../platform/secrets';
import { activityOf, readDrafts, selectStandingMarks } from '../../sitting/attempts/queries';

const STAMP_LENGTH = 12;

/** Reads an attempt's work, and returns what tells how any one of its questions went. */
export async function readAnswers(
  db: Db,
  attempt: LinkedAttempt,
): Promise<(question: Row<'questions'>) => ReportQuestion> {
  const activity = activityOf(attempt);
  const [drafts, writingMarks] = await Promise.all([
    readDrafts(db, attempt.id, activity),
    selectStandingMarks(db).selectAll().where('attemptId', '=', attempt.id).execute(),
  ]);

  return (question) => {
    const slot = question.index - 1;
    const key = keyOf(question);
    const isWriting = key.kind === 'writing';
    const chosenKey = activity.picks[slot] ?? null;
    const mark = isWriting ? writingMarks.find(({ questionIndex }) => questionIndex === question.index) : undefined;
    // An abandoned paper can be reopened, so its report must not say which answers are right.
    const score = attempt.submittedAt === null || key.voided ? null : scoreQuestion(key, chosenKey, mark?.score);
    const answer = {
      id: question.id,
      index: question.index,
      isWriting,
      voided: key.voided,
      topic: key.topic,
      chosenKey,
      writtenText: drafts.get(question.index) ?? null,
      correct: isWriting || score === null ? null : score > 0,
      score: score === null ? null : fromHundredths(score),
      marks: fromHundredths(question.marks),
      secondsSpent: activity.clock.seconds[slot] ?? 0,
      flagged: activity.flags[slot] === 1,
      feedbackHtml: mark ? renderBlock(mark.feedbackMd) : null,
      feedback: mark ? toParagraphs(mark.feedbackMd) : null,
    };
    return Object.assign(answer, { stamp: digest(JSON.stringify([question, answer])).slice(0, STAMP_LENGTH) });
  };
}
