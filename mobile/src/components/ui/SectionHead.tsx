import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function SectionHead({ title, trailing }: { title: string; trailing?: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <Text role="heading" aria-level={2} variant="section" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
