import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { Badge, CabinBadge, PreviewBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useCatalog } from '@/lib/catalog/hooks';
import { CABIN_LABELS, formatGuests } from '@/lib/domain/cabins';
import { getShipName, type Departure } from '@/lib/domain/catalog';
import { formatCount } from '@/lib/domain/format';
import { getPortCity } from '@/lib/domain/sailings/filter-set';
import { formatRewardLine, type Reward } from '@/lib/domain/sailings/listings';
import { formatPassedTierOffer } from '@/lib/domain/sailings/upgrade-notes';

import { CalendarFitBadge } from './CalendarFitBadge';
import { DateTile } from './DateTile';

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
}

function RewardLines({ reward }: { reward: Reward }): ReactNode {
  const line = formatRewardLine(reward);
  const isUpgrade = reward.access !== 'no_tier' && reward.upgradeLine?.kind === 'upgrade';
  return (
    <>
      {line !== null && (
        <Text
          variant={isUpgrade ? 'label' : 'detail'}
          color={isUpgrade ? colors.accent : colors.textSecondary}
        >
          {line}
        </Text>
      )}
      {reward.passedTier && (
        <Text variant="detail" color={colors.success}>
          {formatPassedTierOffer(reward.passedTier)}
        </Text>
      )}
    </>
  );
}

function RewardCabin({ reward: { access, offer } }: { reward: Reward }): ReactNode {
  return (
    <Row gap={6} isWrapping>
      {access === 'locked' ? (
        <Badge icon="lock-closed" label={CABIN_LABELS[offer.cabinType]} />
      ) : (
        <CabinBadge cabinType={offer.cabinType} />
      )}
      <Text variant="detail" color={colors.textSecondary}>
        {formatGuests(offer.guestCount)}
      </Text>
    </Row>
  );
}

export function SailingRow({
  sailing,
  reward,
  isPreview = false,
  onPress,
  accessory,
  children,
  ...accessibility
}: SailingRowProps): ReactNode {
  const { ships } = useCatalog();
  const content = (
    <>
      <DateTile date={sailing.sailDate} shipClass={sailing.shipClass} />
      <View style={styles.details}>
        <View style={accessory ? styles.besideAccessory : null}>
          <Text variant="bodyStrong">{getShipName(ships, sailing.shipId)}</Text>
          <Text variant="detail" color={colors.textSecondary}>
            {formatCount(sailing.nights, 'night')} · {sailing.region} from{' '}
            {getPortCity(sailing.homePort)}
          </Text>
        </View>
        <Row gap={6} isWrapping>
          {reward && <RewardCabin reward={reward} />}
          {isPreview && <PreviewBadge />}
          <CalendarFitBadge departure={sailing} />
        </Row>
        {reward && <RewardLines reward={reward} />}
        {children}
      </View>
    </>
  );

  return (
    <Card isFlush>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row} {...accessibility}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.row} {...accessibility}>
          {content}
        </View>
      )}
      <View style={styles.accessory}>{accessory}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  details: { flex: 1, gap: 6 },
  besideAccessory: { paddingRight: sizes.touchTarget - spacing.md },
  accessory: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
});
