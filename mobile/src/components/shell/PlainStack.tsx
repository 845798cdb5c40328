import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { usePalette } from '@/hooks/palette';

/** A stack with no native header: each screen draws its own. */
export function PlainStack(): ReactNode {
  const palette = usePalette();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }} />;
}
