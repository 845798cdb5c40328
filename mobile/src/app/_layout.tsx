import '@/global.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import Head from 'expo-router/head';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { PlainStack } from '@/components/shell/PlainStack';
import { ToastHost } from '@/components/ui/ToastHost';
import { restoreSession, useSession } from '@/hooks/session';
import { queryClient } from '@/services/queryClient';
import { followUpgrades } from '@/services/upgrades';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void SplashScreen.preventAutoHideAsync();
followUpgrades();

export default function RootLayout(): ReactNode {
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold });
  const ready = useSession((state) => state.ready) && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (!useSession.getState().ready) void restoreSession();
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  // Until then the page is blank, so the exported HTML holds nothing that depends on the parent or the theme.
  return (
    <QueryClientProvider client={queryClient}>
      {Platform.OS === 'web' && (
        <Head>
          <title>Test Tracker</title>
        </Head>
      )}
      <View className="flex-1 bg-page">
        {ready && <PlainStack />}
        <ToastHost />
      </View>
      <StatusBar style="auto" />
    </QueryClientProvider>
  );
}
