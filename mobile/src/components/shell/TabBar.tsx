import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useHomeworkChildren } from '@/hooks/children';
import { useHomeworkSummary } from '@/hooks/homework';

const tabs = [
  { route: 'index', label: 'Today', icon: 'today' },
  { route: 'homework', label: 'Homework', icon: 'homework' },
  { route: 'progress', label: 'Progress', icon: 'progress' },
  { route: 'leaderboard', label: 'Leaderboard', icon: 'leaderboard' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const outstanding = useHomeworkSummary(useHomeworkChildren()).dues.outstanding.length;
  return (
    <View className="border-t border-outline bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-[640px] flex-row self-center">
        {tabs.map(({ route, label, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const color = selected ? 'accent' : 'muted';
          const count = route === 'homework' ? outstanding : 0;
          return (
            <Tappable
              key={route}
              role="tab"
              aria-selected={selected}
              aria-label={count > 0 ? `${label}, ${count} to do` : label}
              onPress={() => navigation.navigate(route)}
              className="grow items-center gap-0.5 pb-2 pt-1.5"
            >
              <View className={`rounded-full px-4 py-1 ${selected ? 'bg-accent-tint' : 'bg-card'}`}>
                <Icon name={icon} size={24} color={color} />
              </View>
              <Text variant="caption" weight="semibold" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {label}
              </Text>
              {count > 0 && (
                <View className="absolute left-1/2 top-1 ml-1 min-w-[18px] items-center rounded-full bg-danger-fill px-1 py-px">
                  <Text variant="caption" weight="bold" color="on-fill" allowFontScaling={false}>
                    {count > 99 ? '99+' : count}
                  </Text>
                </View>
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
