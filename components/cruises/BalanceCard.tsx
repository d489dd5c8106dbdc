import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WagerDisclosure } from '@/components/decisions/WagerDisclosure';
import { BalanceRing } from '@/components/points/BalanceRing';
import { TierBar } from '@/components/points/TierBar';
import { Badge, PreviewBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { ShipBackdrop } from '@/components/ui/ShipBackdrop';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import type { CruiseSummary } from '@/lib/domain/cruises/cruise-summary';
import { formatDaysToSail, formatTripDay } from '@/lib/domain/cruises/cruises';
import type { CalendarDate } from '@/lib/domain/dates';
import { formatPointsToNext, formatTier } from '@/lib/domain/tiers';
import { useToday } from '@/lib/services/time';

import { ConfirmedTier } from './ConfirmedTier';

function formatPhase({ cruise, phase }: CruiseSummary, today: CalendarDate): string {
  if (phase === 'past') return 'Final balance';
  return phase === 'active' ? formatTripDay(cruise, today) : formatDaysToSail(cruise, today);
}

export function BalanceCard({ summary }: { summary: CruiseSummary }): ReactNode {
  const { cruise, shipClass, phase, balance, tiers, progress, isPreview } = summary;
  const today = useToday();
  const canEarnMore = phase !== 'past';

  return (
    <Card isFlush>
      <View style={styles.hero}>
        <ShipBackdrop shipClass={shipClass} hasShip={false} />
        <Text variant="overline" color={colors.textOnGradient}>
          {formatPhase(summary, today)}
        </Text>
        <BalanceRing balance={balance} tiers={tiers} size="large" isFinal={!canEarnMore} />
      </View>
      <View style={styles.body}>
        <Row isSpread isWrapping>
          <Row isWrapping style={styles.tier}>
            <Text variant="heading">{formatTier(progress.tier)}</Text>
            {progress.tier && <Badge label={progress.tier.id} />}
            {isPreview && <PreviewBadge />}
          </Row>
          {canEarnMore && (
            <Text variant="bodyStrong" color={colors.accent}>
              {formatPointsToNext(progress)}
            </Text>
          )}
        </Row>
        <TierBar tiers={tiers} balance={balance} pointsLimit={cruise.pointsLimit} />
        {canEarnMore && progress.pointsToNext !== null && (
          <WagerDisclosure points={progress.pointsToNext} />
        )}
      </View>
      <ConfirmedTier summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  body: { gap: spacing.md, padding: spacing.lg },
  tier: { flexShrink: 1 },
});
