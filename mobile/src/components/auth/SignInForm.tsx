import { zodResolver } from '@hookform/resolvers/zod';
import { emailBody, signInBody } from '@tracker/core/contract/accounts';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useMailRequest } from '@/hooks/mailedLinks';
import { useSignIn } from '@/hooks/session';

import { SignInOutcome } from './SignInOutcome';
import { WebsiteLink } from './WebsiteLink';

export function SignInForm(): ReactNode {
  const signIn = useSignIn();
  const mail = useMailRequest();
  const [revealed, setRevealed] = useState(false);
  const { control, handleSubmit, setFocus, getValues, trigger, clearErrors } = useForm({
    resolver: zodResolver(signInBody),
    defaultValues: { email: '', password: '' },
  });
  const submit = handleSubmit((body) => {
    mail.reset();
    signIn.mutate(body);
  });
  const askForLink = async (): Promise<void> => {
    clearErrors('password');
    signIn.reset();
    if (await trigger('email', { shouldFocus: true })) {
      mail.mutate({ kind: 'email-link', ...emailBody.parse(getValues()) });
    }
  };

  return (
    <View className="gap-4">
      <FormField
        control={control}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        secureTextEntry={!revealed}
        autoCapitalize="none"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
        trailing={
          <Tappable
            aria-label={revealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setRevealed(!revealed)}
            className="w-12 items-center justify-center"
          >
            <Icon name={revealed ? 'eyeOff' : 'eye'} color="muted" />
          </Tappable>
        }
      />
      <WebsiteLink label="Forgot your password?" path="/forgot-password" className="-my-3 self-end" />
      <SignInOutcome signIn={signIn} mail={mail} />
      <Button label="Sign in" busy={signIn.isPending || signIn.isSuccess} onPress={() => void submit()} />
      <View aria-hidden className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-outline" />
        <Text color="muted">or</Text>
        <View className="h-px flex-1 bg-outline" />
      </View>
      <Button
        label="Send me a sign-in link"
        variant="neutral"
        icon="mail"
        busy={mail.isPending && mail.variables.kind === 'email-link'}
        onPress={() => void askForLink()}
      />
    </View>
  );
}
