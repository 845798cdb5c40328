import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';

import { Emblem } from './Emblem';
import { RankMark } from './RankMark';
import { placeText, rankMark, scoreFigure, scoreText, unrankedText, type Place } from './wording';

interface PlaceRowProps {
  place: Place;
  /** Wide enough for the board's longest rank, so that the emblems line up. */
  rankWidth: number;
  /** Only the parent's own child's row has one. */
  action?: { label: string; icon: IconName; onPress: () => void };
  /** Keeps the nickname to one line, where the row covers others. */
  compact?: boolean;
}

export function PlaceRow({ place, rankWidth, action, compact }: PlaceRowProps): ReactNode {
  const { nickname, isOwnChild, rank } = place;
  const note = [isOwnChild && 'Your child', rank === null && unrankedText(place)].filter(Boolean).join(' · ');
  const row = (
    <View
      className={clsx(
        'flex-row items-center gap-2.5 rounded-row border-2 py-2 pl-2 pr-3',
        isOwnChild ? 'border-accent bg-accent-tint' : 'border-card bg-card',
      )}
    >
      <View className="items-center" style={{ minWidth: rankWidth }}>
        <RankMark place={place} />
      </View>
      <Emblem nickname={nickname} />
      <View className="flex-1">
        <Text
          variant="label"
          color={rank === null && !isOwnChild ? 'secondary' : 'ink'}
          numberOfLines={compact ? 1 : 3}
        >
          {nickname}
        </Text>
        {note !== '' && (
          <View className="flex-row items-center gap-0.5">
            <Text variant="caption" weight="semibold" color={isOwnChild ? 'accent' : 'muted'} className="shrink">
              {note}
            </Text>
            {action && <Icon name={action.icon} size={14} color="accent" />}
          </View>
        )}
      </View>
      {rank !== null && (
        <Text variant="label" weight="extrabold" color={isOwnChild ? 'accent' : 'ink'} tabular>
          {scoreFigure(place)}
        </Text>
      )}
    </View>
  );
  // Voice control finds a button by the words that it shows, so its name starts with them.
  const shown = rank === null ? [nickname, note] : [rankMark(place), nickname, note, scoreText(place)];
  return action ? (
    <Tappable aria-label={`${shown.join(' ')}. ${action.label}`} onPress={action.onPress}>
      {row}
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={placeText(place)}>
      {row}
    </View>
  );
}
