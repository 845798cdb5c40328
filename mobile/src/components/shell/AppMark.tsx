import { Image } from 'expo-image';
import type { ReactNode } from 'react';

export function AppMark(): ReactNode {
  return <Image accessibilityLabel="" source={require('@/assets/favicon.png')} style={{ width: 64, height: 64 }} />;
}
