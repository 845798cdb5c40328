import { subject as subjects } from '@tracker/core/contract/common';
import type { Breakdown, ScoredPaper } from '@tracker/core/contract/leaderboard';
import { fromHundredths } from '@tracker/core/rules/marking';
import { endOfSydneyDay, sydneyInstant } from '@tracker/core/rules/sydney';
import type { TermDays } from '@tracker/core/rules/terms';
import { summaryOf } from '../reports/attempt-summaries';
import type { Submission } from './queries';

function statusOf({ isFirst, score }: Submission): ScoredPaper['status'] {
  if (!isFirst) return 'retake';
  return score === null ? 'awaiting_marking' : 'counted';
}

export const isCounted = (submission: Submission): boolean => statusOf(submission) === 'counted';

export function submittedIn(submissions: readonly Submission[], courseId: string, term: TermDays): Submission[] {
  const [from, to] = [sydneyInstant(term.startsOn), endOfSydneyDay(term.endsOn)];
  return submissions.filter((each) => each.courseId === courseId && each.submittedAt >= from && each.submittedAt < to);
}

/** How one child's score is made, from their submissions in the board's course and term. */
export function breakdownOf(submissions: readonly Submission[]): Breakdown {
  return {
    subjects: subjects.options.map((subject) => {
      const counted = submissions.filter((submission) => submission.subject === subject && isCounted(submission));
      const sum = (field: 'score' | 'maxScore'): number =>
        fromHundredths(counted.reduce((total, submission) => total + (submission[field] ?? 0), 0));
      return { subject, score: sum('score'), maxScore: sum('maxScore'), paperCount: counted.length };
    }),
    papers: submissions.map((submission) => ({ ...summaryOf(submission), status: statusOf(submission) })),
  };
}
