import type { Report } from '@tracker/core/contract/report';
import { clockText } from '@tracker/core/rules/time';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';

export function TimeCard({ report: { activeSeconds, idleSeconds, allowedSeconds } }: { report: Report }): ReactNode {
  const over = activeSeconds + idleSeconds - allowedSeconds;
  const share = (seconds: number): DimensionValue => `${(100 * seconds) / (allowedSeconds + Math.max(0, over))}%`;
  const parts = [
    { label: 'Active', seconds: activeSeconds, swatch: 'w-3 bg-accent-fill' },
    { label: 'Idle', seconds: idleSeconds, swatch: 'w-3 bg-warning-fill' },
    {
      label: 'Allowed',
      seconds: allowedSeconds,
      swatch: over > 0 ? 'w-1 bg-ink' : 'w-3 border border-control bg-neutral-tint',
    },
  ];
  return (
    <Card className="gap-3">
      <SectionHead
        title="Time"
        trailing={
          <Badge
            tone={over > 0 ? 'warning' : 'neutral'}
            label={`${clockText(Math.abs(over))} ${over > 0 ? 'over' : 'unused'}`}
          />
        }
      />
      <View aria-hidden className="h-4 flex-row overflow-hidden rounded-field bg-neutral-tint">
        <View className="bg-accent-fill" style={{ width: share(activeSeconds) }} />
        <View className="bg-warning-fill" style={{ width: share(idleSeconds) }} />
        {over > 0 && <View className="absolute -ml-1 h-full w-1 bg-ink" style={{ left: share(allowedSeconds) }} />}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        {parts.map(({ label, seconds, swatch }) => (
          <View key={label} accessible>
            <View className="flex-row items-center gap-1.5">
              <View className={`h-3 rounded-bar ${swatch}`} />
              <Text variant="caption" color="secondary">
                {label}
              </Text>
            </View>
            <Text variant="section" tabular>
              {clockText(seconds)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted">
        Idle time may well be thinking time.
      </Text>
    </Card>
  );
}
