import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** At the foot of a dark card that can be tapped: where it leads. */
export function CardLink({ label }: { label: string }): ReactNode {
  return (
    <View className="flex-row items-center justify-end gap-1">
      <Text weight="bold" color="on-fill">
        {label}
      </Text>
      <Icon name="chevronRight" size={18} color="on-fill" />
    </View>
  );
}
