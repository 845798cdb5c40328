import type { Challenge, PastChallenge } from '@tracker/core/contract/challenges';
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
import { useServerMinute } from '@/hooks/clock';
import { openLive, openReport } from '@/hooks/navigation';
import { usePullToRefresh } from '@/hooks/refresh';
import { useChallenges } from '@/hooks/today';

import { ChallengeCard } from './ChallengeCard';
import { noChallengeText, statusLooks, weekOfText, weekText } from './wording';

const WHEN_NEXT = 'When the course sets one, it opens on Monday.';

export function ChallengeList({ childId }: { childId: string }): ReactNode {
  const query = useChallenges(childId);
  const refresh = usePullToRefresh(query.refetch);
  const now = useServerMinute();
  return (
    <QueryState query={query}>
      {({ current, past, changesAt }) =>
        current.length + past.length === 0 ? (
          <ScreenScroll refresh={refresh}>
            <EmptyState icon="challenge" title={noChallengeText(changesAt, now)} message={WHEN_NEXT} />
          </ScreenScroll>
        ) : (
          <ScreenList
            data={past}
            keyExtractor={({ assignmentId }) => assignmentId}
            refresh={refresh}
            header={
              <>
                {current.length === 0 && (
                  <Callout icon="challenge" title={noChallengeText(changesAt, now)} message={WHEN_NEXT} />
                )}
                {current.map((challenge) => (
                  <ChallengeCard key={challenge.assignmentId} challenge={challenge} eyebrow={weekText(challenge, now)}>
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
  return <Button variant="tint" icon="live" label="Watch live" onPress={() => openLive(attemptId)} />;
}

function PastWeek({ challenge }: { challenge: PastChallenge }): ReactNode {
  const { status, attemptId, weekOf, late } = challenge;
  const isDone = status === 'done' && attemptId !== null;
  return (
    <PaperRow
      paper={challenge}
      when={`${weekOfText(weekOf)}${late ? ' · Late' : ''}`}
      onPress={isDone ? () => openReport(attemptId) : undefined}
    >
      {isDone ? <ScoreTag result={challenge} /> : <Badge {...statusLooks.missed} />}
    </PaperRow>
  );
}
