import type { Subject } from '@tracker/core/contract/common';
import type { BoardTerm, TrialResult } from '@tracker/core/contract/leaderboard';

import { subjectLooks } from '@/constants/subjects';

import type { BoardHead } from './HeadCard';
import { dayAndMonth, paperOf, termStatus } from './wording';

export function termHead(term: BoardTerm, subject: Subject | null): BoardHead {
  const paper = paperOf(subject);
  const whenEmpty = {
    upcoming: ['A fresh start', 'The board opens with the term. Everyone begins level.'],
    running: ['Everyone starts level', `The first marked ${paper} of the term will open the board.`],
    final: ['A quiet term', `No ${paper}s were marked for this class, so nobody was ranked.`],
  } as const;
  return {
    name: subject ? `${subjectLooks[subject].shortLabel} board` : undefined,
    icon: subject ? subjectLooks[subject].icon : 'leaderboard',
    status: { icon: term.state === 'final' ? 'checkCircle' : 'clock', label: termStatus(term) },
    whenEmpty: whenEmpty[term.state],
  };
}

export const trialHead = ({ title, heldOn }: TrialResult): BoardHead => ({
  name: title,
  icon: 'timer',
  status: { icon: 'calendar', label: dayAndMonth(heldOn) },
  whenEmpty: ['Nobody is ranked', 'A rank takes a mark for every paper of the trial, writing included.'],
});
