import type { Challenge, PastChallenge } from '@tracker/core/contract/challenges';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryState } from '@/components/query/QueryState';
import { PaperRow } from '@/components/report/PaperRow';
import { ScoreTag } from '@/components/report/ScoreTag';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScroll } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHead } from '@/components/ui/SectionHead';
import { openReport } from '@/hooks/navigation';
import { usePullToRefresh } from '@/hooks/refresh';
import { useChallenges } from '@/hooks/today';

import { ChallengeCard } from './ChallengeCard';

export const NO_CHALLENGE = 'No challenge this week';
const WHEN_NEXT = 'When the course sets one, it opens on Monday.';

export function ChallengeList({ childId }: { childId: string }): ReactNode {
  const query = useChallenges(childId);
  const refresh = usePullToRefresh(query.refetch);
  return (
    <QueryState query={query}>
      {({ current, past }) =>
        current.length + past.length === 0 ? (
          <ScreenScroll refresh={refresh}>
            <EmptyState icon="challenge" title={NO_CHALLENGE} message={WHEN_NEXT} />
          </ScreenScroll>
        ) : (
          <ScreenList
            data={past}
            keyExtractor={({ assignmentId }) => assignmentId}
            refresh={refresh}
            header={
              <>
                {current.length === 0 && <Callout icon="challenge" title={NO_CHALLENGE} message={WHEN_NEXT} />}
                {current.map((challenge) => (
                  <ChallengeCard key={challenge.assignmentId} challenge={challenge} eyebrow="This week">
                    <AttemptButton challenge={challenge} />
                  </ChallengeCard>
                ))}
                {past.length > 0 && <SectionHead title="Past weeks" />}
              </>
            }
          >
            {(challenge) => <PastWeek challenge={challenge} />}
          </ScreenList>
        )
      }
    </QueryState>
  );
}

function AttemptButton({ challenge: { attemptId, status } }: { challenge: Challenge }): ReactNode {
  if (attemptId === null) return null;
  if (status === 'done')
    return <Button variant="tint" icon="report" label="View report" onPress={() => openReport(attemptId)} />;
  const watch = (): void => router.push({ pathname: '/live/[attemptId]', params: { attemptId } });
  return <Button variant="tint" icon="live" label="Watch live" onPress={watch} />;
}

function PastWeek({ challenge }: { challenge: PastChallenge }): ReactNode {
  const { status, attemptId, weekOf, late } = challenge;
  const isDone = status === 'done' && attemptId !== null;
  return (
    <PaperRow
      paper={challenge}
      when={`Week of ${dayjs(weekOf).format('D MMM')}${late ? ' · Late' : ''}`}
      onPress={isDone ? () => openReport(attemptId) : undefined}
    >
      {isDone ? <ScoreTag result={challenge} /> : <Badge tone="neutral" label="Missed" />}
    </PaperRow>
  );
}
