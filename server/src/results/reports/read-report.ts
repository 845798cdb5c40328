import type { Report } from '@tracker/core/contract/report';
import { stateAt } from '@tracker/core/rules/activity';
import { maxScoreOf, resultOf } from '@tracker/core/rules/marking';
import { timesOf } from '@tracker/core/rules/paper-clock';
import { sydneyDay } from '@tracker/core/rules/sydney';
import { iso, isoOrNull } from '@tracker/core/rules/time';
import { keyOf, selectQuestions } from '../../catalogue/papers/queries';
import { findSealingTrial, isSealed, listTrials, placeIn } from '../../catalogue/trials/queries';
import type { LinkedAttempt } from '../../people/access';
import type { Db } from '../../platform/db/tables';
import { conflict } from '../../platform/http/refusal';
import { activityOf } from '../../sitting/attempts/queries';
import { readAnswers } from './read-answers';
import { isSittingAgain } from './sitting-again';

// A stamp is a hash, from which someone who has the question's words could work out its key.
const UNMARKED = { stamp: null, correct: null, score: null, feedback: null, feedbackHtml: null };

export async function readReport(db: Db, attempt: LinkedAttempt, now: number): Promise<Report> {
  const state = stateAt(attempt, now);
  if (state === 'in_progress') throw conflict('in_progress', 'This paper is still being sat');
  const [questions, topics, answerTo, isClosed, sealing, [trial]] = await Promise.all([
    selectQuestions(db, attempt).selectAll().execute(),
    db.selectFrom('topicMarks').select('topics').where('attemptId', '=', attempt.id).executeTakeFirst(),
    readAnswers(db, attempt),
    attempt.submittedAt === null || isSittingAgain(db, attempt, now),
    findSealingTrial(db, attempt.paperId),
    listTrials(db, attempt.trialId ? [attempt.trialId] : []),
  ]);
  const hidden = isSealed(sealing, attempt, now) ? UNMARKED : isClosed && { stamp: null };
  const { childId, paperId, title, subject, kind, passPercent, allowedSeconds } = attempt;
  return {
    ...{ attemptId: attempt.id, childId, paperId, title, subject, kind, state, passPercent, allowedSeconds },
    ...resultOf({ ...attempt, outOf: maxScoreOf(questions.map(keyOf)) }),
    topics: JSON.parse(topics?.topics ?? '[]'),
    startedAt: iso(attempt.startedAt),
    submittedAt: isoOrNull(attempt.submittedAt),
    endedOn: sydneyDay(attempt.submittedAt ?? attempt.lastWorkAt),
    ...timesOf(activityOf(attempt).clock),
    trial: trial ? { ...placeIn(trial, attempt.trialPosition ?? 1), isReleased: trial.releasedAt !== null } : null,
    releaseAt: isoOrNull(sealing?.releaseAt ?? null),
    sealedFrom: isoOrNull(sealing?.opensAt ?? null),
    questions: questions.map(answerTo).map((answer) => (hidden ? { ...answer, ...hidden } : answer)),
  };
}
