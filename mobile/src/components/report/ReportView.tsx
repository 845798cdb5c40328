import type { Report } from '@tracker/core/contract/report';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ATTEMPT_NOT_FOUND } from '@/components/query/NotFound';
import { QueryState } from '@/components/query/QueryState';
import { LinkCard } from '@/components/today/LinkCard';
import { Callout } from '@/components/ui/Callout';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { Pill } from '@/components/ui/Pill';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHead } from '@/components/ui/SectionHead';
import { subjectLooks } from '@/constants/subjects';
import { useChild } from '@/hooks/children';
import { openTrialResults } from '@/hooks/navigation';
import { usePullToRefresh } from '@/hooks/refresh';
import { usePrefetchedQuestions, useReport } from '@/hooks/reports';
import { useRetakeWatch } from '@/hooks/sittings';
import { isWithdrawn } from '@/services/apiError';
import { isSealed } from '@/services/sealedPapers';

import { AnswerRow } from './AnswerRow';
import { ResultHero } from './ResultHero';
import { sealWords } from './sealing';
import { TimeCard } from './TimeCard';
import { TopicsCard } from './TopicsCard';
import { WritingCard } from './WritingCard';

export function ReportView({ attemptId }: { attemptId: string }): ReactNode {
  const query = useReport(attemptId);
  const report = isWithdrawn(query.error) ? undefined : query.data;
  const child = useChild(report?.childId);
  useRetakeWatch();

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
      <QueryState
        query={query}
        explain={({ code, status }) =>
          code === 'in_progress' ? stillSitting : status === 404 ? ATTEMPT_NOT_FOUND : undefined
        }
      >
        {(shown) => <ReportBody report={shown} refetch={query.refetch} />}
      </QueryState>
    </>
  );
}

function ReportBody({ report, refetch }: { report: Report; refetch: () => Promise<unknown> }): ReactNode {
  usePrefetchedQuestions(report);
  const { attemptId, childId, questions, submittedAt, trial } = report;
  const sealed = isSealed(report);
  const [wantsWrong, setWantsWrong] = useState(false);
  const wrong = questions.filter(({ correct }) => correct === false);
  // A corrected key can leave none.
  const wrongOnly = wantsWrong && wrong.length > 0;
  const open = (questionId: string): void =>
    router.navigate({ pathname: '/question/[questionId]', params: { questionId, attempt: attemptId } });

  return (
    <ScreenList
      data={wrongOnly ? wrong : questions}
      keyExtractor={({ id }) => id}
      getItemType={({ isWriting }) => String(isWriting)}
      refresh={usePullToRefresh(refetch)}
      header={
        <>
          <ResultHero report={report} />
          {trial?.isReleased && (
            <LinkCard
              icon="star"
              tone="accent"
              title="See the whole trial"
              detail={trial.title}
              onPress={() => openTrialResults(trial.id, childId)}
            />
          )}
          <TimeCard report={report} />
          <TopicsCard title="Marks by topic" topics={report.topics} />
          <SectionHead
            title={questions.every(({ isWriting }) => isWriting) ? 'Writing' : 'Questions'}
            trailing={
              wrong.length > 0 && (
                <Pill
                  role="checkbox"
                  label={`Wrong only (${wrong.length})`}
                  selected={wrongOnly}
                  onPress={() => setWantsWrong(!wrongOnly)}
                />
              )
            }
          />
          {sealed && <Callout tone="neutral" {...sealWords(report)} />}
        </>
      }
    >
      {(question) => {
        const Answer = question.isWriting ? WritingCard : AnswerRow;
        return (
          <Answer question={question} onOpen={submittedAt === null || sealed ? undefined : () => open(question.id)} />
        );
      }}
    </ScreenList>
  );
}
