import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SkeletonRows } from '@/components/ui/Skeleton';

const SKELETON_AFTER_MS = 1000;

/** Blank at first, so that a quick reply never flashes a skeleton. */
export function Loading({ children = <SkeletonRows /> }: { children?: ReactNode }): ReactNode {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SKELETON_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!slow) return null;
  return (
    <View accessible role="progressbar" aria-label="Loading" className="flex-1 gap-3 overflow-hidden px-4 pt-1">
      {children}
    </View>
  );
}
