import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { cabinColors, colors, spacing } from '@/constants/theme';
import { CABIN_LABELS, formatGuests } from '@/lib/domain/cabins';
import type { Sailing } from '@/lib/domain/catalog';
import { formatNumber } from '@/lib/domain/format';
import type { Reward, Standing } from '@/lib/domain/sailings/listings';
import type { PointsSource } from '@/lib/domain/sailings/points-source';
import { formatBonuses } from '@/lib/domain/sailings/upgrade';
import { formatTier, getTierProgress } from '@/lib/domain/tiers';

import { NoteLine } from './NoteLine';
import { UpgradeSummary } from './UpgradeSummary';

function ShownCabin({ reward }: { reward: Reward }): ReactNode {
  const { offer, tier, access } = reward;
  const terms = [
    access === 'no_tier' && `From ${formatNumber(tier.minPoints)} pts`,
    formatGuests(offer.guestCount),
    offer.isGuarantee && 'Guarantee',
  ].filter(Boolean);
  return (
    <>
      <Text variant="title" color={cabinColors[offer.cabinType]}>
        {CABIN_LABELS[offer.cabinType]}
      </Text>
      <Text variant="bodyStrong">{terms.join(' · ')}</Text>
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
  const bonuses = reward.access === 'locked' ? null : formatBonuses(reward);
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
      {bonuses !== null && (
        <View style={styles.bonuses}>
          <NoteLine
            icon="gift-outline"
            text={`The ${formatTier(reward.tier)} adds ${bonuses}, with a next-cruise deposit made on board`}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: spacing.lg },
  bonuses: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
