import type { AttemptState } from '../contract/common';
import type { Live, LivePaper, LiveQuestion } from '../contract/live';
import type { Activity } from './activity';
import { isDone, outlookOf } from './outlook';
import { paceOf } from './pace';
import { clockAt, stretchesOf, timesOf, turnsOf, type PaperClock } from './paper-clock';
import { iso, isoOrNull } from './time';

export type LiveFigures = Omit<
  Live,
  | 'revision'
  | 'childId'
  | 'startedAt'
  | 'reminders'
  | 'nextReminderAt'
  | 'contact'
  | 'heardAt'
  | 'trial'
  | 'trialProgress'
>;
type TimeFigures = Pick<
  Live,
  'elapsedSeconds' | 'activeSeconds' | 'idleSeconds' | 'stretches' | 'pace' | 'expectedSeconds' | 'outlook'
>;

function timeFigures(clock: PaperClock, paper: LivePaper, questions: LiveQuestion[], isRunning: boolean): TimeFigures {
  const { elapsedSeconds, currentIndex } = clock;
  const { activeSeconds, idleSeconds } = timesOf(clock);
  const finished = questions.filter((question) => isDone(paper, question)).length;
  const { pace, expectedSeconds } = paceOf(paper, finished, elapsedSeconds);
  const outlook = isRunning ? outlookOf({ paper, questions, currentIndex, elapsedSeconds }) : null;
  return { elapsedSeconds, activeSeconds, idleSeconds, stretches: stretchesOf(clock), pace, expectedSeconds, outlook };
}

function describeQuestion(
  activity: Activity,
  seconds: number,
  slot: number,
  typicalSeconds: number | null,
): LiveQuestion {
  const answered = activity.picks[slot] !== null || activity.words[slot] !== 0;
  const flagged = activity.flags[slot] === 1;
  const visits = activity.visits[slot] ?? 0;
  let status: LiveQuestion['status'] = visits > 0 ? 'skipped' : 'unseen';
  if (answered) status = 'answered';
  if (flagged) status = 'flagged';
  if (activity.clock.currentIndex === slot + 1) status = 'current';
  return { index: slot + 1, status, answered, flagged, seconds, visits, typicalSeconds };
}

/** A trial paper's clock stops at its cut-off, a moment before it is handed in. */
const until = (cutOffAt: number | null, now: number): number => Math.min(now, cutOffAt ?? now);

/** What a watching parent may know: never a pick, a key or a score. An ended paper's clock stands still. */
export function liveFigures(
  activity: Activity,
  paper: LivePaper,
  state: AttemptState,
  now: number,
  typical: readonly (number | null)[],
  cutOffAt: number | null = null,
): LiveFigures {
  const clock = state === 'in_progress' ? clockAt(activity.clock, until(cutOffAt, now)) : activity.clock;
  const questions = clock.seconds.map((seconds, slot) =>
    describeQuestion(activity, seconds, slot, typical[slot] ?? null),
  );
  const answered = questions.filter((question) => question.answered).length;
  const wordCount = activity.words.reduce((total, words) => total + words, 0);
  return {
    serverNow: iso(now),
    state,
    paper,
    lastEventAt: iso(activity.lastEventAt),
    lastWorkAt: iso(activity.lastWorkAt),
    clockZeroAt: iso(clock.zeroAt),
    idleFrom: iso(clock.idleFrom),
    cutOffAt: isoOrNull(cutOffAt),
    answered,
    wordCount,
    currentIndex: clock.currentIndex,
    questions,
    ...timeFigures(clock, paper, questions, state === 'in_progress'),
  };
}

/**
 * What the server would say at `now` (by its clock) if the child did nothing more: the ticking between
 * polls. Unchanged questions keep their identity, so only the current cell redraws.
 */
export function advanceLive<Figures extends LiveFigures>(live: Figures, now: number): Figures {
  if (live.state !== 'in_progress') return live;
  const { elapsedSeconds, idleSeconds, currentIndex } = live;
  const turns = turnsOf(live.stretches);
  const seconds = live.questions.map((question) => question.seconds);
  const zeroAt = Date.parse(live.clockZeroAt);
  const idleFrom = Date.parse(live.idleFrom);
  const instant = until(live.cutOffAt ? Date.parse(live.cutOffAt) : null, now);
  const clock = clockAt({ zeroAt, idleFrom, elapsedSeconds, idleSeconds, turns, currentIndex, seconds }, instant);
  const questions = live.questions.map((question, slot) =>
    question.seconds === clock.seconds[slot] ? question : { ...question, seconds: clock.seconds[slot] ?? 0 },
  );
  return { ...live, serverNow: iso(now), questions, ...timeFigures(clock, live.paper, questions, true) };
}
