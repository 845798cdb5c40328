import type { LeaderboardQuery } from '@tracker/core/contract/leaderboard';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScoreBreakdown } from '@/components/leaderboard/ScoreBreakdown';
import { boardTitle } from '@/components/leaderboard/wording';
import { QueryState } from '@/components/query/QueryState';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLeaderboard } from '@/hooks/leaderboard';
import { usePullToRefresh } from '@/hooks/refresh';

export default function Score(): ReactNode {
  const params = useLocalSearchParams<{ child?: string } & LeaderboardQuery>();
  const query = useLeaderboard(params.child ?? '', { class: params.class, term: params.term, subject: params.subject });
  const refresh = usePullToRefresh(query.refetch);
  return (
    <Screen>
      <ScreenHeader title="How this score is made" subtitle={query.data && boardTitle(query.data)} />
      <QueryState query={query}>
        {({ breakdown }) => (
          <ScreenScroll refresh={refresh}>
            <ScoreBreakdown breakdown={breakdown} />
          </ScreenScroll>
        )}
      </QueryState>
    </Screen>
  );
}
