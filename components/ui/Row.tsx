import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

interface RowProps extends ViewProps {
  gap?: number;
  /** The gap between wrapped lines. The default is `gap`. */
  rowGap?: number;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
  isWrapping?: boolean;
}

/** Lays out children side by side, centered vertically. */
export function Row({
  gap = spacing.sm,
  rowGap = gap,
  isSpread = false,
  isWrapping = false,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { columnGap: gap, rowGap },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
