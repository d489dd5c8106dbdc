import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

interface RowProps extends ViewProps {
  gap?: number;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
  isWrapping?: boolean;
}

/** Lays out children side by side, centered vertically. */
export function Row({
  gap = spacing.sm,
  isSpread = false,
  isWrapping = false,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <View
      style={[styles.row, { gap }, isSpread && styles.spread, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
