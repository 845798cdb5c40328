import { subject as subjects } from '@tracker/core/contract/common';
import type { Breakdown, ScoredPaper } from '@tracker/core/contract/leaderboard';
import { fromHundredths } from '@tracker/core/rules/marking';
import { summaryOf } from '../reports/attempt-summaries';
import type { Submission } from './queries';

function statusOf({ isFirst, score }: Submission): ScoredPaper['status'] {
  if (!isFirst) return 'retake';
  return score === null ? 'awaiting_marking' : 'counted';
}

/** How one child's score is made, from their submissions in the board's course and term. */
export function breakdownOf(submissions: readonly Submission[]): Breakdown {
  return {
    subjects: subjects.options.map((subject) => {
      const counted = submissions.filter((each) => each.subject === subject && statusOf(each) === 'counted');
      const sum = (marksOf: (submission: Submission) => number): number =>
        fromHundredths(counted.reduce((total, submission) => total + marksOf(submission), 0));
      const [score, maxScore] = [sum((each) => each.score ?? 0), sum((each) => each.outOf ?? each.maxScore)];
      return { subject, score, maxScore, paperCount: counted.length };
    }),
    papers: submissions.map((submission) => ({ ...summaryOf(submission), status: statusOf(submission) })),
  };
}
