import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

/** Decorative: the text beside it states the progress. */
export function ProgressBar({ fraction, color = colors.accent }: ProgressBarProps): ReactNode {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill },
});
