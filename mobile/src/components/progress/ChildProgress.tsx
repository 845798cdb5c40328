import type { Progress, ProgressQuery } from '@tracker/core/contract/progress';
import { filterAttempts, fullAttemptList, progressFigures } from '@tracker/core/rules/progress';
import { LEAST_QUESTIONS, weakestTopics } from '@tracker/core/rules/topics';
import { useState, type ReactNode } from 'react';

import { QueryState } from '@/components/query/QueryState';
import { TopicsCard } from '@/components/report/TopicsCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScroll } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';
import { subjectLooks } from '@/constants/subjects';
import type { LinkedChild } from '@/hooks/children';
import { useProgress } from '@/hooks/progress';
import { usePullToRefresh, type PullToRefresh } from '@/hooks/refresh';

import type { Charted } from './ChartCard';
import { HistoryRow } from './HistoryRow';
import { ProgressFilters } from './ProgressFilters';
import { ProgressHero } from './ProgressHero';
import { ScoreChart } from './ScoreChart';
import { TimeChart } from './TimeChart';

export function ChildProgress({ child }: { child: LinkedChild }): ReactNode {
  const query = useProgress(child.id);
  const refresh = usePullToRefresh(query.refetch);
  return (
    <QueryState query={query}>
      {(progress) =>
        progress.attempts.length + progress.abandoned.length > 0 ? (
          <Filtered progress={progress} refresh={refresh} />
        ) : (
          <ScreenScroll refresh={refresh}>
            <EmptyState
              icon="progress"
              title="No results yet"
              message={`Scores and times appear here once ${child.firstName} finishes a paper.`}
            />
          </ScreenScroll>
        )
      }
    </QueryState>
  );
}

function Filtered({ progress, refresh }: { progress: Progress; refresh: PullToRefresh }): ReactNode {
  const [chosen, choose] = useState<ProgressQuery>({});
  const filter = { term: progress.currentTermId ?? undefined, ...chosen };
  const attempts = filterAttempts(progress.attempts, filter);
  const abandoned = filterAttempts(progress.abandoned, filter);
  const withYear = !filter.term;
  return (
    <>
      <ProgressFilters terms={progress.terms} filter={filter} onChange={(change) => choose({ ...chosen, ...change })} />
      {attempts.length + abandoned.length > 0 ? (
        <ScreenList
          key={`${filter.subject} ${filter.term}`}
          data={fullAttemptList(attempts, abandoned)}
          keyExtractor={(attempt) => attempt.attemptId}
          header={
            <Overview
              attempts={attempts}
              withYear={withYear}
              abandonedCount={abandoned.length}
              topics={filterAttempts(progress.topics, filter)}
            />
          }
          refresh={refresh}
        >
          {(attempt) => <HistoryRow attempt={attempt} withYear={withYear} />}
        </ScreenList>
      ) : (
        <ScreenScroll refresh={refresh}>
          <EmptyState
            icon="filter"
            title="No attempts to show"
            message="No paper has been finished for this subject and term."
            action={{ label: 'Show all attempts', onPress: () => choose({ term: undefined }) }}
          />
        </ScreenScroll>
      )}
    </>
  );
}

interface OverviewProps extends Charted {
  abandonedCount: number;
  topics: Progress['topics'];
}

function Overview({ abandonedCount, topics, ...charted }: OverviewProps): ReactNode {
  const { attempts } = charted;
  const figures = progressFigures(attempts);
  return (
    <>
      <ProgressHero {...figures} />
      {figures.markedCount > 0 && <ScoreChart {...charted} />}
      <TopicsCard
        title="Weakest topics"
        topics={weakestTopics(topics).map((each) => ({ ...each, detail: subjectLooks[each.subject].shortLabel }))}
        note={`Marks in these papers, for topics with ${LEAST_QUESTIONS} questions or more.`}
      />
      {attempts.length > 0 && <TimeChart {...charted} />}
      <SectionHead
        title="Attempts"
        trailing={<Text color="secondary">{attempts.length + abandonedCount} in all</Text>}
      />
      {abandonedCount > 0 && (
        <Text variant="caption" color="secondary" className="-mt-3">
          Papers that were not finished count in no figure.
        </Text>
      )}
    </>
  );
}
