import type { EventBody } from '@tracker/core/contract/attempts';
import { LIMITS } from '@tracker/core/contract/limits';
import type { Sheet, SheetAnswer } from '@tracker/core/contract/student';

export type Action = Omit<EventBody, 'seq' | 'at'>;

/** An event is numbered only as it is sent, because another screen may take the next number first. */
export interface Unsent extends Action {
  /** Unique among one page's events, so it also serves as the event's identity. */
  at: string;
  /** On an answer: the time of the answer that the child saw, and replaced. */
  replaces?: string | null;
}

/** Keeps a call under the server's limit on a body, even at six bytes a character. */
const CHARACTERS_PER_CALL = LIMITS.bodyBytes / 8;

const isDraft = (event: Action): boolean => typeof event.writtenText === 'string';
const isSubmit = (event: Action): boolean => event.type === 'submit';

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
const asWork = ({ at, questionIndex, replaces }: Unsent): Unsent => ({ type: 'active', at, questionIndex, replaces });

/** Drops the text of drafts that `draft` outdates, so that an hour offline does not fill the browser's storage. */
export const withoutOlderDrafts = (events: readonly Unsent[], draft: Unsent): Unsent[] =>
  events.map((event) => (isDraft(event) && event.questionIndex === draft.questionIndex ? asWork(event) : event));

/** Two screens wrote without seeing each other. Both texts are kept, with their shared opening once. */
export function joinDrafts(theirs: string, mine: string): string {
  if (mine.includes(theirs)) return mine;
  if (theirs.includes(mine)) return theirs;
  let shared = 0;
  while (theirs[shared] === mine[shared]) shared += 1;
  while (shared > 0 && /\S/.test(mine.charAt(shared - 1))) shared -= 1;
  return `${theirs}\n\n${mine.slice(shared)}`.slice(0, LIMITS.writingCharacters);
}

/** Another screen's last event could share a millisecond with one of ours, so the answers must agree too. */
function countArrived(events: readonly Unsent[], { lastSentAt, answers }: Sheet): number {
  const arrived = events.slice(0, 1 + events.findIndex(({ at }) => at === lastSentAt));
  const isStored = ({ type, at, questionIndex }: Unsent): boolean =>
    type === 'answer' ? (answers[(questionIndex ?? 0) - 1]?.answeredAt ?? '') >= at : type !== 'submit';
  return arrived.every(isStored) ? arrived.length : 0;
}

/**
 * What is left to send, now that the server's sheet is known. Events that arrived though their reply was lost
 * are dropped. Where another screen answered the same question, the later choice stands and writing is joined.
 */
export function reconcile(events: readonly Unsent[], sheet: Sheet): Unsent[] {
  return events.slice(countArrived(events, sheet)).map((event) => {
    const theirs = sheet.answers[(event.questionIndex ?? 0) - 1];
    if (event.type !== 'answer' || !theirs?.answeredAt) return event;
    const { answeredAt } = theirs;
    const wasSeen = events.some(
      ({ questionIndex, at, replaces }) => questionIndex === event.questionIndex && [at, replaces].includes(answeredAt),
    );
    if (wasSeen) return event;
    if (!isDraft(event)) return answeredAt > event.at ? asWork(event) : event;
    return { ...event, replaces: answeredAt, writtenText: joinDrafts(theirs.writtenText, event.writtenText ?? '') };
  });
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
