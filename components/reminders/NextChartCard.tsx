import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ShipBackdrop } from '@/components/ui/ShipBackdrop';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useCatalog } from '@/lib/catalog/hooks';
import { formatNextChartDate, getNextChartDate } from '@/lib/domain/reminders/next-chart-date';
import { useToday } from '@/lib/services/time';

const EXPLANATIONS = {
  announced: 'Its sailings appear in Tidemark once it’s out.',
  estimated: 'Estimated from the latest charts.',
  overdue: 'It usually comes out by now.',
} as const;

export function NextChartCard(): ReactNode {
  const nextChartDate = getNextChartDate(useCatalog(), useToday());
  return (
    <Card style={styles.card}>
      <ShipBackdrop shipClass={undefined} hasShip={false} />
      <Text variant="overline" color={colors.textOnGradient}>
        Next reward chart
      </Text>
      <Text variant="title">
        {nextChartDate ? formatNextChartDate(nextChartDate) : 'Not known yet'}
      </Text>
      <Text variant="detail" color={colors.textOnGradient}>
        {nextChartDate ? EXPLANATIONS[nextChartDate.kind] : 'Go online once to get the date.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingBottom: spacing.xxl },
});
