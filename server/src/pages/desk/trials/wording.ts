import { counted } from '@tracker/core/rules/counted';
import type { RollStatus } from '@tracker/core/rules/roll';
import { sydneyDay, sydneyTimeText } from '@tracker/core/rules/sydney';
import { MINUTE } from '@tracker/core/rules/time';
import type { Row } from '../../../platform/db/tables';
import type { Html } from '../../../platform/html/html';
import type { DescribedSeat, SatPaper } from '../../../sitting/trials/describe-seats';
import { badge } from '../parts/pieces';
import { instantText } from '../parts/words';

const LOOKS: Record<RollStatus, Parameters<typeof badge>> = {
  uncounted: ['Late answers', 'danger'],
  lost: ['Lost contact', 'danger'],
  stalled: ['Stalled', 'danger'],
  not_started: ['Not started', 'warning'],
  missed: ['Missed a paper', 'warning'],
  idle: ['Idle', 'neutral'],
  between: ['Between papers', 'neutral'],
  working: ['Working', 'info'],
  finished: ['Finished', 'success'],
};

export const statusName = (status: RollStatus): string => LOOKS[status][0];
export const statusBadge = (status: RollStatus): Html => badge(...LOOKS[status]);

/** A time of day, with its day unless that is today. */
export const timeText = (instant: number, now: number): string =>
  sydneyDay(instant) === sydneyDay(now) ? sydneyTimeText(instant) : instantText(instant);

/** How a paper ended, where that is not simply by the child's own hand. */
export function endingOf({ handedInBy, takesLateAnswers, lateAnswers, uncountedAnswers }: SatPaper): string {
  return [
    handedInBy === 'tutor' && 'handed in by a tutor',
    handedInBy === 'server' && takesLateAnswers && 'handed in at time up, with no word from the page',
    lateAnswers > 0 && `${counted(lateAnswers, 'late answer')} counted`,
    uncountedAnswers > 0 && `${counted(uncountedAnswers, 'answer')} came after the release, and not counted yet`,
  ]
    .filter(Boolean)
    .join('; ');
}

export function progressText({ open, turns }: DescribedSeat, papers: readonly Row<'papers'>[], now: number): string {
  if (!open) return `${turns.filter(({ status }) => status === 'done').length} of ${turns.length} handed in`;
  const done =
    open.words > 0
      ? counted(open.words, 'word')
      : `${open.answered} of ${papers[(open.trialPosition ?? 0) - 1]?.questionCount} answered`;
  const minutesLeft = Math.ceil(((open.cutOffAt ?? now) - now) / MINUTE);
  return `Paper ${open.trialPosition}: ${done}, ${minutesLeft > 0 ? `${minutesLeft} min left` : 'time up'}`;
}

export function statusNote({ status, open, turns }: DescribedSeat, now: number): string | undefined {
  if (open && status === 'lost') return `No word from the device since ${timeText(open.heardAt ?? now, now)}.`;
  if (open && (status === 'stalled' || status === 'idle'))
    return `No activity since ${timeText(open.lastWorkAt, now)}.`;
  const slot = turns.findIndex((turn) => turn.status === 'next' || turn.status === 'missed');
  const turn = turns[slot];
  if (open || !turn?.startBy) return undefined;
  if (turn.status === 'missed') return `Did not start paper ${slot + 1} in time.`;
  return `Can start paper ${slot + 1} until ${timeText(turn.startBy, now)}.`;
}

export function notesOf(entry: DescribedSeat, { closesAt }: Row<'trials'>, now: number): string {
  const endings = entry.sat.flatMap((paper, slot) =>
    paper && endingOf(paper) ? `Paper ${slot + 1}: ${endingOf(paper)}.` : [],
  );
  const extra = entry.extraMinutes > 0 && `${entry.extraMinutes} min extra.`;
  // The head of the roll says that once for everyone.
  const isPlain = entry.status === 'not_started' && entry.turns[0]?.startBy === closesAt;
  return [!isPlain && statusNote(entry, now), ...endings, extra].filter(Boolean).join(' ');
}
