import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SignInForm } from '@/components/auth/SignInForm';
import { WebsiteLink } from '@/components/auth/WebsiteLink';
import { AppMark } from '@/components/shell/AppMark';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useEnterApp } from '@/hooks/arrival';
import { dismissErasure, useSession } from '@/hooks/session';

export default function SignIn(): ReactNode {
  const ended = useSession((state) => state.ended);
  useEnterApp(useSession((state) => state.parentId !== null));
  return (
    <Screen white>
      <ScreenScroll contentContainerClassName="grow gap-6 px-6 pb-4 pt-10">
        <AppMark />
        <View className="gap-2">
          <Text role="heading" variant="title">
            Welcome
          </Text>
          <Text variant="label" weight="regular" color="secondary">
            Follow your child’s Opportunity Class or selective test practice, question by question.
          </Text>
        </View>
        {ended === 'expired' && (
          <Callout icon="lock" title="Your sign-in has ended" message="Sign in to pick up where you left off." />
        )}
        {ended === 'erased' && (
          <Callout
            icon="checkCircle"
            tone="success"
            title="Your account has been deleted"
            message="The course has erased it, and this device has forgotten it too."
            trailing={<Button label="OK" variant="link" compact className="-mr-4" onPress={dismissErasure} />}
          />
        )}
        <SignInForm />
        <View className="mt-auto flex-row flex-wrap items-center justify-center gap-x-1">
          <Text color="secondary">New here?</Text>
          <WebsiteLink label="Create account" path="/register" />
        </View>
      </ScreenScroll>
    </Screen>
  );
}
