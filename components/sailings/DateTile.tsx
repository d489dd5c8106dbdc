import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, getShipClassGradient, spacing } from '@/constants/theme';
import { formatDate, type CalendarDate } from '@/lib/domain/dates';

const MAX_FONT_SCALE = 1.3;

/** A sail date on the gradient of the ship's class. */
export function DateTile({
  date,
  shipClass,
}: {
  date: CalendarDate;
  shipClass: string;
}): ReactNode {
  const [month, day, year] = formatDate(date).split(/,? /);
  return (
    <LinearGradient colors={getShipClassGradient(shipClass)} style={styles.tile}>
      <Text variant="overline" color={colors.textOnGradient} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {month}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {day}
      </Text>
      <Text variant="caption" color={colors.textOnGradient} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {year}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { width: 56, alignItems: 'center', paddingVertical: spacing.xs, borderRadius: 12 },
});
