import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CabinBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { colors, spacing, withOpacity } from '@/constants/theme';
import { formatGuests } from '@/lib/domain/cabins';
import type { Sailing, Tier } from '@/lib/domain/catalog';
import { formatNumber } from '@/lib/domain/format';
import { listChartRows, type ChartRow } from '@/lib/domain/sailings/chart-rows';
import type { Standing } from '@/lib/domain/sailings/listings';
import { formatBonuses, getUpgradeLine } from '@/lib/domain/sailings/upgrade';
import { getTierProgress } from '@/lib/domain/tiers';

interface Marker {
  label: string;
  color: string;
}

interface TierRowProps extends ChartRow {
  marker: Marker | null;
}

function TierRow({ tier, lastTier, offer, marker }: TierRowProps): ReactNode {
  const bonuses = offer && formatBonuses({ tier, offer }, 'credit');
  const details = [offer?.isGuarantee && 'Guarantee', bonuses && `${bonuses}*`].filter(Boolean);
  return (
    <View
      accessible
      style={[styles.row, marker && { backgroundColor: withOpacity(marker.color, 0.09) }]}
    >
      {marker && <View style={[styles.edge, { backgroundColor: marker.color }]} />}
      <View style={styles.points}>
        <Text
          variant="bodyStrong"
          color={offer || marker ? colors.text : colors.textMuted}
          maxFontSizeMultiplier={1.3}
          isTabular
        >
          {formatNumber(tier.minPoints)}
        </Text>
        {lastTier !== tier && (
          <Text variant="caption" color={colors.textMuted} maxFontSizeMultiplier={1.3}>
            to {formatNumber(lastTier.minPoints)}
          </Text>
        )}
        {marker && (
          <Text variant="caption" color={marker.color} maxFontSizeMultiplier={1.3}>
            {marker.label}
          </Text>
        )}
      </View>
      <View style={styles.offer}>
        {offer ? (
          <Row isSpread isWrapping gap={spacing.xs}>
            <CabinBadge cabinType={offer.cabinType} />
            <Text variant="detail" color={colors.textSecondary}>
              {formatGuests(offer.guestCount)}
            </Text>
          </Row>
        ) : (
          <Text variant="detail" color={colors.textMuted}>
            {tier.hasFlyer ? 'Not offered' : 'No list yet'}
          </Text>
        )}
        {details.length > 0 && (
          <Text variant="caption" color={colors.textMuted}>
            {details.join(' · ')}
          </Text>
        )}
      </View>
    </View>
  );
}

interface RewardTableProps {
  sailing: Sailing;
  standing: Standing;
  isExploring: boolean;
}

/** What each tier gives on one sailing, with the user's tier and the upgrade marked. */
export function RewardTable({ sailing, standing, isExploring }: RewardTableProps): ReactNode {
  const { tiers, points, canEarn } = standing;
  const isLargeText = useIsLargeText();
  const ownTier = getTierProgress(tiers, points).tier;
  const line = getUpgradeLine(sailing.offers, tiers, points);
  const upgradeTier = ownTier && canEarn && line.kind === 'upgrade' ? line.tier : null;
  const rows = listChartRows(sailing.offers, tiers, ownTier);
  const hasBonuses = rows.some(({ tier, offer }) => offer && formatBonuses({ tier, offer }));

  function getMarker(tier: Tier): Marker | null {
    if (tier === upgradeTier) return { label: 'Upgrade', color: colors.accent };
    if (tier !== ownTier) return null;
    return { label: isExploring ? 'Exploring' : 'Your tier', color: colors.success };
  }

  return (
    <Section
      title="Reward chart"
      footnote={
        hasBonuses
          ? '* FreePlay and onboard credit need a next-cruise deposit made on board.'
          : undefined
      }
    >
      <Card isFlush>
        <View style={styles.header}>
          <Text variant="caption" color={colors.textMuted} style={styles.points}>
            Points
          </Text>
          <Text variant="caption" color={colors.textMuted} style={styles.offer}>
            Cabin
          </Text>
          {!isLargeText && (
            <Text variant="caption" color={colors.textMuted}>
              Covers
            </Text>
          )}
        </View>
        {rows.map((row) => (
          <TierRow key={row.tier.id} {...row} marker={getMarker(row.tier)} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingVertical: 10 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  points: { width: 82 },
  offer: { flex: 1, gap: spacing.xs },
});
