import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import type { Tier } from '@/lib/domain/catalog';
import { formatNumber } from '@/lib/domain/format';
import { getTierIndex, getTierPosition } from '@/lib/domain/tiers';

interface TierBarProps {
  tiers: readonly Tier[];
  balance: number;
  pointsLimit: number | null;
}

/** One segment per tier, which is full once the tier is reached. */
export function TierBar({ tiers, balance, pointsLimit }: TierBarProps): ReactNode {
  const position = getTierPosition(tiers, balance);
  return (
    <View style={styles.container}>
      <Row gap={3}>
        {tiers.map((tier, index) => (
          <View key={tier.id} style={styles.segment}>
            <ProgressBar fraction={Math.min(Math.max(position - index, 0), 1)} />
          </View>
        ))}
        {pointsLimit !== null && (
          <View
            style={[
              styles.limitMarker,
              styles.placedMarker,
              { left: `${(getTierPosition(tiers, pointsLimit) / tiers.length) * 100}%` },
            ]}
          />
        )}
      </Row>
      <Row isSpread isWrapping rowGap={0}>
        <Text variant="caption" color={colors.textMuted}>
          {getTierIndex(tiers, balance) + 1} of {tiers.length} tiers reached
        </Text>
        {pointsLimit !== null && (
          <Row gap={6} style={styles.legend}>
            <View style={styles.limitMarker} />
            <Text variant="caption" color={colors.textSecondary}>
              Your limit: {formatNumber(pointsLimit)}
            </Text>
          </Row>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  segment: { flex: 1 },
  legend: { flexShrink: 1 },
  limitMarker: { width: 3, height: 14, borderRadius: 2, backgroundColor: colors.text },
  placedMarker: { position: 'absolute', marginLeft: -1.5 },
});
