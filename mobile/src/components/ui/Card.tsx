import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { shadows } from '@tracker/core/design/tokens';

interface CardProps extends ViewProps {
  /** For a card on a white ground, where a shadow would not show. */
  outlined?: boolean;
  /** No padding, for rows that run edge to edge. */
  flush?: boolean;
}

export function Card({ outlined, flush, className, style, ...rest }: CardProps): ReactNode {
  return (
    <View
      className={clsx(
        'rounded-panel bg-card',
        flush ? 'overflow-hidden' : 'p-4',
        outlined && 'border border-outline',
        className,
      )}
      style={StyleSheet.flatten([!outlined && shadows.card, style])}
      {...rest}
    />
  );
}
