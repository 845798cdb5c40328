import type { LiveReminder } from '@tracker/core/contract/live';
import { clockText } from '@tracker/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';

export const reminderLooks = {
  sent: { label: 'Sent', icon: 'send', tone: 'info' },
  shown: { label: 'Shown', icon: 'check', tone: 'success' },
  not_shown: { label: 'Not shown', icon: 'close', tone: 'neutral' },
} as const;

export function ReminderLog({ reminders }: { reminders: LiveReminder[] }): ReactNode {
  if (reminders.length === 0) return null;
  return (
    <Card testID="reminder-log" className="gap-3">
      <SectionHead title="Reminders" />
      {[...reminders].reverse().map(({ id, text, atSecond, status }) => (
        <View key={id} className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text weight="semibold">{text === null ? 'From another parent' : `“${text}”`}</Text>
            <Text variant="caption" color="muted" tabular>
              {clockText(atSecond)} into the paper
            </Text>
          </View>
          <Badge {...reminderLooks[status]} />
        </View>
      ))}
    </Card>
  );
}
