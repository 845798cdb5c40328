import type { Progress, ProgressAttempt, ProgressQuery } from '@tracker/core/contract/progress';
import { filterAttempts, progressFigures } from '@tracker/core/rules/progress';
import { useState, type ReactNode } from 'react';

import { QueryState } from '@/components/query/QueryState';
import { AttemptRow } from '@/components/report/AttemptRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScroll } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';
import type { LinkedChild } from '@/hooks/children';
import { useProgress } from '@/hooks/progress';
import { usePullToRefresh, type PullToRefresh } from '@/hooks/refresh';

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
        progress.attempts.length > 0 ? (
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
  return (
    <>
      <ProgressFilters terms={progress.terms} filter={filter} onChange={(change) => choose({ ...chosen, ...change })} />
      {attempts.length > 0 ? (
        <ScreenList
          key={`${filter.subject} ${filter.term}`}
          data={[...attempts].reverse()}
          keyExtractor={(attempt) => attempt.attemptId}
          header={<Overview attempts={attempts} />}
          refresh={refresh}
        >
          {(attempt) => <AttemptRow attempt={attempt} />}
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

function Overview({ attempts }: { attempts: ProgressAttempt[] }): ReactNode {
  const figures = progressFigures(attempts);
  return (
    <>
      <ProgressHero {...figures} />
      {figures.markedCount > 0 && <ScoreChart attempts={attempts} />}
      <TimeChart attempts={attempts} />
      <SectionHead title="Attempts" trailing={<Text color="secondary">{attempts.length} in all</Text>} />
    </>
  );
}
