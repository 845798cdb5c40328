import { shadows } from '@tracker/core/design/tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  /** No padding, for rows that run edge to edge. */
  flush?: boolean;
}

export function Card({ flush, className, style, ...rest }: CardProps): ReactNode {
  return (
    <View
      className={clsx('rounded-panel bg-card', flush ? 'overflow-hidden' : 'p-4', className)}
      style={StyleSheet.flatten([shadows.card, style])}
      {...rest}
    />
  );
}
