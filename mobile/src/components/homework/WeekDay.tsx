import { dayStateOf, type AgendaTask } from '@tracker/core/rules/homework-agenda';
import { clsx } from 'clsx';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';

import { stateLooks } from './looks';

interface WeekDayProps {
  date: string;
  today: string;
  /** Null until the day's term is loaded. */
  tasks: AgendaTask[] | null;
  picked: boolean;
  onPress: () => void;
}

export function WeekDay({ date, today, tasks, picked, onPress }: WeekDayProps): ReactNode {
  const state = dayStateOf(tasks ?? []);
  const look = state === 'free' ? undefined : stateLooks[state];
  const isToday = date === today;
  const name = isToday ? 'Today' : dayjs(date).format('ddd');
  const stateText = look?.label.toLowerCase() ?? (tasks ? 'nothing due' : 'not loaded');
  return (
    <Tappable
      aria-label={`${name} ${dayjs(date).format('D MMMM')}: ${stateText}`}
      disabled={!tasks}
      onPress={onPress}
      className={clsx('flex-1 items-center rounded-tile py-1.5', picked ? 'bg-accent-tint' : 'bg-card')}
      // Seven days must fit the narrowest phone, where each is a little under the usual 44 points.
      style={{ minWidth: 0 }}
    >
      <Text
        variant="caption"
        weight={isToday ? 'bold' : 'regular'}
        color={isToday ? 'accent' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {name}
      </Text>
      <Text
        variant="label"
        weight="bold"
        color={isToday ? 'accent' : look ? 'ink' : 'muted'}
        tabular
        maxFontSizeMultiplier={1.4}
      >
        {dayjs(date).format('D')}
      </Text>
      <View className="h-4 justify-center">{look && <Icon name={look.icon} size={16} color={look.tone} />}</View>
    </Tappable>
  );
}
