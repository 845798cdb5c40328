import type { Breakdown, ScoredPaper } from '@tracker/core/contract/leaderboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AttemptRow } from '@/components/report/AttemptRow';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';

import { SubjectTotals } from './SubjectTotals';
import { figure } from './wording';

/** The exceptions come first: they are few, and they are why a score can look lower than expected. */
const SECTIONS: { status: ScoredPaper['status']; title: string; note?: string }[] = [
  { status: 'awaiting_marking', title: 'Still to come', note: 'Writing is added once it has its mark.' },
  {
    status: 'retake',
    title: 'Retakes, not counted',
    note: 'Only the first go at a paper counts, because its report shows the answers.',
  },
  { status: 'counted', title: 'Papers counted' },
];

function Contribution({ paper: { status, score, maxScore } }: { paper: ScoredPaper }): ReactNode {
  const isCounted = status === 'counted';
  return (
    <>
      <Text variant="label" weight="extrabold" color={isCounted ? 'accent' : 'muted'} tabular>
        {score === null ? '–' : `${isCounted ? '+' : ''}${figure(score)}`}
      </Text>
      <Text variant="caption" color="secondary" tabular>
        of {figure(maxScore)}
      </Text>
    </>
  );
}

export function ScoreBreakdown({ breakdown }: { breakdown: Breakdown }): ReactNode {
  return (
    <>
      <SubjectTotals subjects={breakdown.subjects} />
      {SECTIONS.map(({ status, title, note }) => {
        const papers = breakdown.papers.filter((paper) => paper.status === status);
        return (
          papers.length > 0 && (
            <View key={status} role="group" aria-label={title} className="gap-2">
              <View>
                <SectionHead title={title} />
                {note !== undefined && <Text color="secondary">{note}</Text>}
              </View>
              {papers.map((paper) => (
                <AttemptRow key={paper.attemptId} attempt={paper}>
                  {status === 'awaiting_marking' ? undefined : <Contribution paper={paper} />}
                </AttemptRow>
              ))}
            </View>
          )
        );
      })}
    </>
  );
}
