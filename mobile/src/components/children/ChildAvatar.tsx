import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function ChildAvatar({ firstName, size = 40 }: { firstName: string; size?: number }): ReactNode {
  const [initial = ''] = firstName;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-primary"
      style={{ width: size, height: size }}
    >
      <Text variant={size < 40 ? 'body' : 'label'} weight="bold" color="on-fill" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
