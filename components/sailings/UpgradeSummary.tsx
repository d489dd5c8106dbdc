import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WagerDisclosure } from '@/components/decisions/WagerDisclosure';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { colors, spacing } from '@/constants/theme';
import { formatGuests } from '@/lib/domain/cabins';
import type { Sailing } from '@/lib/domain/catalog';
import type { Standing } from '@/lib/domain/sailings/listings';
import { formatUpgradeLine, getUpgradeLine } from '@/lib/domain/sailings/upgrade';
import { listUpgradeNotes } from '@/lib/domain/sailings/upgrade-notes';
import { formatTier } from '@/lib/domain/tiers';

import { NoteLine } from './NoteLine';

const LINE_APPEARANCES = {
  upgrade: { icon: 'trending-up', color: colors.accent },
  best: { icon: 'star', color: colors.success },
  never_improves: { icon: 'reorder-two', color: colors.textSecondary },
  only_lower: { icon: 'reorder-two', color: colors.textSecondary },
  not_offered: { icon: 'close', color: colors.textSecondary },
  unknown_above: { icon: 'hourglass', color: colors.textSecondary },
  list_unavailable: { icon: 'hourglass', color: colors.textSecondary },
} as const;

const NOTE_APPEARANCES = {
  passed_tier: { icon: 'chatbubble-ellipses', color: colors.success },
  second_guest: { icon: 'people', color: colors.textSecondary },
  next_tier_worse: { icon: 'alert-circle', color: colors.warning },
  missing_lists: { icon: 'hourglass', color: colors.textSecondary },
} as const;

interface UpgradeSummaryProps {
  sailing: Sailing;
  standing: Standing;
}

/** The upgrade line and its notes. The line is muted once no more points can be earned. */
export function UpgradeSummary({ sailing, standing }: UpgradeSummaryProps): ReactNode {
  const { tiers, points, canEarn } = standing;
  const line = getUpgradeLine(sailing.offers, tiers, points);
  const notes = listUpgradeNotes(sailing.offers, tiers, points);
  const { icon, color } = LINE_APPEARANCES[line.kind];
  const isLargeText = useIsLargeText();
  const lineColor = line.kind === 'upgrade' ? colors.accent : colors.text;

  return (
    <View style={styles.summary}>
      <Row gap={spacing.md}>
        {!isLargeText && (
          <IconTile name={icon} size={36} color={canEarn ? color : colors.textMuted} />
        )}
        <View style={styles.line}>
          <Text variant="subheading" color={canEarn ? lineColor : colors.textMuted}>
            {formatUpgradeLine(line)}
          </Text>
          {line.kind === 'upgrade' && (
            <Text variant="detail" color={colors.textSecondary}>
              {formatGuests(line.offer.guestCount)} at the {formatTier(line.tier)}
            </Text>
          )}
        </View>
      </Row>
      {!canEarn && (
        <NoteLine icon="flag" text="The cruise has ended, so no more points can be earned" />
      )}
      {notes.map(({ kind, text }) => (
        <NoteLine key={kind} {...NOTE_APPEARANCES[kind]} text={text} />
      ))}
      {canEarn && line.kind === 'upgrade' && <WagerDisclosure points={line.pointsNeeded} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.md,
    padding: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  line: { flex: 1 },
});
