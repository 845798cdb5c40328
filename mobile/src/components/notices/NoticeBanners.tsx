import { shadows, type Tone } from '@tracker/core/design/tokens';
import { useEffect, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { silenceLooks } from '@/components/live/silence';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { useEntrance } from '@/hooks/motion';
import { dismissNotice, openNotice, useNoticeBanners, useNoticeDelivery } from '@/hooks/notices';
import { useAppInView } from '@/hooks/presence';
import type { NoticeMessage } from '@/services/notices/message';

const SHOWN_MS = 8000;
const SHOWN_AT_ONCE = 2;

const looks: Record<NoticeMessage['type'], { icon: IconName; tone: Tone }> = {
  paper_started: { icon: 'live', tone: 'accent' },
  stalled: silenceLooks.stalled,
  challenge_deadline: { icon: 'clock', tone: 'warning' },
  challenge_report: { icon: 'report', tone: 'success' },
  result_ready: { icon: 'report', tone: 'success' },
  trial_reminder: { icon: 'clock', tone: 'warning' },
};

/** Receives the parent's notices, and shows them in a strip of their own above the screen, so that they cover nothing. */
export function NoticeBanners(): ReactNode {
  useNoticeDelivery();
  const insets = useSafeAreaInsets();
  const messages = useNoticeBanners((state) => state.messages);
  if (messages.length === 0) return null;
  return (
    // The screen below keeps its room for the status bar, which the strip now lies over.
    <View
      className="z-10 w-full max-w-[640px] gap-2 self-center px-3"
      style={{ paddingTop: insets.top + 8, marginBottom: 4 - insets.top }}
    >
      {messages.slice(0, SHOWN_AT_ONCE).map((message) => (
        <NoticeBanner key={message.id} message={message} />
      ))}
    </View>
  );
}

function NoticeBanner({ message }: { message: NoticeMessage }): ReactNode {
  const entrance = useEntrance();
  const inView = useAppInView();

  useEffect(() => {
    if (!inView) return;
    const timer = setTimeout(() => dismissNotice(message.id), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [inView, message.id]);

  const translateY = entrance.interpolate({ inputRange: [0, 1], outputRange: [-24, 0] });
  return (
    <Animated.View style={{ opacity: entrance, transform: [{ translateY }] }}>
      <View
        role="alert"
        className="flex-row items-center rounded-panel border border-outline bg-card"
        style={shadows.card}
      >
        <Tappable onPress={() => openNotice(message)} className="flex-1 flex-row items-center gap-3 py-3 pl-3">
          <IconTile {...(message.isUnheard ? silenceLooks.device : looks[message.type])} />
          <View className="flex-1">
            <Text weight="bold">{message.title}</Text>
            <Text color="secondary" numberOfLines={2}>
              {message.body}
            </Text>
          </View>
        </Tappable>
        <Tappable
          aria-label="Dismiss"
          onPress={() => dismissNotice(message.id)}
          className="w-12 items-center justify-center self-stretch"
        >
          <Icon name="close" color="muted" />
        </Tappable>
      </View>
    </Animated.View>
  );
}
