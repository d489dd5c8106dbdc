import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { ShipBackdrop } from '@/components/ui/ShipBackdrop';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { formatDeck, formatLocation, type CasinoShip } from '@/lib/domain/casinos';

/** The user's own ship, with the deck as the dominant fact. */
export function CasinoCard({ ship }: { ship: CasinoShip }): ReactNode {
  return (
    <Card isFlush>
      <View accessible style={styles.hero}>
        <ShipBackdrop shipClass={ship.class} />
        <Text variant="bodyStrong">{ship.name}</Text>
        <Text variant={ship.casinoDeck === null ? 'heading' : 'display'}>{formatDeck(ship)}</Text>
        <Row gap={6}>
          <Icon name="location" size={16} color={colors.accent} />
          <Text color={colors.textOnGradient}>{formatLocation(ship)}</Text>
        </Row>
      </View>
      {ship.casinoNote !== null && (
        <Row style={styles.note}>
          <Icon name="information-circle-outline" size={18} />
          <Text variant="detail" color={colors.textSecondary}>
            {ship.casinoNote}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xxs, padding: spacing.lg, paddingBottom: spacing.xxl },
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
