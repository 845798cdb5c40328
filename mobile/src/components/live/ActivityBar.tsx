import type { Live } from '@tracker/core/contract/live';
import { counted } from '@tracker/core/rules/counted';
import { clockText } from '@tracker/core/rules/time';
import type { ReactNode } from 'react';
import { View, type DimensionValue, type ViewProps } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';

import { isLost, unheardSeconds } from './silence';
import { isOver } from './wording';

export function ActivityBar({ live }: { live: Live }): ReactNode {
  const { activeSeconds, idleSeconds, elapsedSeconds, stretches, reminders, paper } = live;
  const span = Math.max(paper.allowedSeconds, elapsedSeconds);
  const share = (seconds: number): DimensionValue => `${(100 * Math.min(seconds, span)) / span}%`;
  const idleStretches = stretches.filter((stretch) => stretch.kind === 'idle');
  const over = isOver(live);
  const unheard = unheardSeconds(live);
  // Beside a lost device, even earlier idling would be read as the reason for the silence.
  const idle = isLost(live) ? 'quiet' : 'idle';

  return (
    <Card className="gap-3">
      <SectionHead
        title="Activity"
        trailing={
          <View className="shrink flex-row flex-wrap gap-x-3">
            <Total testID="working-total" text={`${clockText(activeSeconds)} working`}>
              <View className="h-3.5 w-3.5 rounded-bar bg-accent-fill" />
            </Total>
            <Total testID="idle-total" text={`${clockText(idleSeconds)} ${idle}`}>
              <IdleStretch className="h-3.5 w-3.5 rounded-bar" />
            </Total>
            {unheard > 0 && (
              <Total testID="unheard-total" text={`${clockText(unheard)} unknown`}>
                <UnheardStretch className="h-3.5 w-3.5" />
              </Total>
            )}
          </View>
        }
      />
      <View
        accessible
        role="img"
        aria-label={`Timeline of the paper, with ${counted(idleStretches.length, `${idle} period`)} and ${counted(reminders.length, 'reminder')}`}
        className="gap-1"
      >
        <View className={reminders.length > 0 ? 'pt-5' : 'pt-0'}>
          <View className="h-6 overflow-hidden rounded-field bg-neutral-tint">
            <View className="h-full bg-accent-fill" style={{ width: share(elapsedSeconds - unheard) }} />
            {unheard > 0 && (
              <UnheardStretch
                className="absolute h-full"
                style={{ left: share(elapsedSeconds - unheard), width: share(unheard) }}
              />
            )}
            {idleStretches.map(({ from, to }) => (
              <IdleStretch
                key={from}
                className="absolute h-full"
                style={{ left: share(from), width: share(to - from) }}
              />
            ))}
            {over && (
              <View
                className="absolute h-full w-1 border-x border-card bg-ink"
                style={{ left: share(paper.allowedSeconds) }}
              />
            )}
          </View>
          {reminders.map(({ id, atSecond }) => (
            <View
              key={id}
              testID="reminder-marker"
              className="absolute inset-y-0 -ml-2 w-4 items-center"
              style={{ left: share(atSecond) }}
            >
              <Icon name="bell" size={16} />
              <View className="w-0.5 flex-1 rounded-full bg-ink" />
            </View>
          ))}
        </View>
        <View className="flex-row justify-between">
          <Text variant="caption" color="muted" tabular>
            0:00
          </Text>
          <Text variant="caption" color="muted" tabular>
            {over ? `${clockText(span)}, past the ${clockText(paper.allowedSeconds)} line` : clockText(span)}
          </Text>
        </View>
      </View>
      <Text variant="caption" color="muted">
        {isLost(live)
          ? 'Nothing is known of the time since the device was last heard from.'
          : 'Idle starts after a minute with no input, or when the test page is hidden. It may well be thinking time.'}
      </Text>
    </Card>
  );
}

/** A thin line where working time is a solid block, so that the two differ in shape. */
function IdleStretch({ className, style }: Pick<ViewProps, 'className' | 'style'>): ReactNode {
  return (
    <View className={`justify-center bg-warning-tint ${className}`} style={style}>
      <View className="h-1 bg-warning-fill" />
    </View>
  );
}

/** An empty outline, to be filled in when the device reconnects. */
function UnheardStretch({ className, style }: Pick<ViewProps, 'className' | 'style'>): ReactNode {
  return <View className={`rounded-bar border border-dashed border-secondary bg-card ${className}`} style={style} />;
}

function Total({ text, testID, children }: { text: string; testID: string; children: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <Text testID={testID} variant="caption" weight="semibold" color="secondary" tabular>
        {text}
      </Text>
    </View>
  );
}
