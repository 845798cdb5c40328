import { counted } from '@tracker/core/rules/counted';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { EarlierWork } from '@/hooks/homework';

/** Stands in for a day's rows. With `onClearFilters`, the day has work that the filters hide. */
export function NothingDue({ onClearFilters }: { onClearFilters?: () => void }): ReactNode {
  return (
    <View className="mx-4 mb-2 flex-row flex-wrap items-center justify-between rounded-row border border-dashed border-control">
      <Text color="secondary" className="shrink px-4 py-3">
        {onClearFilters ? 'Nothing matches' : 'Nothing due'}
      </Text>
      {onClearFilters && <Button variant="link" compact label="Clear filters" onPress={onClearFilters} />}
    </View>
  );
}

interface FoldButtonProps {
  dayCount: number;
  unfolded: boolean;
  onPress: () => void;
}

export function FoldButton({ dayCount, unfolded, onPress }: FoldButtonProps): ReactNode {
  return (
    <Button
      variant="tint"
      compact
      icon={unfolded ? 'chevronUp' : 'chevronDown'}
      label={`${unfolded ? 'Hide' : 'Show'} ${counted(dayCount, 'past day')}`}
      aria-expanded={unfolded}
      onPress={onPress}
      className="mx-4"
    />
  );
}

const TROUBLE: Partial<Record<EarlierWork['state'], string>> = {
  offline: 'Earlier work needs a connection. It will load when you’re back online.',
  failed: 'Couldn’t load earlier work. Please try again.',
};

export function EarlierButton({ earlier, onPress }: { earlier: EarlierWork; onPress: () => void }): ReactNode {
  const { termLabel, state } = earlier;
  return (
    <View className="gap-2 px-4 pt-2">
      <Button
        variant="tint"
        compact
        icon="history"
        label={termLabel ? `More from ${termLabel}` : 'Load earlier work'}
        busy={state === 'loading'}
        onPress={onPress}
      />
      {TROUBLE[state] && (
        <Text role="alert" color="secondary" className="text-center">
          {TROUBLE[state]}
        </Text>
      )}
    </View>
  );
}
