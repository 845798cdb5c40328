import type { Live } from '@tracker/core/contract/live';
import { clockText } from '@tracker/core/rules/time';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

import { reminderLooks } from './ReminderLog';
import { ReminderSheet } from './ReminderSheet';
import { isLost } from './silence';
import { reminderWaitSeconds } from './wording';

interface ReminderActionProps {
  attemptId: string;
  live: Live;
  name: string;
  frozen: boolean;
}

export function ReminderAction({ attemptId, live, name, frozen }: ReminderActionProps): ReactNode {
  const [open, setOpen] = useState(false);
  const waitSeconds = frozen ? 0 : reminderWaitSeconds(live);
  const latest = live.reminders.at(-1);
  return (
    <ScreenFooter className="bg-card">
      {latest && waitSeconds > 0 && (
        <View testID="reminder-wait" className="flex-row items-center justify-between gap-3">
          <Text color="secondary" tabular className="shrink">
            Next reminder in {clockText(waitSeconds)}
          </Text>
          <Badge {...reminderLooks[latest.status]} />
        </View>
      )}
      <Button
        label="Send reminder"
        icon="bell"
        variant={waitSeconds > 0 ? 'tint' : 'primary'}
        disabled={frozen}
        onPress={() => setOpen(true)}
      />
      <ReminderSheet
        attemptId={attemptId}
        name={name}
        waitSeconds={waitSeconds}
        deviceLost={isLost(live)}
        visible={open}
        onClose={() => setOpen(false)}
      />
    </ScreenFooter>
  );
}
