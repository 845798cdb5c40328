import type { LivePaper, Pace } from '../contract/live';

type PaperSize = Pick<LivePaper, 'questionCount' | 'allowedSeconds'>;

export interface Progress {
  answered: number;
  wordCount: number;
}

export function paceOf(
  { questionCount, allowedSeconds }: PaperSize,
  { answered, wordCount }: Progress,
  elapsedSeconds: number,
): { pace: Pace; expectedSeconds: number } {
  // On a single writing task a draft is not a finished answer.
  const finished = questionCount === 1 && wordCount > 0 ? 0 : answered;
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

/** Twice a question's share of the allowed time. */
export const slowAfterSeconds = ({ questionCount, allowedSeconds }: PaperSize): number =>
  (2 * allowedSeconds) / questionCount;

export const isSlowQuestion = (paper: PaperSize, seconds: number): boolean => seconds > slowAfterSeconds(paper);
