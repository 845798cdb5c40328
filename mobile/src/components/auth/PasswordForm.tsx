import { zodResolver } from '@hookform/resolvers/zod';
import { signInBody } from '@tracker/core/contract/accounts';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useSignIn } from '@/hooks/session';

export function PasswordForm(): ReactNode {
  const signIn = useSignIn();
  const [revealed, setRevealed] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInBody),
    defaultValues: { email: '', password: '' },
  });
  const submit = handleSubmit((body) => {
    if (!signIn.isPending) signIn.mutate(body);
  });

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
      {signIn.error && <Callout role="alert" icon="error" tone="danger" title={signIn.error.message} />}
      <Button label="Sign in" busy={signIn.isPending} onPress={() => void submit()} className="mt-2" />
    </View>
  );
}
