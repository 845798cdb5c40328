import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function RemindersOff(): ReactNode {
  return (
    <ScreenFooter className="flex-row items-center bg-card">
      <Icon name="bellOff" color="secondary" />
      <Text color="secondary" className="flex-1">
        The college has switched reminders off for this trial.
      </Text>
    </ScreenFooter>
  );
}
