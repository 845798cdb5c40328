import type { TrialPlace } from '@tracker/core/contract/trials';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { placeText } from './wording';

/** Which paper of which trial, across the top of a hero. */
export function TrialSteps({ trial }: { trial: TrialPlace }): ReactNode {
  const { title, position, paperCount } = trial;
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-3 border-b border-glass pb-3">
      <Text weight="bold" color="on-fill">
        {placeText(trial)}
      </Text>
      {paperCount > 1 && (
        <View aria-hidden className="flex-row gap-1">
          {Array.from({ length: paperCount }, (_, slot) => (
            <View
              key={slot}
              className={`h-2 rounded-full ${slot + 1 === position ? 'w-5' : 'w-2'} ${slot < position ? 'bg-on-fill' : 'bg-glass'}`}
            />
          ))}
        </View>
      )}
      <Text variant="caption" color="on-fill-soft" numberOfLines={1} className="min-w-16 flex-1 text-right">
        {title}
      </Text>
    </View>
  );
}
