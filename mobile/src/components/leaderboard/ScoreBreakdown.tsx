import type { Breakdown, ScoredPaper, UnsatPaper } from '@tracker/core/contract/leaderboard';
import { counted } from '@tracker/core/rules/counted';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AttemptRow } from '@/components/report/AttemptRow';
import { PaperRow } from '@/components/report/PaperRow';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';
import { openLive, openReport } from '@/hooks/navigation';

import { SubjectTotals } from './SubjectTotals';
import { canStillCount, dayAndMonth, figure } from './wording';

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

function Note({ text, color }: { text: string; color: 'warning' | 'accent' | 'muted' }): ReactNode {
  return (
    <Text variant="caption" weight="semibold" color={color} className="max-w-20 text-right">
      {text}
    </Text>
  );
}

function SubmittedRow({ paper }: { paper: ScoredPaper }): ReactNode {
  if (paper.status === 'awaiting_marking') return <AttemptRow attempt={paper} />;
  return (
    <AttemptRow attempt={paper}>
      {paper.status === 'awaiting_results' ? (
        <Note text="Awaiting results" color="warning" />
      ) : (
        <Contribution paper={paper} />
      )}
    </AttemptRow>
  );
}

function UnsatRow({ paper }: { paper: UnsatPaper }): ReactNode {
  const { status, attemptId, dueDate, maxScore } = paper;
  const open = status === 'in_progress' ? openLive : openReport;
  const notes = {
    open: `Up to ${counted(maxScore, 'mark')}`,
    in_progress: 'In progress',
    missed: 'Not sat',
    sat_later: 'Sat after the term',
  };
  return (
    <PaperRow
      paper={paper}
      when={`Due ${dayAndMonth(dueDate)}`}
      onPress={attemptId ? () => open(attemptId) : undefined}
    >
      <Note text={notes[status]} color={canStillCount(paper) ? 'accent' : 'muted'} />
    </PaperRow>
  );
}

function Section({ title, note, rows }: { title: string; note?: string; rows: ReactNode[] }): ReactNode {
  if (rows.length === 0) return null;
  return (
    <View role="group" aria-label={title} className="gap-2">
      <View>
        <SectionHead title={title} />
        {note !== undefined && <Text color="secondary">{note}</Text>}
      </View>
      {rows}
    </View>
  );
}

/** The exceptions come first: they are few, and they are why a score can look lower than expected. */
export function ScoreBreakdown({ breakdown }: { breakdown: Breakdown }): ReactNode {
  const submitted = (status: ScoredPaper['status']): ReactNode[] =>
    breakdown.papers
      .filter((paper) => paper.status === status)
      .map((paper) => <SubmittedRow key={paper.attemptId} paper={paper} />);
  const unsat = (isOpen: boolean): ReactNode[] =>
    breakdown.unsat
      .filter((paper) => canStillCount(paper) === isOpen)
      .map((paper) => <UnsatRow key={paper.assignmentId} paper={paper} />);
  return (
    <>
      <SubjectTotals subjects={breakdown.subjects} />
      <Section
        title="Can still be sat"
        note="These count if they are submitted before the term ends."
        rows={unsat(true)}
      />
      <Section
        title="Still to come"
        note="Writing is added once it has its mark."
        rows={submitted('awaiting_marking')}
      />
      <Section
        title="Waiting for the trial’s results"
        note="A trial’s marks are added once the college releases them."
        rows={submitted('awaiting_results')}
      />
      <Section
        title="Not sat in time"
        note="The score is a sum, so these lower a rank however well the rest went."
        rows={unsat(false)}
      />
      <Section
        title="Retakes, not counted"
        note="Only the first go at a paper counts, because its report shows the answers."
        rows={submitted('retake')}
      />
      <Section title="Papers counted" rows={submitted('counted')} />
    </>
  );
}
