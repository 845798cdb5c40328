import type { Sitting } from '@tracker/core/contract/live';
import { isAllWriting } from '@tracker/core/rules/pace';
import { clockText } from '@tracker/core/rules/time';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

import { placeInText } from '@/components/trialDay/wording';
import { Badge } from '@/components/ui/Badge';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useChild } from '@/hooks/children';
import { useTickingSitting, type Connection } from '@/hooks/live';
import { openLive } from '@/hooks/navigation';
import { useSittings } from '@/hooks/sittings';

import { headlineOf, type Headline } from './headline';
import { HeadlineText, TimeUsedBar } from './HeroParts';
import { PaceBadge } from './PaceBadge';
import { PresenceBadge } from './PresenceBadge';
import { connectionWords, isLost, quietOf, silenceLooks, stalledMinutes } from './silence';
import { isOver, progressText, remainingText, stallText } from './wording';

/** A banner for each paper that any linked child is sitting; nothing when there is none. */
export function LiveBanners(): ReactNode {
  return useSittings().data?.map((sitting) => <LiveBanner key={sitting.attemptId} heard={sitting} />);
}

interface Lead {
  headline: Headline;
  tile: ComponentProps<typeof IconTile>;
}

/** Live tells of this phone's silence and of a stall above its hero. The banner has only its headline for them. */
function leadOf(live: Sitting, heard: Sitting, name: string, connection: Connection): Lead {
  if (connection !== 'live') {
    const { title, message } = connectionWords[connection];
    return { headline: { title, note: message }, tile: silenceLooks.phone };
  }
  const stalled = stalledMinutes(heard);
  if (stalled !== null) return { headline: { title: stallText(name, stalled) }, tile: silenceLooks.stalled };
  return {
    headline: headlineOf(live, name),
    tile: isLost(live) ? silenceLooks.device : { icon: 'live', tone: 'glass' },
  };
}

/**
 * A held poll that has died is as silent as a child who has stopped. So the banner tells of idling or a stall only from
 * what the server has said, and asks once when its own clock reaches either.
 */
function useQuietConfirmed(live: Sitting, heard: Sitting): void {
  const { refetch } = useSittings();
  const suspected = quietOf(live) === quietOf(heard) ? null : quietOf(live);
  useEffect(() => {
    if (suspected) void refetch({ cancelRefetch: false });
  }, [suspected, refetch]);
}

function LiveBanner({ heard }: { heard: Sitting }): ReactNode {
  const { live, connection } = useTickingSitting(heard);
  useQuietConfirmed(live, heard);
  const name = useChild(live.childId)?.firstName ?? 'Your child';
  const frozen = connection !== 'live';
  const isWriting = isAllWriting(live.paper);
  const { headline, tile } = leadOf(live, heard, name, connection);
  const isPresenceTold = !frozen && (isLost(live) || stalledMinutes(heard) !== null);

  return (
    <Tappable onPress={() => openLive(live.attemptId)}>
      <Hero className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile {...tile} size={40} />
          <View className="flex-1">
            <Text weight="bold" color="on-fill">
              {`${name} ${frozen ? 'was' : 'is'} sitting ${live.trial ? placeInText(live.trial) : 'a paper'}`}
            </Text>
            <Text color="on-fill-soft" numberOfLines={1}>
              {live.paper.title}
            </Text>
          </View>
        </View>
        <HeadlineText {...headline} />
        {!isPresenceTold && (
          <View className="flex-row flex-wrap gap-2">
            <PresenceBadge live={heard} frozen={frozen} inMinutes />
            {!frozen && <PaceBadge live={live} />}
            {!isWriting && isOver(live) && <Badge tone="glass" icon="timer" label={remainingText(live)} />}
          </View>
        )}
        <TimeUsedBar live={live} />
        <View className="flex-row flex-wrap items-center justify-between gap-x-4">
          <View>
            {!isWriting && (
              <Text weight="semibold" color="on-fill" tabular>
                {progressText(live)}
              </Text>
            )}
            <Text color="on-fill-soft" tabular>
              {clockText(live.elapsedSeconds)} of {clockText(live.paper.allowedSeconds)}
            </Text>
          </View>
          <View className="flex-row items-center gap-1">
            <Text weight="bold" color="on-fill">
              Watch live
            </Text>
            <Icon name="chevronRight" size={18} color="on-fill" />
          </View>
        </View>
      </Hero>
    </Tappable>
  );
}
