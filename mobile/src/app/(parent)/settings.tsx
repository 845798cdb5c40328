import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryState } from '@/components/query/QueryState';
import { CalendarSettings } from '@/components/settings/CalendarSettings';
import { DataDeletion } from '@/components/settings/DataDeletion';
import { NoticeSettings } from '@/components/settings/NoticeSettings';
import { SettingGroup, SettingRow } from '@/components/settings/SettingRow';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHead } from '@/components/ui/SectionHead';
import { meQuery } from '@/hooks/me';
import { signOut } from '@/hooks/session';

export default function Settings(): ReactNode {
  const query = useQuery(meQuery);
  // Signing out must not depend on the server.
  const unreachable = query.data === undefined && (query.errorUpdateCount > 0 || query.isPaused);
  return (
    <Screen>
      <ScreenHeader title="Settings" subtitle={query.data?.email} />
      <QueryState query={query}>
        {(me) => (
          <ScreenScroll>
            <NoticeSettings saved={me.prefs} />
            <CalendarSettings hasCalendar={me.hasCalendar} />
            <View className="gap-3 pt-2">
              <SectionHead title="Account" />
              <SettingGroup>
                <SettingRow icon="tour" tone="neutral" label="Replay tour" onPress={() => router.navigate('/tour')} />
                <SettingRow icon="signOut" tone="neutral" label="Sign out" onPress={signOut} />
              </SettingGroup>
            </View>
            <DataDeletion requested={me.deletionRequestedAt !== null} />
          </ScreenScroll>
        )}
      </QueryState>
      {unreachable && (
        <ScreenFooter>
          <Button label="Sign out" variant="neutral" icon="signOut" onPress={signOut} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
