import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Icon } from '@/components/ui/Icon';
import { SectionHead } from '@/components/ui/SectionHead';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCalendarChange } from '@/hooks/me';
import { showToast } from '@/hooks/toast';

import { SettingGroup, SettingRow } from './SettingRow';

/** A new address stays until Settings is left, so closing the sheet by accident does not lose it. */
export function CalendarSettings({ hasCalendar }: { hasCalendar: boolean }): ReactNode {
  const [open, setOpen] = useState(false);
  const { data: url, error, isPending, variables, mutate } = useCalendarChange();
  const press = (change: 'make' | 'end'): Pick<Parameters<typeof Button>[0], 'busy' | 'onPress'> => ({
    busy: isPending && variables === change,
    onPress: () => mutate(change),
  });
  return (
    <View className="gap-3 pt-2">
      <SectionHead title="Calendar" />
      <SettingGroup>
        <SettingRow
          icon="calendar"
          label="Homework in your calendar"
          detail={hasCalendar ? 'You have an address for it' : 'Each task on its due day'}
          trailing={<Icon name="chevronRight" size={18} color="control" />}
          onPress={() => setOpen(true)}
        />
      </SettingGroup>
      <Sheet title="Homework calendar" visible={open} onClose={() => setOpen(false)}>
        <Text color="secondary">
          Your calendar app reads a secret address and keeps itself up to date, which can take it some hours. Anyone
          with the address sees first names, titles and due days, but never a score.
        </Text>
        {url && <NewAddress url={url} />}
        {error && <Callout role="alert" icon="error" tone="danger" title={error.message} />}
        {!hasCalendar && <Button label="Get my address" icon="link" {...press('make')} />}
        {hasCalendar && !url && (
          <>
            <Text color="secondary">An address is shown only once. A new one stops the old one from working.</Text>
            <Button label="Replace the address" variant="tint" icon="refresh" {...press('make')} />
          </>
        )}
        {hasCalendar && <Button label="End the calendar" variant="neutral" {...press('end')} />}
      </Sheet>
    </View>
  );
}

async function copy(url: string): Promise<void> {
  if (await setStringAsync(url).catch(() => false)) showToast('Address copied');
  else showToast('Couldn’t copy. Select the address and copy it yourself.', 'danger');
}

const subscribe = (url: string): Promise<unknown> =>
  openURL(url.replace(/^https?/, 'webcal')).catch(() =>
    showToast('No calendar app took it. Copy the address instead.', 'info'),
  );

function NewAddress({ url }: { url: string }): ReactNode {
  return (
    <>
      <Text selectable testID="calendar-address" variant="caption" className="rounded-field bg-neutral-tint p-3">
        {url}
      </Text>
      <Button label="Open in my calendar app" icon="calendar" onPress={() => void subscribe(url)} />
      <Button label="Copy the address" variant="tint" icon="copy" onPress={() => void copy(url)} />
      <Text variant="caption" color="secondary">
        For Google Calendar, paste it on its website under Other calendars › From URL.
      </Text>
    </>
  );
}
