import type { Live } from '@tracker/core/contract/live';
import type { Tone } from '@tracker/core/design/tokens';
import { counted } from '@tracker/core/rules/counted';
import { clockText } from '@tracker/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { serverNow } from '@/services/serverClock';
import { timeOfDay } from '@/services/timeOfDay';

import { isLost, secondsSinceWork } from './silence';

/** Drafts arrive every few seconds, so a shorter gap says nothing. */
const JUST_NOW_SECONDS = 10;

function lastActivityText(live: Live, frozen: boolean): string {
  if (frozen || isLost(live) || live.state !== 'in_progress')
    return timeOfDay(Date.parse(live.lastWorkAt), serverNow());
  const seconds = secondsSinceWork(live);
  return seconds < JUST_NOW_SECONDS ? 'Just now' : `${clockText(seconds)} ago`;
}

export function WritingProgress({ live, frozen }: { live: Live; frozen: boolean }): ReactNode {
  return (
    <Card className="gap-4">
      <Figure icon="writing" tone="success" label="Word count" value={counted(live.wordCount, 'word')} />
      <Figure
        icon="history"
        tone="info"
        label={isLost(live) ? 'Last known activity' : 'Last activity'}
        value={lastActivityText(live, frozen)}
      />
    </Card>
  );
}

function Figure({ icon, tone, label, value }: { icon: IconName; tone: Tone; label: string; value: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text color="secondary">{label}</Text>
        <Text variant="section" tabular>
          {value}
        </Text>
      </View>
    </View>
  );
}
