import { zodResolver } from '@hookform/resolvers/zod';
import { linkBody } from '@tracker/core/contract/children';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { useLinkChild } from '@/hooks/children';
import { showToast } from '@/hooks/toast';

const refusals: Record<string, string> = {
  code_used: 'Code already used',
  code_expired: 'This code has expired. Ask the course for a new one.',
};

export function LinkCodeForm(): ReactNode {
  const link = useLinkChild();
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(linkBody),
    defaultValues: { code: '' },
  });

  const submit = handleSubmit((body) => {
    link.mutate(body, {
      onSuccess: ({ child }) => {
        reset();
        showToast(`${child.firstName} is now linked`);
      },
      onError: (error) => setError('code', { message: refusals[error.code] ?? error.message }),
    });
  });

  return (
    <View className="gap-3">
      <FormField
        control={control}
        name="code"
        label="Link code"
        hint="8 characters, given by the course. Each parent has their own."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <Button label="Link child" icon="link" busy={link.isPending} onPress={() => void submit()} />
    </View>
  );
}
