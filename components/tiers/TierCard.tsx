import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { cabinColors, colors, radii, spacing } from '@/constants/theme';
import type { ChartSailings } from '@/lib/catalog/hooks';
import { CABIN_LABELS } from '@/lib/domain/cabins';
import type { Tier } from '@/lib/domain/catalog';
import { countCabins, type CabinCount } from '@/lib/domain/decisions/cabin-counts';
import { formatCount, formatNumber, formatUsd } from '@/lib/domain/format';
import { formatTier } from '@/lib/domain/tiers';

function CabinMix({ counts }: { counts: readonly CabinCount[] }): ReactNode {
  return (
    <View style={styles.mix}>
      <Row aria-hidden gap={2} style={styles.bar}>
        {counts.map(({ cabinType, count }) => (
          <View
            key={cabinType}
            style={[styles.share, { flexGrow: count, backgroundColor: cabinColors[cabinType] }]}
          />
        ))}
      </Row>
      <Row isWrapping gap={spacing.md} rowGap={0}>
        {counts.map(({ cabinType, count }) => (
          <Text key={cabinType} variant="detail" color={cabinColors[cabinType]}>
            {formatNumber(count)} {CABIN_LABELS[cabinType]}
          </Text>
        ))}
      </Row>
    </View>
  );
}

interface TierCardProps {
  tier: Tier;
  tierIndex: number;
  chartSailings: ChartSailings;
  isCurrent: boolean;
  isConfirmed: boolean;
  onOpen(): void;
}

export function TierCard({
  tier,
  tierIndex,
  chartSailings,
  isCurrent,
  isConfirmed,
  onOpen,
}: TierCardProps): ReactNode {
  const isReady = chartSailings.status === 'ready';
  const counts = isReady ? countCabins(chartSailings.sailings, tierIndex) : [];
  const sailingCount = counts.reduce((sum, { count }) => sum + count, 0);
  const facts = [
    isReady && (tier.hasFlyer ? formatCount(sailingCount, 'sailing') : 'List not available yet'),
    tier.freePlayUsd !== null && `${formatUsd(tier.freePlayUsd)} FreePlay`,
  ].filter(Boolean);

  return (
    <Card onPress={sailingCount > 0 ? onOpen : undefined} style={isCurrent && styles.current}>
      <Row>
        <View style={styles.titles}>
          <Row isWrapping>
            <Text variant="subheading">{formatTier(tier)}</Text>
            <Badge label={tier.id} />
            {isCurrent && <Badge label="Your tier" color={colors.accent} />}
            {isConfirmed && <Badge label="Confirmed" color={colors.success} />}
          </Row>
          {facts.length > 0 && (
            <Text variant="detail" color={colors.textSecondary}>
              {facts.join(' · ')}
            </Text>
          )}
        </View>
        {sailingCount > 0 && <Icon name="chevron-forward" size={18} color={colors.textMuted} />}
      </Row>
      {chartSailings.status === 'loading' && <Skeleton height={52} />}
      {sailingCount > 0 && <CabinMix counts={counts} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  current: { borderColor: colors.accent },
  titles: { flex: 1, gap: spacing.xxs },
  mix: { gap: spacing.sm },
  bar: { borderRadius: radii.pill, overflow: 'hidden' },
  share: { height: 6, minWidth: 3 },
});
