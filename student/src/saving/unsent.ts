import type { EventBody } from '@tracker/core/contract/attempts';
import { LIMITS } from '@tracker/core/contract/limits';
import type { Sheet, SheetAnswer } from '@tracker/core/contract/student';
import { MINUTE } from '@tracker/core/rules/time';

export interface Action extends Omit<EventBody, 'seq' | 'at'> {
  /** Caused by the paper coming into sight, with no input from the child. */
  isPassive?: boolean;
}

/** An event is numbered only as it is sent, because another screen may take the next number first. */
export interface Unsent extends Action {
  /** Unique among one page's events, so it also serves as the event's identity. */
  at: string;
  /** On an answer: the time of the answer that the child saw, and replaced. */
  replaces?: string | null;
  /** On a shelved draft: the server's text, as this screen last knew it. */
  base?: string;
}

/** Keeps a call under the server's limit on a body, even at six bytes a character. */
const CHARACTERS_PER_CALL = LIMITS.bodyBytes / 8;

export const isDraft = (event: Action): boolean => typeof event.writtenText === 'string';
const isSubmit = (event: Action): boolean => event.type === 'submit';

export const answerTo = ({ questionIndex }: Action, answers: readonly SheetAnswer[]): SheetAnswer | undefined =>
  answers[(questionIndex ?? 0) - 1];

export const withBases = (events: readonly Unsent[], { answers }: Sheet): Unsent[] =>
  events.map((event) =>
    isDraft(event) ? { ...event, base: event.base ?? answerTo(event, answers)?.writtenText } : event,
  );

export const indexAfter = (events: readonly Unsent[], sheet: Sheet): number =>
  events.findLast(({ type }) => type === 'question_view' || type === 'answer')?.questionIndex ?? sheet.currentIndex;

/** The answers as they will stand once these events are stored. */
export function withEvents(answers: readonly SheetAnswer[], events: readonly Unsent[]): SheetAnswer[] {
  const result = answers.map((answer) => ({ ...answer }));
  for (const { type, at, questionIndex, chosenKey = null, writtenText, flagged } of events) {
    const answer = result[(questionIndex ?? 0) - 1];
    if (answer && type === 'flag') answer.flagged = flagged === true;
    if (answer && type === 'answer')
      Object.assign(answer, { chosenKey, writtenText: writtenText ?? '', answeredAt: at });
  }
  return result;
}

/** An outdated answer still shows that the child was working. */
export const asWork = ({ at, questionIndex, replaces }: Unsent): Unsent => ({
  type: 'active',
  at,
  questionIndex,
  replaces,
});

const minuteOf = ({ at }: Unsent): number => Math.floor(Date.parse(at) / MINUTE);

/**
 * Drops the text of drafts that `draft` outdates, so that an hour offline does not fill the browser's storage.
 * A trial keeps one a minute, since a tutor may have handed it in meanwhile, and only an earlier draft then counts.
 */
export function withoutOlderDrafts(events: readonly Unsent[], draft: Unsent, { cutOffAt }: Sheet): Unsent[] {
  const isOutdated = (event: Unsent): boolean =>
    isDraft(event) && event.questionIndex === draft.questionIndex && (!cutOffAt || minuteOf(event) === minuteOf(draft));
  return events.map((event) => (isOutdated(event) ? asWork(event) : event));
}

/** How many more events may be sent, keeping room under the attempt's limit for a last answer to every question. */
export const roomLeft = (sheet: Sheet): number =>
  Math.max(0, LIMITS.eventsPerAttempt - sheet.answers.length - sheet.lastSeq);

/** With no room left, only each question's last answer and the submit are worth keeping. */
export function essentials(events: readonly Unsent[]): Unsent[] {
  const answers = new Map<Unsent['questionIndex'], Unsent>();
  for (const event of events.filter(({ type }) => type === 'answer')) {
    const { replaces } = answers.get(event.questionIndex) ?? event;
    answers.set(event.questionIndex, { ...event, replaces });
  }
  return [...answers.values(), ...events.filter(isSubmit)];
}

/** The events to send next, from the front of the queue. */
export function nextCall(events: readonly Unsent[], sheet: Sheet): Unsent[] {
  const room = roomLeft(sheet) || (events.some(isSubmit) ? events.length : 0);
  let characters = 0;
  return events
    .slice(0, Math.min(room, LIMITS.eventsPerCall))
    .filter(({ writtenText }) => (characters += writtenText?.length ?? 0) <= CHARACTERS_PER_CALL);
}

export function toBody({ type, at, questionIndex, chosenKey, writtenText, flagged }: Unsent, seq: number): EventBody {
  return { seq, type, at, questionIndex, chosenKey, writtenText, flagged };
}
