import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { AppMark } from '@/components/shell/AppMark';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useEnterApp } from '@/hooks/arrival';
import { isDeadLink, useIsDeadLink, useRedeemLink } from '@/hooks/mailedLinks';
import { path } from '@/services/http';

export default function EmailLink(): ReactNode {
  const { token } = useLocalSearchParams();
  return (
    <Screen white>
      <ScreenScroll contentContainerClassName="grow justify-center gap-4 px-6 py-10">
        {typeof token === 'string' && token !== '' ? <Offer key={token} token={token} /> : <DeadLink />}
      </ScreenScroll>
    </Screen>
  );
}

/** Mail scanners open links, so only a tap spends the token. */
function Offer({ token }: { token: string }): ReactNode {
  const redeem = useRedeemLink();
  useEnterApp(redeem.isSuccess);
  const wasDead = useIsDeadLink(token, redeem.isIdle);
  if (wasDead || isDeadLink(redeem.error)) return <DeadLink />;
  const onWeb = Platform.OS === 'web';
  return (
    <>
      <View className="items-center gap-2 pb-4">
        <AppMark />
        <Text role="heading" variant="title" className="mt-4 text-center">
          Finish signing in
        </Text>
        <Text variant="label" weight="regular" color="secondary" className="text-center">
          {onWeb ? 'This link works once, so choose where to use it.' : 'This link works once.'}
        </Text>
      </View>
      {redeem.error && <Callout role="alert" icon="error" tone="danger" title={redeem.error.message} />}
      <Button
        label={onWeb ? 'Continue in this browser' : 'Continue'}
        busy={redeem.isPending || redeem.isSuccess}
        onPress={() => redeem.mutate(token)}
      />
      {onWeb && (
        <Button
          label="Open the phone app"
          variant="neutral"
          icon="external"
          onPress={() => void openURL(`${Constants.expoConfig?.scheme}://${path`email-link?token=${token}`}`)}
        />
      )}
    </>
  );
}

function DeadLink(): ReactNode {
  return (
    <EmptyState
      icon="link"
      tone="warning"
      title="This link no longer works"
      message="It has expired, has been used, or was cut short. Ask for a new one, or use your password."
      action={{ label: 'Go to Sign in', onPress: () => router.dismissTo('/sign-in') }}
    />
  );
}
