import { typeScale, type ColorName, type FontWeight, type TextVariant } from '@tracker/core/design/tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Figures of equal width, for clocks and scores. */
  tabular?: boolean;
}

const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({
  variant = 'body',
  color = 'ink',
  weight,
  tabular,
  className,
  style,
  ...rest
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={clsx(`text-${variant} text-${color} font-${weight ?? typeScale[variant].weight}`, className)}
      style={StyleSheet.flatten([tabular && tabularFigures, style])}
      {...rest}
    />
  );
}
