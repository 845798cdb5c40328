import type { Band } from '@tracker/core/contract/leaderboard';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Decoration } from '@/components/ui/Decoration';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { BAND_NAMES } from './wording';

const BANDS = Object.keys(BAND_NAMES) as Band[];
const LOWEST_STEP = 32;
const RISE = 10;

/** The four bands as steps, with the child on theirs. */
export function BandSteps({ band }: { band: Band }): ReactNode {
  return (
    <View accessible role="img" aria-label={`Band: ${BAND_NAMES[band]}`}>
      <Decoration className="flex-row gap-1">
        {BANDS.map((each, step) => (
          <View key={each} className="flex-1 gap-1.5">
            <View className="justify-end" style={{ height: LOWEST_STEP + RISE * (BANDS.length - 1) }}>
              <View
                className={clsx(
                  'items-center justify-center rounded-field',
                  each === band ? 'bg-primary border-2 border-eyebrow' : 'bg-glass',
                )}
                style={{ height: LOWEST_STEP + RISE * step }}
              >
                {each === band && <Icon name="child" color="on-fill" />}
              </View>
            </View>
            <Text
              variant="caption"
              weight={each === band ? 'extrabold' : 'regular'}
              color={each === band ? 'on-fill' : 'on-fill-soft'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {BAND_NAMES[each].replace(' ', '\n')}
            </Text>
          </View>
        ))}
      </Decoration>
    </View>
  );
}
