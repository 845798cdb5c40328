import {
  endAtCutOff,
  foldEvents,
  startActivity,
  type Activity,
  type ActivityEvent,
} from '@tracker/core/rules/activity';
import type { Row } from '../../platform/db/tables';

type Attempt = Row<'attempts'>;

/** An attempt's figures from the start. A hand-in at the cut-off is no event, so it is applied after them. */
export function foldAll(
  { startedAt, cutOffAt, handedInBy }: Pick<Attempt, 'startedAt' | 'cutOffAt' | 'handedInBy'>,
  questionCount: number,
  events: readonly ActivityEvent[],
): Activity {
  const activity = foldEvents(startActivity(startedAt, questionCount), events, cutOffAt);
  return handedInBy && cutOffAt !== null ? endAtCutOff(activity, cutOffAt) : activity;
}

/** The caller saves the row. */
export function noteHandIn(attempt: Attempt, handedInBy: 'server' | 'tutor', now: number): void {
  Object.assign(attempt, { handedInBy, handedInAt: now, takesLateAnswers: 1 });
}

/** Keeps the tallies that the roll shows, for events that have just been accepted. The caller saves the row. */
export function noteArrivals(
  attempt: Attempt,
  { wasOpen, activity }: { wasOpen: boolean; activity: Activity },
  fresh: readonly ActivityEvent[],
  now: number,
): void {
  const { cutOffAt } = attempt;
  if (cutOffAt === null) return;
  if (attempt.takesLateAnswers || attempt.isFrozen) {
    // An essay's drafts are one answer.
    const inTime = fresh.filter(({ type, at }) => type === 'answer' && at <= cutOffAt);
    attempt[attempt.isFrozen ? 'uncountedAnswers' : 'lateAnswers'] += new Set(
      inTime.map((event) => event.questionIndex),
    ).size;
  }
  if (fresh.some(({ type }) => type === 'submit')) attempt.takesLateAnswers = 0;
  else if (wasOpen && activity.submittedAt !== null) noteHandIn(attempt, 'server', now);
}
