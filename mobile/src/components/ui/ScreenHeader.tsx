import type { ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '@/hooks/navigation';

import { RoundButton } from './RoundButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Sits at the right, such as a timer pill. */
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, trailing }: ScreenHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <RoundButton icon="back" label="Back" onPress={goBack} />
      <View className="flex-1">
        <Text role="heading" variant="section" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
