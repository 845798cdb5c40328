import type { EventType } from '../contract/attempts';
import type { AttemptState, ChoiceKey } from '../contract/common';
import { runClock, type PaperClock } from './paper-clock';
import { MINUTE } from './time';

const IDLE_AFTER = MINUTE;
export const STALLED_AFTER = 5 * MINUTE;
export const ABANDONED_AFTER = 60 * MINUTE;

export interface ActivityEvent {
  seq: number;
  at: number;
  type: EventType;
  questionIndex: number | null;
  chosenKey: ChoiceKey | null;
  /** Of the draft, on a writing answer. */
  words: number;
  flagged: 0 | 1;
}

/**
 * An attempt's events, folded. It is stored as JSON, so a change to its shape needs a migration.
 * The lists hold one entry per question; a list each takes a fifth of the space of an object each.
 */
export interface Activity {
  /** Stands at the last sign of work. */
  clock: PaperClock;
  lastSeq: number;
  lastEventAt: number;
  lastWorkAt: number;
  /** The start, or the moment the attempt was last reopened. */
  openedAt: number;
  submittedAt: number | null;
  visits: number[];
  flags: (0 | 1)[];
  picks: (ChoiceKey | null)[];
  words: number[];
  /** The latest answer that is not a pick, and so may hold a draft; or 0. */
  draftSeqs: number[];
}

/** Runs of letters or digits, joined by an apostrophe or a hyphen. */
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:['’\u2010\u2011-][\p{L}\p{N}][\p{L}\p{N}\p{M}]*)*/gu;

export const countWords = (text: string): number => text.match(WORD)?.length ?? 0;

export function startActivity(startedAt: number, questionCount: number): Activity {
  const each = <Value>(value: Value): Value[] => new Array<Value>(questionCount).fill(value);
  return {
    clock: {
      zeroAt: startedAt,
      idleFrom: startedAt + IDLE_AFTER,
      elapsedSeconds: 0,
      idleSeconds: 0,
      turns: [],
      currentIndex: 0,
      seconds: each(0),
    },
    lastSeq: 0,
    lastEventAt: startedAt,
    lastWorkAt: startedAt,
    openedAt: startedAt,
    submittedAt: null,
    visits: each(0),
    flags: each<0 | 1>(0),
    picks: each(null),
    words: each(0),
    draftSeqs: each(0),
  };
}

function noteWork(activity: Activity, at: number, cutOffAt: number | null): void {
  const gap = at - activity.lastWorkAt;
  if (gap >= ABANDONED_AFTER && cutOffAt === null) {
    activity.clock.zeroAt += gap;
    activity.openedAt = at;
  } else {
    runClock(activity.clock, at);
  }
  activity.lastWorkAt = at;
  activity.clock.idleFrom = at + IDLE_AFTER;
}

function noteQuestion(activity: Activity, event: ActivityEvent, index: number): void {
  const slot = index - 1;
  if (event.type === 'flag') activity.flags[slot] = event.flagged;
  if (event.type !== 'question_view' && event.type !== 'answer') return;
  if (activity.clock.currentIndex !== index) activity.visits[slot] = (activity.visits[slot] ?? 0) + 1;
  activity.clock.currentIndex = index;
  if (event.type !== 'answer') return;
  activity.picks[slot] = event.chosenKey;
  activity.words[slot] = event.words;
  // A draft may hold no word, and is still the child's own.
  activity.draftSeqs[slot] = event.chosenKey === null ? event.seq : 0;
}

/** Ends a trial paper at its cut-off, unless the child has ended it sooner. */
export function endAtCutOff(activity: Activity, cutOffAt: number): Activity {
  if (activity.submittedAt !== null) return activity;
  runClock(activity.clock, cutOffAt);
  activity.submittedAt = cutOffAt;
  return activity;
}

function applyEvent(activity: Activity, event: ActivityEvent, cutOffAt: number | null): void {
  activity.lastSeq = event.seq;
  if (activity.submittedAt !== null) return;
  const at = Math.max(event.at, activity.lastEventAt);
  if (cutOffAt !== null && at > cutOffAt) return void endAtCutOff(activity, cutOffAt);
  activity.lastEventAt = at;
  if (event.type === 'idle') {
    activity.clock.idleFrom = Math.min(activity.clock.idleFrom, at);
    return;
  }
  noteWork(activity, at, cutOffAt);
  if (event.type === 'submit') activity.submittedAt = at;
  if (event.questionIndex !== null) noteQuestion(activity, event, event.questionIndex);
}

/** Applies, in place and in sequence order, the events that come after those already folded. A trial paper has a cut-off. */
export function foldEvents(
  activity: Activity,
  events: readonly ActivityEvent[],
  cutOffAt: number | null = null,
): Activity {
  for (const event of [...events].sort((a, b) => a.seq - b.seq)) {
    if (event.seq > activity.lastSeq) applyEvent(activity, event, cutOffAt);
  }
  return activity;
}

/** `held` is a paper that waits only for its trial's release. */
export type StoredState = AttemptState | 'held';

export interface StateFacts {
  state: StoredState;
  lastWorkAt: number;
  cutOffAt: number | null;
}

/** A stored state may lag the clock by a moment; abandonment is decided here. A trial paper is never abandoned. */
export function stateAt({ state, lastWorkAt, cutOffAt }: StateFacts, now: number): AttemptState {
  if (state === 'held') return 'marking';
  return state === 'in_progress' && cutOffAt === null && now - lastWorkAt >= ABANDONED_AFTER ? 'abandoned' : state;
}

export const isFinished = (state: AttemptState): boolean => state !== 'in_progress' && state !== 'abandoned';
