import type { LivePaper, Pace } from '../contract/live';

type PaperSize = Pick<LivePaper, 'questionCount' | 'allowedSeconds'>;

/** `finished` leaves out drafts, which are never finished answers. */
export function paceOf(
  { questionCount, allowedSeconds }: PaperSize,
  finished: number,
  elapsedSeconds: number,
): { pace: Pace; expectedSeconds: number } {
  // Both sides are scaled to whole numbers, so that 0.9 and 1.1 are exact at the boundary.
  const elapsed = 10 * elapsedSeconds * questionCount;
  const isAhead = elapsed < 9 * allowedSeconds * finished;
  // With nothing answered, the first question's share is allowed before the child is behind.
  const isBehind = elapsed > 11 * allowedSeconds * Math.max(1, finished);
  return {
    pace: isAhead ? 'ahead' : isBehind ? 'behind' : 'on_pace',
    expectedSeconds: Math.round((allowedSeconds * finished) / questionCount),
  };
}

export const isAllWriting = ({ writingIndexes, questionCount }: LivePaper): boolean =>
  writingIndexes.length === questionCount;
