import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CertificateStatusLines } from '@/components/certificates/CertificateStatusLines';
import { BalanceRing } from '@/components/points/BalanceRing';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { colors, spacing } from '@/constants/theme';
import { formatTripDay } from '@/lib/domain/cruises/cruises';
import { formatDateRange } from '@/lib/domain/dates';
import type { Cruise } from '@/lib/domain/records';
import { formatPointsToNext, formatTier } from '@/lib/domain/tiers';
import { useToday } from '@/lib/services/time';

import { RedeemNotice } from './RedeemNotice';
import { ShipHeader } from './ShipHeader';
import { useCruiseSummary } from './use-cruise-summary';

export function ActiveCruiseCard({ cruise }: { cruise: Cruise }): ReactNode {
  const { shipName, shipClass, balance, tiers, progress, confirmedTier } = useCruiseSummary(cruise);
  const today = useToday();
  const isLargeText = useIsLargeText();
  const dates = formatDateRange(cruise.sailDate, cruise.disembarkDate);
  // On a turnaround day this sets the card apart from that of the cruise that is boarding.
  const isEndingToday = today === cruise.disembarkDate;
  const params = { cruiseId: cruise.id };

  return (
    <Card isFlush>
      <Touchable onPress={() => router.navigate({ pathname: '/cruises/[cruiseId]', params })}>
        <ShipHeader
          shipClass={shipClass}
          title={shipName}
          detail={`${isEndingToday ? 'Ends today' : formatTripDay(cruise, today)} · ${dates}`}
          hasChevron
        />
        <View style={styles.body}>
          <View style={[styles.balance, !isLargeText && styles.balanceRow]}>
            <BalanceRing balance={balance} tiers={tiers} size="small" />
            <View style={[styles.tier, isLargeText && styles.stackedTier]}>
              <Text variant="heading">{formatTier(progress.tier)}</Text>
              <Text variant="bodyStrong" color={colors.accent}>
                {formatPointsToNext(progress)}
              </Text>
              {confirmedTier && (
                <Text variant="detail" color={colors.success}>
                  {formatTier(confirmedTier)} confirmed
                </Text>
              )}
            </View>
          </View>
          <CertificateStatusLines cruiseId={cruise.id} isOpenHidden />
        </View>
      </Touchable>
      <View style={styles.footer}>
        <Button
          label="Log points"
          icon="add-circle"
          onPress={() => router.navigate({ pathname: '/log-points', params })}
          variant={isEndingToday ? 'secondary' : 'primary'}
        />
        <RedeemNotice cruise={cruise} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg },
  balance: { alignItems: 'center', gap: spacing.lg },
  balanceRow: { flexDirection: 'row' },
  tier: { flexShrink: 1, gap: spacing.xxs },
  stackedTier: { alignItems: 'center' },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
