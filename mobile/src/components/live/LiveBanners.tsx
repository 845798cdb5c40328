import type { Sitting } from '@tracker/core/contract/live';
import { secondOnClock } from '@tracker/core/rules/paper-clock';
import { clockText } from '@tracker/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useChild } from '@/hooks/children';
import { useServerNow } from '@/hooks/clock';
import { openLive } from '@/hooks/navigation';
import { useOnline, useScreenInView } from '@/hooks/presence';
import { useSittings } from '@/hooks/sittings';
import { useFamilyPoll } from '@/services/notices/familyPoll';

import { paceLooks } from './pace';
import { progressText } from './wording';

/** A banner for each paper that any linked child is sitting; nothing when there is none. */
export function LiveBanners(): ReactNode {
  const { data, isError } = useSittings();
  const pollFails = useFamilyPoll(({ status }) => status === 'failing');
  const connected = useOnline() && !isError && !pollFails;
  return data?.map((sitting) => <LiveBanner key={sitting.attemptId} sitting={sitting} connected={connected} />);
}

function LiveBanner({ sitting, connected }: { sitting: Sitting; connected: boolean }): ReactNode {
  const { attemptId, childId, paper, pace } = sitting;
  const name = useChild(childId)?.firstName ?? 'Your child';
  const now = useServerNow(useScreenInView() && connected ? 250 : null);
  const elapsed = Math.max(sitting.elapsedSeconds, secondOnClock(Date.parse(sitting.clockZeroAt), now));

  const headline = `${name} ${connected ? 'is' : 'was'} sitting a paper`;

  const watch = (): void => {
    openLive(attemptId);
  };

  return (
    <Tappable onPress={watch}>
      <Hero className="gap-4">
        <View className="flex-row items-center gap-3">
          <IconTile icon={connected ? 'live' : 'offline'} tone="glass" size={48} />
          <View className="flex-1">
            <Text variant="section" color="on-fill">
              {headline}
            </Text>
            <Text color="on-fill-soft" numberOfLines={2}>
              {paper.title}
            </Text>
          </View>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Badge tone="glass" label={progressText(sitting)} />
          <Badge tone="glass" icon={paceLooks[pace].icon} label={paceLooks[pace].label} />
        </View>
        <ProgressBar label="Time used" value={elapsed / paper.allowedSeconds} color="on-fill" track="glass" />
        <View className="-mt-1 flex-row flex-wrap items-center justify-between gap-x-4">
          <Text color="on-fill-soft" tabular>
            {clockText(elapsed)} of {clockText(paper.allowedSeconds)}
          </Text>
          <View className="flex-row items-center gap-1">
            <Text weight="bold" color="on-fill">
              {connected ? 'Watch live' : 'Reconnecting…'}
            </Text>
            <Icon name="chevronRight" size={18} color="on-fill" />
          </View>
        </View>
      </Hero>
    </Tappable>
  );
}
