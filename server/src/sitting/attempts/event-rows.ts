import type { EventBody } from '@tracker/core/contract/attempts';
import { countWords } from '@tracker/core/rules/activity';
import { toFlag, type Row } from '../../platform/db/tables';
import { conflict, invalid } from '../../platform/http/refusal';

export type EventRow = Row<'events'>;

const CONTENT = ['claimedAt', 'type', 'questionIndex', 'chosenKey', 'flagged', 'writtenText'] as const;

/** For new events only: a stored one must stay repeatable after its paper is corrected. */
export function checkAgainstPaper(event: EventRow, choiceKeys: readonly string[]): void {
  if (!event.questionIndex) return;
  const keys = choiceKeys[event.questionIndex - 1];
  const refuse = (problem: string): Error => invalid(`Event ${event.seq}: ${problem}`);
  if (keys === undefined) throw refuse(`questionIndex is past the paper's ${choiceKeys.length} questions`);
  if (event.type !== 'answer') return;
  if (event.chosenKey && !keys.includes(event.chosenKey)) {
    throw refuse(`chosenKey ${event.chosenKey} is not a choice of question ${event.questionIndex}`);
  }
  if (event.writtenText && keys) throw refuse(`question ${event.questionIndex} takes a chosenKey, not writtenText`);
}

/** Keeps only the fields that the event's type uses. */
export function toEventRow(attemptId: string, event: EventBody, now: number): EventRow {
  const claimedAt = Date.parse(event.at);
  const isAnswer = event.type === 'answer';
  const writtenText = (isAnswer && event.writtenText) || null;
  return {
    attemptId,
    seq: event.seq,
    at: Math.min(claimedAt, now),
    claimedAt,
    type: event.type,
    questionIndex: event.questionIndex ?? null,
    chosenKey: (isAnswer && event.chosenKey) || null,
    flagged: toFlag(event.type === 'flag' && event.flagged === true),
    words: writtenText ? countWords(writtenText) : 0,
    writtenText,
  };
}

/** Drops repeats, whether of a stored event or within the call. A repeat with other content is refused. */
export function withoutRepeats(sent: readonly EventRow[], stored: readonly EventRow[]): EventRow[] {
  const known = new Map(stored.map((event) => [event.seq, event]));
  return sent.filter((event) => {
    const earlier = known.get(event.seq);
    if (earlier && CONTENT.some((field) => earlier[field] !== event[field])) {
      throw conflict('event_conflict', `Event ${event.seq} was already sent with different content`);
    }
    known.set(event.seq, event);
    return !earlier;
  });
}
