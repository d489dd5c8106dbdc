import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Countdown, Ticket, ticketStyles } from '@/components/certificates/Ticket';
import { Badge, CabinBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Row } from '@/components/ui/Row';
import { ShipBackdrop } from '@/components/ui/ShipBackdrop';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';

export function PointsIllustration(): ReactNode {
  return (
    <Card isFlush style={styles.pointsCard}>
      <ShipBackdrop shipClass="Oasis" hasShip={false} />
      <ProgressRing fraction={0.6} size={176} strokeWidth={12}>
        <Text variant="display">2,600</Text>
        <Text variant="caption" color={colors.textOnGradient} maxFontSizeMultiplier={1.2}>
          points
        </Text>
      </ProgressRing>
      <Row isWrapping>
        <Badge label="2,000 tier" color={colors.accent} />
        <Badge label="400 to next" color={colors.textOnGradient} />
      </Row>
    </Card>
  );
}

const EXAMPLE_SAILINGS = [
  {
    title: '7-night Caribbean',
    cabinType: 'oceanview',
    line: '+400 pts → Balcony',
    icon: 'arrow-up-circle',
    color: colors.accent,
  },
  {
    title: '4-night Bahamas',
    cabinType: 'balcony',
    line: 'Best cabin on this sailing',
    icon: 'checkmark-circle',
    color: colors.success,
  },
  {
    title: '7-night Alaska',
    cabinType: 'interior',
    line: 'No tier improves this sailing',
    icon: 'remove-circle',
    color: colors.textSecondary,
  },
] as const;

export function SailingsIllustration(): ReactNode {
  return (
    <View style={styles.stack}>
      {EXAMPLE_SAILINGS.map(({ title, cabinType, line, icon, color }) => (
        <Card key={title}>
          <Row isSpread isWrapping>
            <Text variant="bodyStrong">{title}</Text>
            <CabinBadge cabinType={cabinType} />
          </Row>
          <Row gap={6}>
            <Icon name={icon} size={18} color={color} />
            <Text variant="label" color={color}>
              {line}
            </Text>
          </Row>
        </Card>
      ))}
    </View>
  );
}

export function RemindersIllustration(): ReactNode {
  const stub = (
    <View style={ticketStyles.stubItem}>
      <Text variant="label">2607C05</Text>
    </View>
  );
  return (
    <View style={styles.stack}>
      <Card>
        <Row gap={spacing.md}>
          <IconTile name="notifications" />
          <View style={ticketStyles.headText}>
            <Text variant="label">Redeem your points tonight</Text>
            <Text variant="detail" color={colors.textSecondary}>
              You leave the ship tomorrow.
            </Text>
          </View>
        </Row>
      </Card>
      <View>
        <Ticket color={colors.warning} stub={stub}>
          <View style={ticketStyles.head}>
            <View style={ticketStyles.headText}>
              <Text variant="title">$1,200</Text>
              <Text variant="detail" color={colors.textSecondary}>
                Book by Aug 11
              </Text>
            </View>
            <Countdown daysLeft={10} color={colors.warning} />
          </View>
        </Ticket>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pointsCard: { alignItems: 'center', gap: spacing.lg, padding: spacing.xl, paddingBottom: 36 },
  stack: { gap: spacing.sm },
});
