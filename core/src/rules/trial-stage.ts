import type { ChildTrial, TrialPaper } from '../contract/trials';
import { canStart, statusAt, type PaperTurn } from './trial';

/** Where a whole trial stands for one child. A `position` counts from 1. */
export type TrialStage =
  | { name: 'coming' | 'missed' | 'awaiting_results' | 'released' }
  | { name: 'open' | 'sitting' | 'between'; paper: TrialPaper; position: number };

const turnOf = ({ status, startBy }: TrialPaper): PaperTurn => ({
  status,
  startBy: startBy === null ? null : Date.parse(startBy),
});

/** The papers as they stand at `now`, if the child has done nothing since the reply. */
export const papersAt = ({ papers }: ChildTrial, now: number): TrialPaper[] =>
  papers.map((paper) => ({ ...paper, status: statusAt(turnOf(paper), now) }));

/** The attempt at the last paper that the child has begun. */
export const latestAttemptId = ({ papers }: ChildTrial): string | null =>
  papers.filter(({ attemptId }) => attemptId !== null).at(-1)?.attemptId ?? null;

export function stageAt(trial: ChildTrial, now: number): TrialStage {
  if (trial.releasedAt !== null) return { name: 'released' };
  const opensAt = Date.parse(trial.opensAt);
  const hasBegun = latestAttemptId(trial) !== null;
  for (const [slot, paper] of trial.papers.entries()) {
    const place = { paper, position: slot + 1 };
    if (paper.status === 'sitting') return { name: 'sitting', ...place };
    if (canStart({ opensAt }, turnOf(paper), now)) return { name: hasBegun ? 'between' : 'open', ...place };
  }
  if (hasBegun) return { name: 'awaiting_results' };
  return { name: now < opensAt ? 'coming' : 'missed' };
}
