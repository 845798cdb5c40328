import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useChildren } from '@/hooks/children';
import { meQuery, useSavePrefs } from '@/hooks/me';
import { showToast } from '@/hooks/toast';

/** Offers notices by e-mail once a child is linked, until the parent answers either way. */
export function EmailOffer(): ReactNode {
  const me = useQuery(meQuery).data;
  const hasChild = Boolean(useChildren().data?.length);
  const { mutateAsync, isPending, variables } = useSavePrefs();
  // A reply that an older release cached does not say.
  if (!hasChild || me?.emailChosen !== false) return null;

  const choice = (byEmail: boolean, saved: string): { busy: boolean; onPress: () => void } => ({
    busy: isPending && variables.byEmail === byEmail,
    onPress: () =>
      void mutateAsync({ byEmail }).then(
        () => showToast(saved),
        () => undefined,
      ),
  });
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconTile icon="mail" tone="info" />
        <View className="flex-1 gap-0.5">
          <Text variant="label">Get notices by e-mail?</Text>
          <Text color="secondary">
            When the app is closed, we can write to {me.email} if a paper starts or stalls. Scores are never sent.
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button label="No thanks" variant="link" compact {...choice(false, 'You can turn e-mail on in Settings')} />
        <Button label="Turn on e-mail" variant="tint" compact {...choice(true, 'E-mail is on')} />
      </View>
    </Card>
  );
}
