import type { ComponentType, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Decoration } from '@/components/ui/Decoration';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';

import { HomeworkPicture, LivePicture, ProgressPicture, ReportsPicture } from './TourPictures';

interface TourStop {
  title: string;
  message: string;
  Picture: ComponentType;
}

export const tourStops: TourStop[] = [
  {
    title: 'Live',
    message: 'Follow a paper question by question while your child sits it. Watching never interrupts the test.',
    Picture: LivePicture,
  },
  {
    title: 'Reports',
    message: 'Open any question as your child saw it, with their pick and the answer explained.',
    Picture: ReportsPicture,
  },
  {
    title: 'Homework',
    message: 'See every task by the day it is due, with new work and revision marked apart.',
    Picture: HomeworkPicture,
  },
  {
    title: 'Progress',
    message: 'Track averages, pass rates and trends in each subject over the term.',
    Picture: ProgressPicture,
  },
];

export function TourCard({ title, message, Picture, shown }: TourStop & { shown: boolean }): ReactNode {
  return (
    <ScrollView
      aria-hidden={!shown}
      tabIndex={shown ? 0 : -1}
      className="flex-1"
      contentContainerClassName="grow justify-center gap-6 px-6"
    >
      <Decoration>
        <Hero className="h-[38vh] max-h-80 min-h-[232px] items-center justify-center">
          <View className="w-full max-w-64">
            <Picture />
          </View>
        </Hero>
      </Decoration>
      <View className="min-h-28 gap-2">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text variant="label" weight="regular" color="secondary" className="text-center">
          {message}
        </Text>
      </View>
    </ScrollView>
  );
}
