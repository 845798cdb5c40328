import { useQuery } from '@tanstack/react-query';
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
import { hasBackgroundTask } from '@/services/notices/backgroundTask';
import { systemNotices } from '@/services/notices/systemNotices';

import { SettingGroup, SettingRow } from './SettingRow';

const startedDetail = `When your child begins a paper${systemNotices.canSchedule ? ', and 15 minutes before a trial' : ''}`;

const toggles = [
  { pref: 'paperStarted', icon: 'live', label: 'Paper started', detail: startedDetail },
  { pref: 'stalled', icon: 'pause', label: 'Paper stalled', detail: 'After five minutes with no activity' },
  { pref: 'challengeDeadline', icon: 'clock', label: 'Challenge deadline', detail: 'Saturday 5 pm, Sydney time' },
  { pref: 'challengeReport', icon: 'report', label: 'Challenge report', detail: 'When the challenge is marked' },
  {
    pref: 'resultReady',
    icon: 'star',
    label: 'Result ready',
    detail: 'When a trial’s results are out, or other writing is marked',
  },
] as const;

const WITH_TASK =
  'Notifications are prompt only while the app is open. When it is closed, your phone checks every 15 minutes at ' +
  'best, so they may come late or not at all.';
const WITHOUT_TASK = 'This copy of the app can’t check for notifications while it is closed.';
const SCHEDULED_AHEAD =
  'Reminders of Saturday and of a trial are set on your phone ahead of time, once you have opened the app that week.';
const IN_BROWSER = 'In a browser, notifications arrive only while this page is open.';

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
      <WhenClosed />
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

function WhenClosed(): ReactNode {
  const { permission } = useNoticePermission();
  const task = useQuery({ queryKey: ['background-task'], queryFn: hasBackgroundTask, networkMode: 'always' });
  if (permission === 'unsupported' || task.isPending) return null;
  const onPhone = `${task.data ? WITH_TASK : WITHOUT_TASK} ${SCHEDULED_AHEAD}`;
  return (
    <Text color="secondary" className="px-1">
      {systemNotices.canSchedule ? onPhone : IN_BROWSER}
    </Text>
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
  if (permission === 'unsupported') {
    return (
      <Callout
        icon="bellOff"
        tone="info"
        title="This browser can’t show notifications"
        message="You’ll still see banners while this page is open. For other times, use e-mail, below."
      />
    );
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
