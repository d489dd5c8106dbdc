import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Text } from './Text';
import { useIsLargeText } from './use-is-large-text';

export interface Stat {
  label: string;
  value: string;
  color?: string;
}

/** Two or three figures side by side, with dividers. Large text gives each a line. */
export function StatStrip({ stats }: { stats: readonly Stat[] }): ReactNode {
  const isLargeText = useIsLargeText();
  if (isLargeText) {
    return stats.map(({ label, value, color }) => (
      <Text key={label} variant="detail" color={colors.textSecondary}>
        <Text variant="label" color={color}>
          {value}
        </Text>{' '}
        {label}
      </Text>
    ));
  }
  return (
    <View style={styles.strip}>
      {stats.map(({ label, value, color }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.divided]}>
          <Text variant="subheading" color={color} maxFontSizeMultiplier={1.4} isCentered>
            {value}
          </Text>
          <Text
            variant="caption"
            color={colors.textSecondary}
            maxFontSizeMultiplier={1.2}
            isCentered
          >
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
