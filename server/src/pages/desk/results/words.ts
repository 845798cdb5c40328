import type { AttemptState } from '@tracker/core/contract/common';
import type { Result } from '@tracker/core/rules/marking';
import type { Cell, CellStatus } from '../../../results/college/read-grid';

/** A finished paper with no score: its writing is unmarked, or its trial is unreleased. */
const WAITING = 'Waiting';

const STATUSES: Record<CellStatus, string> = {
  done: WAITING,
  missed: 'Missed',
  overdue: 'Overdue',
  in_progress: 'In progress',
  not_open: 'Not open yet',
  to_do: 'To do',
};

export const cellText = ({ status, percent }: Cell): string => (percent === null ? STATUSES[status] : `${percent}%`);

export function resultText(state: AttemptState, { score, maxScore, percent }: Result): string {
  if (state === 'abandoned') return 'Abandoned';
  if (state === 'in_progress') return STATUSES.in_progress;
  return score === null ? WAITING : `${score} of ${maxScore} (${percent}%)`;
}
