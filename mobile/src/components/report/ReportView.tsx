import type { Report } from '@tracker/core/contract/report';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryState } from '@/components/query/QueryState';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHead } from '@/components/ui/SectionHead';
import { subjectLooks } from '@/constants/subjects';
import { useChild } from '@/hooks/children';
import { usePullToRefresh } from '@/hooks/refresh';
import { usePrefetchedQuestions, useReport } from '@/hooks/reports';
import { useSittingsPoll } from '@/hooks/sittings';
import { isWithdrawn } from '@/services/apiError';

import { AnswerRow } from './AnswerRow';
import { ResultHero } from './ResultHero';
import { TimeCard } from './TimeCard';
import { WritingCard } from './WritingCard';

export function ReportView({ attemptId }: { attemptId: string }): ReactNode {
  const query = useReport(attemptId);
  const report = isWithdrawn(query.error) ? undefined : query.data;
  const child = useChild(report?.childId);
  useSittingsPoll();

  const facts = report && [
    child?.firstName,
    subjectLooks[report.subject].shortLabel,
    dayjs(report.endedOn).format('D MMM YYYY'),
  ];
  const stillSitting: EmptyStateProps = {
    icon: 'live',
    title: 'This paper is still being sat',
    message: 'The report will be here as soon as it’s submitted.',
    action: {
      label: 'Watch live',
      onPress: () => router.replace({ pathname: '/live/[attemptId]', params: { attemptId } }),
    },
  };

  return (
    <>
      <ScreenHeader title="Report" subtitle={facts?.filter(Boolean).join(' · ')} />
      <QueryState query={query} explain={({ code }) => (code === 'in_progress' ? stillSitting : undefined)}>
        {(shown) => <ReportBody report={shown} refetch={query.refetch} />}
      </QueryState>
    </>
  );
}

function ReportBody({ report, refetch }: { report: Report; refetch: () => Promise<unknown> }): ReactNode {
  usePrefetchedQuestions(report);
  const { attemptId, questions, submittedAt } = report;
  const open = (questionId: string): void =>
    router.push({ pathname: '/question/[questionId]', params: { questionId, attempt: attemptId } });

  return (
    <ScreenList
      data={questions}
      keyExtractor={({ id }) => id}
      getItemType={({ isWriting }) => String(isWriting)}
      refresh={usePullToRefresh(refetch)}
      header={
        <>
          <ResultHero report={report} />
          <TimeCard report={report} />
          <SectionHead title={questions.every(({ isWriting }) => isWriting) ? 'Writing' : 'Questions'} />
        </>
      }
    >
      {(question) => {
        const Answer = question.isWriting ? WritingCard : AnswerRow;
        return <Answer question={question} onOpen={submittedAt === null ? undefined : () => open(question.id)} />;
      }}
    </ScreenList>
  );
}
