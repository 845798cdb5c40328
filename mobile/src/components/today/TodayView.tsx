import type { TodayReply } from '@tracker/core/contract/today';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChallengeCard } from '@/components/challenge/ChallengeCard';
import { NO_CHALLENGE } from '@/components/challenge/ChallengeList';
import { LiveBanners } from '@/components/live/LiveBanners';
import { QueryState } from '@/components/query/QueryState';
import { AttemptRow } from '@/components/report/AttemptRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ScreenScroll } from '@/components/ui/Screen';
import { SectionHead } from '@/components/ui/SectionHead';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { usePullToRefresh } from '@/hooks/refresh';
import { useToday } from '@/hooks/today';

export const NOTHING_YET = 'Nothing yet – papers your child starts appear here.';

const openChallenge = (): void => router.push('/challenge');

export function TodayView({ childId }: { childId: string }): ReactNode {
  const query = useToday(childId);
  const refresh = usePullToRefresh(query.refetch);
  return (
    <QueryState query={query}>
      {(today) => (
        <ScreenScroll refresh={refresh}>
          <LiveBanners />
          {today.challenge ? <ThisWeek today={today} /> : today.reports.length > 0 && <NoChallenge />}
          {today.reports.length > 0 && (
            <View className="gap-2">
              <View className="pb-1">
                <SectionHead title="Latest reports" />
              </View>
              {today.reports.map((attempt) => (
                <AttemptRow key={attempt.attemptId} attempt={attempt} />
              ))}
            </View>
          )}
          {today.reports.length + today.live.length === 0 && <EmptyState icon="report" title={NOTHING_YET} />}
        </ScreenScroll>
      )}
    </QueryState>
  );
}

function ThisWeek({ today: { challenge, otherChallenges } }: { today: TodayReply }): ReactNode {
  return (
    challenge && (
      <Tappable onPress={openChallenge}>
        <ChallengeCard challenge={challenge} eyebrow="Weekly challenge">
          <View className="flex-row items-center justify-end gap-1">
            <Text weight="bold" color="on-fill">
              {otherChallenges > 0 ? `${otherChallenges} more this week` : 'See all weeks'}
            </Text>
            <Icon name="chevronRight" size={18} color="on-fill" />
          </View>
        </ChallengeCard>
      </Tappable>
    )
  );
}

/** Keeps past weeks within reach. */
function NoChallenge(): ReactNode {
  return (
    <Tappable onPress={openChallenge}>
      <Card className="flex-row items-center gap-3">
        <IconTile icon="challenge" tone="neutral" />
        <View className="flex-1 gap-0.5">
          <Text variant="label">Weekly challenge</Text>
          <Text variant="caption" color="secondary">
            {NO_CHALLENGE}
          </Text>
        </View>
        <Icon name="chevronRight" size={18} color="control" />
      </Card>
    </Tappable>
  );
}
