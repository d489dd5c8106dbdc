import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { Badge, PreviewBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { cabinColors, colors, sizes, spacing } from '@/constants/theme';
import { useCatalog } from '@/lib/catalog/hooks';
import { getShipName, UNKNOWN_CATEGORY, type Departure } from '@/lib/domain/catalog';
import { formatDate } from '@/lib/domain/dates';
import { formatCount } from '@/lib/domain/format';
import { getPortCity } from '@/lib/domain/sailings/filter-set';
import { describeReward, type Reward } from '@/lib/domain/sailings/listings';
import { formatPassedTierOffer } from '@/lib/domain/sailings/upgrade-notes';

import { DateTile } from './DateTile';
import { useCalendarBadge } from './use-calendar-badge';

interface SailingRowProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  sailing: Departure;
  /** The cabin and upgrade line; null leaves them out. */
  reward: Reward | null;
  isPreview?: boolean;
  /** Without it the row is not a button. */
  onPress?(): void;
  /** One icon button for the top corner, such as `SaveButton`. */
  accessory?: ReactNode;
  /** Text below the reward. It is part of the row's button, so it holds no control. */
  children?: ReactNode;
  /** Controls at the bottom of the card, outside the row's button. */
  footer?: ReactNode;
}

function RewardStrip({ reward }: { reward: Reward }): ReactNode {
  const { access, offer, passedTier } = reward;
  const { cabinText, detail, isUpgrade } = describeReward(reward);
  const isLocked = access === 'locked';
  return (
    <View style={styles.reward}>
      <Row isSpread isWrapping gap={6}>
        <Badge
          label={cabinText}
          icon={isLocked ? 'lock-closed' : undefined}
          color={isLocked ? colors.textSecondary : cabinColors[offer.cabinType]}
        />
        {detail !== null && (
          <Text
            variant={isUpgrade ? 'label' : 'detail'}
            color={isUpgrade ? colors.accent : colors.textSecondary}
          >
            {detail}
          </Text>
        )}
      </Row>
      {passedTier && (
        <Text variant="detail" color={colors.success}>
          {formatPassedTierOffer(passedTier)}
        </Text>
      )}
    </View>
  );
}

export function SailingRow({
  sailing,
  reward,
  isPreview = false,
  onPress,
  accessory,
  children,
  footer,
  ...accessibility
}: SailingRowProps): ReactNode {
  const { ships } = useCatalog();
  const isLargeText = useIsLargeText();
  const calendarBadge = useCalendarBadge(sailing);
  const firstLineStyle = accessory ? styles.besideAccessory : null;
  const content = (
    <>
      <View style={styles.departure}>
        {!isLargeText && <DateTile date={sailing.sailDate} shipClass={sailing.shipClass} />}
        <View style={styles.details}>
          {isLargeText && (
            <Text variant="label" color={colors.textSecondary} style={firstLineStyle}>
              {formatDate(sailing.sailDate)}
            </Text>
          )}
          <Text variant="bodyStrong" style={isLargeText ? null : firstLineStyle}>
            {getShipName(ships, sailing.shipId)}
          </Text>
          <Text variant="detail">
            {formatCount(sailing.nights, 'night')}
            {sailing.region !== UNKNOWN_CATEGORY && ` · ${sailing.region}`}
          </Text>
          <View style={styles.port}>
            <Text variant="detail" color={colors.textSecondary}>
              From {getPortCity(sailing.homePort)}
            </Text>
            {isPreview && <PreviewBadge />}
            {calendarBadge && <Badge {...calendarBadge} />}
          </View>
        </View>
      </View>
      {reward && <RewardStrip reward={reward} />}
      {children ? <View style={styles.reward}>{children}</View> : null}
    </>
  );

  return (
    <Card isFlush>
      {onPress ? (
        <Touchable onPress={onPress} {...accessibility}>
          {content}
        </Touchable>
      ) : (
        <View accessible {...accessibility}>
          {content}
        </View>
      )}
      {footer}
      <View style={styles.accessory}>{accessory}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  departure: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
  },
  besideAccessory: { paddingRight: sizes.touchTarget - spacing.lg },
  details: { flex: 1, gap: spacing.xxs },
  port: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  reward: {
    gap: 6,
    marginHorizontal: spacing.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  accessory: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
});
