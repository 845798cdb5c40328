import { palettes, type Palette } from '@tracker/core/design/tokens';
import { Appearance } from 'react-native';
import { create } from 'zustand';

const paletteOf = (scheme: unknown): Palette => (scheme === 'dark' ? palettes.dark : palettes.light);

const usePaletteStore = create(() => ({ palette: paletteOf(Appearance.getColorScheme()) }));

// `useColorScheme` asks on every render, and Chromium sends no change event for a change that has already been read.
Appearance.addChangeListener(({ colorScheme }) => {
  // A phone may also say "unspecified", at which NativeWind's classes keep the scheme that they had.
  if (colorScheme === 'light' || colorScheme === 'dark') usePaletteStore.setState({ palette: paletteOf(colorScheme) });
});

/** Colour values, for the props that cannot take a class: icons, charts, gradients. */
export function usePalette(): Palette {
  return usePaletteStore((state) => state.palette);
}
