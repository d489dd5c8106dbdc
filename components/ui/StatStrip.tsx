import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  color?: string;
}

/** Two or three figures side by side, with dividers. */
export function StatStrip({ stats }: { stats: readonly Stat[] }): ReactNode {
  return (
    <View style={styles.strip}>
      {stats.map(({ label, value, color }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.divided]}>
          <Text variant="subheading" color={color} maxFontSizeMultiplier={1.4} isCentered>
            {value}
          </Text>
          <Text variant="caption" color={colors.textMuted} maxFontSizeMultiplier={1.4} isCentered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  stat: { flex: 1, gap: spacing.xxs, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
