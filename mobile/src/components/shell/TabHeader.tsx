import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { openChildPicker, useActiveChild, useChildren } from '@/hooks/children';

interface TabHeaderProps {
  title: string;
  /** The tab is showing the whole family, not the picked child. */
  together?: boolean;
}

/** A tab's title or greeting, with the child picker under it and Settings at the right. */
export function TabHeader({ title, together }: TabHeaderProps): ReactNode {
  const loaded = useChildren().data !== undefined;
  const child = useActiveChild();
  const one = child ? `${child.firstName} · Year ${child.yearLevel}` : 'No child linked yet';
  const picked = together ? 'All children' : one;
  return (
    <View className="flex-row items-start gap-3 px-4 pt-4">
      <View className="flex-1 items-start">
        <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <View className="-mt-2 min-h-11 max-w-full">
          {loaded && (
            <Tappable
              aria-label={`Choose a child: ${picked}`}
              onPress={openChildPicker}
              className="flex-row items-center gap-1"
            >
              <Text variant="label" color="accent" numberOfLines={1} maxFontSizeMultiplier={1.5} className="shrink">
                {picked}
              </Text>
              <Icon name="chevronDown" size={18} color="accent" />
            </Tappable>
          )}
        </View>
      </View>
      <RoundButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
    </View>
  );
}
