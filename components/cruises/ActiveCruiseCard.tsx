import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CertificateStatusLines } from '@/components/certificates/CertificateStatusLines';
import { BalanceRing } from '@/components/points/BalanceRing';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { ShipBackdrop } from '@/components/ui/ShipBackdrop';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { formatTripDay } from '@/lib/domain/cruises';
import { formatDateRange } from '@/lib/domain/dates';
import type { Cruise } from '@/lib/domain/records';
import { formatPointsToNext, formatTier } from '@/lib/domain/tiers';
import { useToday } from '@/lib/services/time';

import { useCruiseSummary } from './use-cruise-summary';

export function ActiveCruiseCard({ cruise }: { cruise: Cruise }): ReactNode {
  const { shipName, shipClass, balance, tiers, progress, confirmedTier } = useCruiseSummary(cruise);
  const today = useToday();
  const params = { cruiseId: cruise.id };

  return (
    <Card isFlush>
      <Touchable onPress={() => router.push({ pathname: '/cruises/[cruiseId]', params })}>
        <View style={styles.header}>
          <ShipBackdrop shipClass={shipClass} />
          <Row isSpread>
            <Text variant="heading">{shipName}</Text>
            <Icon name="chevron-forward" color={colors.textOnGradient} />
          </Row>
          <Text variant="detail" color={colors.textOnGradient}>
            {formatTripDay(cruise, today)} ·{' '}
            {formatDateRange(cruise.sailDate, cruise.disembarkDate)}
          </Text>
        </View>
        <View style={styles.body}>
          <Row gap={spacing.lg}>
            <BalanceRing balance={balance} tiers={tiers} size="small" />
            <View style={styles.tier}>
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
          </Row>
          <CertificateStatusLines cruiseId={cruise.id} />
        </View>
      </Touchable>
      <Button
        label="Log points"
        icon="add-circle"
        onPress={() => router.push({ pathname: '/log-points', params })}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xxs, padding: spacing.lg, paddingBottom: 36 },
  body: { gap: spacing.md, padding: spacing.lg },
  tier: { flex: 1, gap: spacing.xxs },
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
