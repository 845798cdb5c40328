import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** React Native's types leave out this attribute, which keeps the web's Tab key out. */
const inert = { inert: true };

/** Drawn, but out of reach of touch, keys and screen readers. What is around it carries its meaning. */
export function Decoration(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View aria-hidden style={{ pointerEvents: 'none' }} {...inert} {...props} />;
}
