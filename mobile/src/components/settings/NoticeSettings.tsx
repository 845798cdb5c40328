import type { Prefs } from '@tracker/core/contract/accounts';
import type { ComponentProps, ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Decoration } from '@/components/ui/Decoration';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';
import { usePrefs } from '@/hooks/me';
import { useNoticePermission } from '@/hooks/notices';
import { usePalette } from '@/hooks/palette';
import { systemNotices } from '@/services/notices/systemNotices';

import { SettingGroup, SettingRow } from './SettingRow';

const toggles = [
  { pref: 'paperStarted', icon: 'live', label: 'Paper started', detail: 'When your child begins a paper' },
  { pref: 'stalled', icon: 'pause', label: 'Paper stalled', detail: 'After five minutes with no activity' },
  { pref: 'challengeDeadline', icon: 'clock', label: 'Challenge deadline', detail: 'Saturday 5 pm, Sydney time' },
  { pref: 'challengeReport', icon: 'report', label: 'Challenge report', detail: 'When the challenge is marked' },
  { pref: 'resultReady', icon: 'star', label: 'Result ready', detail: 'When other writing is marked' },
] as const;

const whenClosed = systemNotices.canSchedule
  ? 'Notifications are prompt only while the app is open. When it is closed, your phone checks every 15 minutes at ' +
    'best, so they may come late or not at all. Saturday’s reminder is set on your phone ahead of time, once you ' +
    'have opened the app that week.'
  : 'In a browser, notifications arrive only while this page is open.';

export function NoticeSettings({ saved }: { saved: Prefs }): ReactNode {
  const [prefs, change] = usePrefs(saved);
  const switchFor = (pref: keyof Prefs): Partial<ComponentProps<typeof SettingRow>> => ({
    role: 'switch',
    'aria-checked': prefs[pref],
    onPress: () => change({ [pref]: !prefs[pref] }),
    trailing: <RowSwitch on={prefs[pref]} />,
  });
  return (
    <View className="gap-3">
      <SectionHead title="Notifications" />
      <PermissionPrompt />
      <SettingGroup>
        {toggles.map(({ pref, ...row }) => (
          <SettingRow key={pref} {...row} {...switchFor(pref)} />
        ))}
      </SettingGroup>
      <Text color="secondary" className="px-1">
        {whenClosed}
      </Text>
      <SettingGroup>
        <SettingRow
          icon="mail"
          tone="info"
          label="Also by e-mail"
          detail="When the app isn’t open. Scores are never sent."
          {...switchFor('byEmail')}
        />
      </SettingGroup>
    </View>
  );
}

/** The whole row is the control, since a switch alone is smaller than a thumb. */
function RowSwitch({ on }: { on: boolean }): ReactNode {
  const palette = usePalette();
  const onWeb = { activeThumbColor: palette['on-fill'] };
  return (
    <Decoration>
      <Switch
        value={on}
        trackColor={{ true: palette['accent-fill'], false: palette.control }}
        thumbColor={palette['on-fill']}
        {...onWeb}
      />
    </Decoration>
  );
}

function PermissionPrompt(): ReactNode {
  const { permission, request, openSettings } = useNoticePermission();
  if (permission === 'undetermined') {
    return <Button label="Allow notifications" variant="tint" icon="bell" onPress={request} />;
  }
  if (permission !== 'denied') return null;
  return (
    <>
      <Callout
        icon="bellOff"
        tone="warning"
        title="Notifications are off in system settings"
        message="You’ll still see banners while the app is open."
      />
      <Button label="Open system settings" variant="tint" icon="external" onPress={openSettings} />
    </>
  );
}
