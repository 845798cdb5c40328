import type { Report, ReportQuestion } from '@tracker/core/contract/report';
import { stateAt } from '@tracker/core/rules/activity';
import { fromHundredths, resultOf, scoreQuestion } from '@tracker/core/rules/marking';
import { iso, isoOrNull } from '@tracker/core/rules/time';
import { activityOf, readDrafts } from '../attempts/queries';
import type { Db } from '../db/tables';
import type { LinkedAttempt } from '../http/access';
import { conflict } from '../http/refusal';
import { listQuestionKeys } from '../papers/queries';
import { renderBlock } from '../rich-text/markdown';

export async function readReport(db: Db, attempt: LinkedAttempt, now: number): Promise<Report> {
  const state = stateAt(attempt, now);
  if (state === 'in_progress') throw conflict('in_progress', 'This paper is still being sat');
  const activity = activityOf(attempt);
  const [keys, drafts, writingMarks] = await Promise.all([
    listQuestionKeys(db, attempt.paperId),
    readDrafts(db, attempt.id, activity),
    db.selectFrom('writingMarks').selectAll().where('attemptId', '=', attempt.id).execute(),
  ]);

  const questions = keys.map((question, slot): ReportQuestion => {
    const isWriting = question.correctKey === null;
    const chosenKey = activity.picks[slot] ?? null;
    const mark = isWriting ? writingMarks.find(({ questionIndex }) => questionIndex === question.index) : undefined;
    // An abandoned paper can be reopened, so its report must not say which answers are right.
    const score = state === 'abandoned' ? null : scoreQuestion(question, chosenKey, mark?.score);
    return {
      id: question.id,
      index: question.index,
      isWriting,
      chosenKey,
      writtenText: drafts.get(question.index) ?? null,
      correct: isWriting || score === null ? null : score > 0,
      score: score === null ? null : fromHundredths(score),
      marks: fromHundredths(question.marks),
      secondsSpent: activity.clock.seconds[slot] ?? 0,
      flagged: activity.flags[slot] === 1,
      feedbackHtml: mark ? renderBlock(mark.feedbackMd) : null,
    };
  });

  const { childId, paperId, title, subject, kind, passPercent, allowedSeconds } = attempt;
  const { elapsedSeconds, idleSeconds } = activity.clock;
  return {
    ...{ attemptId: attempt.id, childId, paperId, title, subject, kind, state, passPercent, allowedSeconds },
    ...resultOf(attempt),
    startedAt: iso(attempt.startedAt),
    submittedAt: isoOrNull(attempt.submittedAt),
    activeSeconds: elapsedSeconds - idleSeconds,
    idleSeconds,
    questions,
  };
}
