import type { Sheet, SheetAnswer } from '@tracker/core/contract/student';
import { isClosed, isPastCutOff } from './cut-off';
import { mergeDrafts } from './merge-drafts';
import { answerTo, asWork, essentials, isDraft, withEvents, type Unsent } from './unsent';

/** Writing that could not be merged with what stands, and is the child's to take or leave. */
export interface OtherVersion {
  questionIndex: number;
  at: string;
  text: string;
}

interface Outcome {
  event: Unsent;
  otherVersion?: OtherVersion;
}

/** Another screen's last event could share a millisecond with one of ours, so the answers must agree too. */
function countArrived(events: readonly Unsent[], { lastSentAt, answers }: Sheet): number {
  const isStoredDraft = (event: Unsent): boolean => answerTo(event, answers)?.draftTimes.includes(event.at) === true;
  const isStored = (event: Unsent): boolean => {
    if (isDraft(event)) return isStoredDraft(event);
    return event.type === 'answer' ? (answerTo(event, answers)?.answeredAt ?? '') >= event.at : event.type !== 'submit';
  };
  const arrived = events.slice(0, 1 + events.findLastIndex((event) => event.at === lastSentAt || isStoredDraft(event)));
  return arrived.every(isStored) ? arrived.length : 0;
}

/** Whether the answer is the one sent at `answeredAt`, or grew out of it on this screen. */
function follows(event: Unsent, answeredAt: string, events: readonly Unsent[]): boolean {
  const replaced = new Map(events.map(({ at, replaces }) => [at, replaces]));
  let at: Unsent['replaces'] = event.at;
  for (let steps = 0; at && at !== answeredAt && steps < events.length; steps += 1) at = replaced.get(at);
  return at === answeredAt;
}

const asVersion = ({ questionIndex, at, writtenText }: Unsent): OtherVersion => ({
  questionIndex: questionIndex ?? 0,
  at,
  text: writtenText ?? '',
});

function meetDrafts(event: Unsent, theirs: SheetAnswer, theirAt: string, isFinal: boolean): Outcome {
  const mine = event.writtenText ?? '';
  const merged = mergeDrafts(event.base, theirs.writtenText, mine);
  const standing = { ...event, replaces: theirAt, writtenText: merged ?? mine };
  if (merged !== undefined) return { event: merged === theirs.writtenText ? asWork(event) : standing };

  // The later one stands, since that is the screen that the child is at; so does one that they have handed in.
  return isFinal || event.at > theirAt
    ? { event: standing, otherVersion: { ...asVersion(event), at: theirAt, text: theirs.writtenText } }
    : { event: asWork(event), otherVersion: asVersion(event) };
}

function meet(event: Unsent, theirs: SheetAnswer | undefined, events: readonly Unsent[]): Outcome {
  if (event.type !== 'answer' || !theirs?.answeredAt || follows(event, theirs.answeredAt, events)) return { event };
  if (!isDraft(event)) return { event: theirs.answeredAt > event.at ? asWork(event) : event };
  if (events.some(({ replaces }) => replaces === event.at)) return { event: asWork(event) };
  const isHandedIn = events.some(({ type }) => type === 'submit');
  return meetDrafts(event, theirs, theirs.answeredAt, isHandedIn);
}

/**
 * What is left to send, now that the server's sheet is known. Events that arrived though their reply was lost
 * are dropped. Where another screen answered the same question, the later choice stands and writing is merged.
 * `tooLate` holds each question's last answer, where that came after the paper's end.
 */
export function reconcile(
  events: readonly Unsent[],
  sheet: Sheet,
): { events: Unsent[]; tooLate: Unsent[]; otherVersions: OtherVersion[] } {
  let { answers } = sheet;
  const arrived = countArrived(events, sheet);
  const isLate = (event: Unsent): boolean => isClosed(sheet) || isPastCutOff(event, sheet);
  const inTime = events.filter((event, slot) => slot < arrived || !isLate(event));
  const tooLate = essentials(events.slice(arrived).filter(isLate)).filter(({ type }) => type === 'answer');
  const outcomes = inTime.slice(arrived).map((event) => {
    const outcome = meet(event, answerTo(event, answers), inTime);
    // Two tabs may each have left a draft, and the second must then meet the first.
    if (isDraft(outcome.event)) answers = withEvents(answers, [outcome.event]);
    return outcome;
  });
  return {
    events: outcomes.map(({ event }) => ({ ...event, base: undefined })),
    tooLate,
    otherVersions: [
      ...outcomes.flatMap(({ otherVersion }) => otherVersion ?? []),
      ...tooLate.filter(({ writtenText }) => writtenText).map(asVersion),
    ],
  };
}
