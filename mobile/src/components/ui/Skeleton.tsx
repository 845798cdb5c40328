import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A grey shape standing in for content; size and round it with classes. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={clsx('bg-outline', className)} />;
}

export function SkeletonRows({ count = 5 }: { count?: number }): ReactNode {
  return Array.from({ length: count }, (_, row) => (
    <View key={row} className="flex-row items-center gap-3 rounded-row bg-card p-4">
      <Skeleton className="h-11 w-11 rounded-tile" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-3/4 rounded-bar" />
        <Skeleton className="h-3 w-2/5 rounded-bar" />
      </View>
    </View>
  ));
}
