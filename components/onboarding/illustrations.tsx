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
      <ShipBackdrop shipClass="Oasis" />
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

export function SailingsIllustration(): ReactNode {
  return (
    <View style={styles.stack}>
      <Card>
        <Row isSpread isWrapping>
          <Text variant="bodyStrong">7-night Caribbean</Text>
          <CabinBadge cabinType="oceanview" />
        </Row>
        <Row gap={6}>
          <Icon name="arrow-up-circle" size={18} color={colors.accent} />
          <Text variant="label" color={colors.accent}>
            +400 pts → Balcony
          </Text>
        </Row>
      </Card>
      <Card>
        <Row isSpread isWrapping>
          <Text variant="bodyStrong">4-night Bahamas</Text>
          <CabinBadge cabinType="balcony" />
        </Row>
        <Row gap={6}>
          <Icon name="checkmark-circle" size={18} color={colors.success} />
          <Text variant="label" color={colors.success}>
            Best cabin on this sailing
          </Text>
        </Row>
      </Card>
      <Card>
        <Row isSpread isWrapping>
          <Text variant="bodyStrong">7-night Alaska</Text>
          <CabinBadge cabinType="interior" />
        </Row>
        <Row gap={6}>
          <Icon name="remove-circle" size={18} />
          <Text variant="label" color={colors.textSecondary}>
            No tier improves this sailing
          </Text>
        </Row>
      </Card>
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
