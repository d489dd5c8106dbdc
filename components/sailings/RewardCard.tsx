import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { cabinColors, colors, spacing } from '@/constants/theme';
import { CABIN_LABELS, formatGuests } from '@/lib/domain/cabins';
import type { Offer, Sailing } from '@/lib/domain/catalog';
import type { Reward, Standing } from '@/lib/domain/sailings/listings';
import type { PointsSource } from '@/lib/domain/sailings/points-source';
import { formatBonuses, formatLowestOffer } from '@/lib/domain/sailings/upgrade';
import { formatTier, getTierProgress } from '@/lib/domain/tiers';

import { UpgradeSummary } from './UpgradeSummary';

function formatOfferTerms(offer: Offer): string {
  return `${formatGuests(offer.guestCount)}${offer.isGuarantee ? ' · Guarantee' : ''}`;
}

function ShownCabin({ reward }: { reward: Reward }): ReactNode {
  const { offer, access } = reward;
  const bonuses = formatBonuses(reward);
  const isUnlocked = access === 'unlocked';
  return (
    <>
      <Text variant={isUnlocked ? 'title' : 'heading'} color={cabinColors[offer.cabinType]}>
        {isUnlocked ? CABIN_LABELS[offer.cabinType] : formatLowestOffer(reward)}
      </Text>
      <Text variant="bodyStrong">{formatOfferTerms(offer)}</Text>
      {bonuses !== null && (
        <Text variant="detail" color={colors.textSecondary}>
          {bonuses}, with a next-cruise deposit made on board
        </Text>
      )}
    </>
  );
}

interface RewardCardProps {
  sailing: Sailing;
  reward: Reward;
  standing: Standing;
  source: PointsSource;
}

/** The cabin that the points give on one sailing, and what more points would change. */
export function RewardCard({ sailing, reward, standing, source }: RewardCardProps): ReactNode {
  const { tier } = getTierProgress(standing.tiers, standing.points);
  const owner = source.params.tierId ? 'Exploring the' : 'At your';
  return (
    <Card isFlush>
      <View style={styles.summary}>
        <Text variant="overline" color={colors.textMuted}>
          {tier ? `${owner} ${formatTier(tier)}` : 'Lowest tier'}
        </Text>
        {reward.access === 'locked' ? (
          <Text variant="heading" color={colors.textSecondary}>
            {tier?.hasFlyer ? 'No cabin listed' : 'Cabin not known yet'}
          </Text>
        ) : (
          <ShownCabin reward={reward} />
        )}
      </View>
      {source.kind !== 'chart' && <UpgradeSummary sailing={sailing} standing={standing} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: spacing.lg },
});
