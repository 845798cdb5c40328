import type { ColorName } from '@tracker/core/design/tokens';
import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { PixelRatio, Platform, View } from 'react-native';

import { icons, type IconName } from '@/constants/icons';
import { usePalette } from '@/hooks/palette';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps): ReactNode {
  const palette = usePalette();
  const [ios, material] = icons[name];
  // Android draws a symbol as text, which the system's text size would push out of its box.
  const glyphSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;
  return (
    <View aria-hidden className="select-none">
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={glyphSize}
        tintColor={palette[color]}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
