import { subject as subjects, type Subject } from '@tracker/core/contract/common';
import type { Breakdown, ScoredPaper, UnsatPaper } from '@tracker/core/contract/leaderboard';
import { fromHundredths } from '@tracker/core/rules/marking';
import { summaryOf } from '../reports/attempt-summaries';
import type { Submission } from './queries';

function statusOf({ isFirst, score, state, unreleasedTrialId }: Submission): ScoredPaper['status'] {
  if (!isFirst) return 'retake';
  if (score !== null) return 'counted';
  return state === 'held' || unreleasedTrialId ? 'awaiting_results' : 'awaiting_marking';
}

/** How one child's score is made, from their work in the board's course and term. A subject's board has `only` its own. */
export function breakdownOf(submissions: readonly Submission[], unsat: UnsatPaper[], only?: Subject): Breakdown {
  const shown = only ? [only] : subjects.options;
  const isShown = ({ subject }: { subject: Subject }): boolean => shown.includes(subject);
  return {
    subjects: shown.map((subject) => {
      const counted = submissions.filter((each) => each.subject === subject && statusOf(each) === 'counted');
      const sum = (marksOf: (submission: Submission) => number): number =>
        fromHundredths(counted.reduce((total, submission) => total + marksOf(submission), 0));
      const [score, maxScore] = [sum((each) => each.score ?? 0), sum((each) => each.outOf ?? each.maxScore)];
      return { subject, score, maxScore, paperCount: counted.length };
    }),
    papers: submissions.filter(isShown).map((each) => ({ ...summaryOf(each), status: statusOf(each) })),
    unsat: unsat.filter(isShown),
  };
}
