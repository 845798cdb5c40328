import type { TodayReply } from '@tracker/core/contract/today';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChallengeCard } from '@/components/challenge/ChallengeCard';
import { noChallengeText, weekOfText } from '@/components/challenge/wording';
import { LiveBanners } from '@/components/live/LiveBanners';
import { QueryState } from '@/components/query/QueryState';
import { AttemptRow } from '@/components/report/AttemptRow';
import { EmailOffer } from '@/components/settings/EmailOffer';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScroll } from '@/components/ui/Screen';
import { SectionHead } from '@/components/ui/SectionHead';
import { Tappable } from '@/components/ui/Tappable';
import type { LinkedChild } from '@/hooks/children';
import { useServerMinute } from '@/hooks/clock';
import { hasWork, useHomeworkSummary, type HomeworkSummary } from '@/hooks/homework';
import { openLive } from '@/hooks/navigation';
import { usePullToRefresh } from '@/hooks/refresh';
import { useSittings } from '@/hooks/sittings';
import { useToday } from '@/hooks/today';

import { CardLink } from './CardLink';
import { DueCard } from './DueCard';
import { LinkCard } from './LinkCard';
import { TodayTrials } from './TodayTrials';

export const NOTHING_YET = 'Nothing yet – papers your child starts appear here.';

const openChallenge = (): void => router.navigate('/challenge');

export function TodayView({ child }: { child: LinkedChild }): ReactNode {
  const query = useToday(child.id);
  const homework = useHomeworkSummary([child]);
  const refresh = usePullToRefresh(() => Promise.all([query.refetch(), homework.refetch()]));
  return (
    <QueryState query={query} alsoShown={homework.query}>
      {(today) => (
        <ScreenScroll refresh={refresh}>
          <Cards child={child} today={today} homework={homework}>
            {today.trials.length > 0 && (
              <TodayTrials child={child} today={today} failing={query.isError} refetch={query.refetch} />
            )}
          </Cards>
        </ScreenScroll>
      )}
    </QueryState>
  );
}

interface CardsProps {
  child: LinkedChild;
  today: TodayReply;
  homework: HomeworkSummary;
  /** Sits under the papers being sat. */
  children: ReactNode;
}

function Cards({ child: { id, firstName }, today, homework, children }: CardsProps): ReactNode {
  const sittings = useSittings().data;
  const open = sittings ?? today.live;
  const hasHistory = today.reports.length + today.trials.length > 0 || homework.pages?.some(hasWork);
  const isEmpty = hasHistory === false && !today.challenge && open.every(({ childId }) => childId !== id);
  return (
    <>
      <LiveBanners />
      {/* The banners are never kept offline, but Today's own reply is. */}
      {!sittings &&
        today.live.map(({ attemptId, paper }) => (
          <LinkCard
            key={attemptId}
            icon="history"
            tone="accent"
            title={`${firstName} was sitting a paper`}
            detail={`${paper.title}, as of the last update`}
            onPress={() => openLive(attemptId)}
          />
        ))}
      {children}
      <DueCard homework={homework} />
      {(today.challenge || hasHistory) && <ThisWeek today={today} />}
      <EmailOffer />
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
      {/* Under a sibling's banner, the usual words would seem to deny it. */}
      {isEmpty && <EmptyState icon="report" title={open.length > 0 ? `No papers for ${firstName} yet` : NOTHING_YET} />}
    </>
  );
}

function ThisWeek({ today: { challenge, otherChallenges, changesAt } }: { today: TodayReply }): ReactNode {
  const now = useServerMinute();
  if (!challenge) {
    // Past weeks stay within reach.
    const detail = noChallengeText(changesAt, now);
    return (
      <LinkCard icon="challenge" tone="neutral" title="Weekly challenge" detail={detail} onPress={openChallenge} />
    );
  }
  const isPast = now >= Date.parse(challenge.dueAt);
  return (
    <Tappable onPress={openChallenge}>
      <ChallengeCard
        challenge={challenge}
        eyebrow={isPast ? `Challenge · ${weekOfText(challenge.weekOf)}` : 'Weekly challenge'}
      >
        <CardLink
          label={
            otherChallenges > 0 && now < Date.parse(changesAt) ? `${otherChallenges} more this week` : 'See all weeks'
          }
        />
      </ChallengeCard>
    </Tappable>
  );
}
