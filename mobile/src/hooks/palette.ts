import { useColorScheme } from 'react-native';

import { palettes, type Palette } from '@/constants/tokens';

/** Colour values, for the props that cannot take a class: icons, charts, gradients. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
