import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CertificateStatusLines } from '@/components/certificates/CertificateStatusLines';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { colors, getShipClassGradient, radii, spacing } from '@/constants/theme';
import { getChartAvailability } from '@/lib/domain/cruises/chart-availability';
import { formatDaysToSail } from '@/lib/domain/cruises/cruises';
import { formatDateRange } from '@/lib/domain/dates';
import { formatCount } from '@/lib/domain/format';
import type { Cruise } from '@/lib/domain/records';
import { formatTier } from '@/lib/domain/tiers';
import { useToday } from '@/lib/services/time';

import { useCruiseSummary } from './use-cruise-summary';

/** An upcoming or a past cruise in the timeline. */
export function CruiseCard({ cruise }: { cruise: Cruise }): ReactNode {
  const summary = useCruiseSummary(cruise);
  const { shipName, shipClass, phase, entries, balance, effectiveTier } = summary;
  const today = useToday();
  const isLargeText = useIsLargeText();
  const availability = getChartAvailability(summary);

  function openCruise(): void {
    router.navigate({ pathname: '/cruises/[cruiseId]', params: { cruiseId: cruise.id } });
  }

  return (
    <Card onPress={openCruise}>
      <Row gap={spacing.md}>
        {!isLargeText && (
          <LinearGradient colors={getShipClassGradient(shipClass)} style={styles.tile}>
            <Icon name="boat" size={22} color={colors.textOnGradient} />
          </LinearGradient>
        )}
        <View style={styles.titles}>
          <Text variant="subheading">{shipName}</Text>
          <Text variant="detail" color={colors.textSecondary}>
            {formatDateRange(cruise.sailDate, cruise.disembarkDate)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color={colors.textMuted} />
      </Row>
      <Row isWrapping>
        {phase === 'upcoming' && (
          <>
            <Badge label={formatDaysToSail(cruise, today)} color={colors.accent} />
            <Badge
              label={availability.shortLabel}
              color={availability.isReady ? colors.success : colors.textSecondary}
              icon={availability.isReady ? 'checkmark' : 'time-outline'}
            />
          </>
        )}
        {(phase === 'past' || entries.length > 0) && (
          <Badge label={entries.length > 0 ? formatCount(balance, 'point') : 'No points logged'} />
        )}
        {effectiveTier && <Badge label={formatTier(effectiveTier)} color={colors.success} />}
      </Row>
      <CertificateStatusLines cruiseId={cruise.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  titles: { flex: 1 },
});
