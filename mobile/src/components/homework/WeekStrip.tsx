import { addDays, mondayOf } from '@tracker/core/rules/days';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Agenda } from '@/hooks/homework';

import { WeekDay } from './WeekDay';
import { headline, weekRange } from './wording';

interface WeekStripProps {
  agenda: Agenda;
  picked: string | null;
  onPick: (date: string) => void;
}

export function WeekStrip({ agenda: { days, dues, sydney, earlier }, picked, onPick }: WeekStripProps): ReactNode {
  const { today } = sydney;
  // Null follows the present week, through Sunday's midnight too.
  const [chosenMonday, setChosenMonday] = useState<string | null>(null);
  const monday = chosenMonday ?? mondayOf(today);
  const isThisWeek = monday === mondayOf(today);
  const dates = Array.from({ length: 7 }, (_, offset) => addDays(monday, offset));
  const reach = [today, ...days.map(({ date }) => date)];

  const moveTo = (next: string): void => {
    setChosenMonday(next === mondayOf(today) ? null : next);
    if (earlier && next < earlier.before) earlier.load();
  };
  const returnToToday = (): void => {
    setChosenMonday(null);
    onPick(today);
  };

  return (
    <Card flush className="mx-4 mb-2 gap-1 py-1.5">
      <View className="flex-row items-center pl-4">
        <Tappable onPress={returnToToday} className="flex-1 justify-center py-1">
          <Text variant="label" weight="bold" maxFontSizeMultiplier={1.5}>
            {isThisWeek ? headline(dues) : weekRange(monday, today)}
          </Text>
          <Text variant="caption" color={isThisWeek ? 'secondary' : 'accent'} maxFontSizeMultiplier={1.5}>
            {isThisWeek ? `This week, ${weekRange(monday, today)}` : 'Back to today'}
          </Text>
        </Tappable>
        <WeekArrow
          label="Previous week"
          icon="back"
          disabled={!earlier && reach.every((date) => date >= monday)}
          onPress={() => moveTo(addDays(monday, -7))}
        />
        <WeekArrow
          label="Next week"
          icon="chevronRight"
          disabled={reach.every((date) => date < addDays(monday, 7))}
          onPress={() => moveTo(addDays(monday, 7))}
        />
      </View>
      <View role="group" aria-label="Days of the week" className="flex-row px-1.5">
        {dates.map((date) => (
          <WeekDay
            key={date}
            date={date}
            today={today}
            tasks={days.find((day) => day.date === date)?.tasks ?? (earlier && date < earlier.before ? null : [])}
            picked={date === (picked ?? today)}
            onPress={() => onPick(date)}
          />
        ))}
      </View>
    </Card>
  );
}

interface WeekArrowProps {
  label: string;
  icon: 'back' | 'chevronRight';
  disabled: boolean;
  onPress: () => void;
}

function WeekArrow({ label, icon, ...rest }: WeekArrowProps): ReactNode {
  return (
    <Tappable aria-label={label} className="items-center justify-center" {...rest}>
      <Icon name={icon} size={22} color={rest.disabled ? 'outline' : 'secondary'} />
    </Tappable>
  );
}
