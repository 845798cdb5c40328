import type { ReactNode } from 'react';
import { Image } from 'react-native';

export function AppMark(): ReactNode {
  return <Image aria-hidden source={require('@/assets/favicon.png')} style={{ width: 64, height: 64 }} />;
}
