import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { Emblem } from './Emblem';
import { RankMark } from './RankMark';
import { figure, ordinal, placeText, scoreFigure, type Place } from './wording';

const STEPS = 3;
/** By rank, so that equals stand level. */
const STEP_HEIGHTS = [64, 48, 36];

/** Where a tie runs past the third step, the parent's own child is not the one left off. */
function standingOnSteps(medallists: Place[]): Place[] {
  const ownBeyond = medallists.slice(STEPS).filter(({ isOwnChild }) => isOwnChild);
  return [...medallists.slice(0, STEPS - ownBeyond.length), ...ownBeyond];
}

function Step({ place }: { place: Place }): ReactNode {
  return (
    <View accessible role="group" aria-label={placeText(place)} className="w-1/3 items-center px-0.5">
      <View className={clsx('rounded-full border-2 p-0.5', place.isOwnChild ? 'border-on-fill' : 'border-feature')}>
        <Emblem nickname={place.nickname} size={48} />
      </View>
      <RankMark place={place} className="-mt-4 border-2 border-feature" />
      <View className="min-h-10 max-w-full justify-center">
        <Text
          variant="caption"
          weight="semibold"
          color="on-fill"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          className="text-center"
        >
          {place.nickname}
        </Text>
      </View>
      <View
        className={clsx('w-full items-center rounded-t-tile pt-1.5', place.isOwnChild ? 'bg-primary' : 'bg-glass')}
        style={{ height: STEP_HEIGHTS[(place.rank ?? STEPS) - 1] }}
      >
        <Text variant="label" weight="extrabold" color="on-fill" tabular maxFontSizeMultiplier={1.2}>
          {scoreFigure(place)}
        </Text>
      </View>
    </View>
  );
}

/** The first three, with the leader in the middle, and a line for any who share the last of their ranks. */
export function Podium({ places }: { places: readonly Place[] }): ReactNode {
  const medallists = places.filter(({ rank }) => rank !== null && rank <= STEPS);
  const [first, second, third] = standingOnSteps(medallists);
  const leftOff = medallists.length - STEPS;
  return (
    <View role="group" aria-label="Top three" className="gap-2">
      <View className="flex-row items-end justify-center border-b border-glass">
        {[second, first, third].map((place) => place && <Step key={place.nickname} place={place} />)}
      </View>
      {leftOff > 0 && (
        <Text variant="caption" color="on-fill-soft" className="text-center">
          {figure(leftOff)} more {leftOff === 1 ? 'is' : 'are'} also equal {ordinal(third?.rank ?? STEPS)}
        </Text>
      )}
    </View>
  );
}
