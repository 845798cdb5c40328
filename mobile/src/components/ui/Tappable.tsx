import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** Never a function: NativeWind drops one on a phone. */
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button by default, at least 44 points each way, dimmed while pressed. */
export function Tappable({ role = 'button', className, ...rest }: TappableProps): ReactNode {
  return <Pressable role={role} className={clsx('min-h-11 min-w-11 active:opacity-70', className)} {...rest} />;
}
