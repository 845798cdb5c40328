import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PasswordForm } from '@/components/auth/PasswordForm';
import { Callout } from '@/components/ui/Callout';
import { IconTile } from '@/components/ui/IconTile';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/session';

export default function SignIn(): ReactNode {
  const expired = useSession((state) => state.ended === 'expired');
  return (
    <Screen white>
      <ScreenScroll contentContainerClassName="grow gap-6 px-6 pb-10 pt-12">
        <IconTile icon="live" size={64} />
        <View className="gap-2">
          <Text role="heading" variant="title">
            Welcome
          </Text>
          <Text variant="label" weight="regular" color="secondary">
            Follow your child’s Opportunity Class or selective test practice, question by question.
          </Text>
        </View>
        {expired && (
          <Callout icon="lock" title="Your sign-in has ended" message="Sign in to pick up where you left off." />
        )}
        <PasswordForm />
      </ScreenScroll>
    </Screen>
  );
}
