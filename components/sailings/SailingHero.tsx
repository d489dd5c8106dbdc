import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { ShipBackdrop } from '@/components/ui/ShipBackdrop';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useCatalog } from '@/lib/catalog/hooks';
import {
  formatShipClass,
  getShipName,
  UNKNOWN_CATEGORY,
  type Departure,
} from '@/lib/domain/catalog';
import { formatWeekdayDate } from '@/lib/domain/dates';
import { formatCount } from '@/lib/domain/format';
import { hasDeparted } from '@/lib/domain/sailings/listings';
import { useToday } from '@/lib/services/time';

import { useCalendarBadge } from './use-calendar-badge';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row>
      <Icon name={icon} size={16} color={colors.textOnGradient} />
      <Text variant="label">{text}</Text>
    </Row>
  );
}

export function SailingHero({ sailing }: { sailing: Departure }): ReactNode {
  const { ships } = useCatalog();
  const today = useToday();
  const isDeparted = hasDeparted(sailing, today);
  const calendarBadge = useCalendarBadge(sailing);
  const { sailDate, nights, shipClass, region } = sailing;
  const categories = [
    shipClass !== UNKNOWN_CATEGORY && formatShipClass(shipClass),
    region !== UNKNOWN_CATEGORY && region,
  ].filter(Boolean);
  return (
    <Card style={styles.hero}>
      <ShipBackdrop shipClass={shipClass} />
      <View style={styles.lines}>
        {categories.length > 0 && (
          <Text variant="overline" color={colors.textOnGradient} maxFontSizeMultiplier={1.4}>
            {categories.join(' · ')}
          </Text>
        )}
        <Text role="heading" variant="heading">
          {getShipName(ships, sailing.shipId)}
        </Text>
        <Text variant="detail" color={colors.textOnGradient}>
          {sailing.itinerary}
        </Text>
      </View>
      <View style={styles.lines}>
        <Fact
          icon="calendar"
          text={`${formatWeekdayDate(sailDate)} · ${formatCount(nights, 'night')}`}
        />
        <Fact icon="location" text={sailing.homePort} />
      </View>
      {(isDeparted || calendarBadge) && (
        <Row isWrapping>
          {isDeparted && <Badge label="Departed" isOnGradient />}
          {calendarBadge && <Badge {...calendarBadge} isOnGradient />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: spacing.xl },
  lines: { gap: spacing.xs },
});
