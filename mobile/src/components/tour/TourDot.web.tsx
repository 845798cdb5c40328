import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Reanimated would be downloaded with the web app's first screen if a second route used it. */
export function TourDot({ active }: { active: boolean }): ReactNode {
  const look = active ? 'w-6 bg-accent-fill' : 'w-2 bg-control';
  return <View className={`h-2 rounded-full web:motion-safe:transition-all ${look}`} />;
}
