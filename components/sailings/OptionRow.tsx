import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { colors, sizes, spacing } from '@/constants/theme';
import { formatCount, formatNumber } from '@/lib/domain/format';
import type { FilterOption } from '@/lib/domain/sailings/filter-options';

interface OptionRowProps {
  option: FilterOption;
  /** Tells apart options with the same label for a screen reader. */
  groupLabel?: string;
  onPress(): void;
}

export function OptionRow({ option, groupLabel, onPress }: OptionRowProps): ReactNode {
  const { label, count, isSelected } = option;
  const isLargeText = useIsLargeText();
  const isDimmed = count === 0 && !isSelected;
  const countText = formatCount(count, 'sailing');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[label, groupLabel, countText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={24}
        color={isSelected ? colors.accent : colors.textMuted}
      />
      <View style={[styles.texts, !isLargeText && styles.sideBySide]}>
        <Text color={isDimmed ? colors.textMuted : colors.text}>{label}</Text>
        <Text
          variant="detail"
          style={styles.count}
          color={isDimmed ? colors.textMuted : colors.textSecondary}
          isTabular
        >
          {isLargeText ? countText : formatNumber(count)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  count: { flexShrink: 0 },
});
