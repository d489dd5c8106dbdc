import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { colors, getShipClassGradient, radii, spacing } from '@/constants/theme';
import { formatDeck, formatLocation, type CasinoShip } from '@/lib/domain/casinos';

export function CasinoRow({ ship }: { ship: CasinoShip }): ReactNode {
  const [backgroundColor] = getShipClassGradient(ship.class);
  const isLargeText = useIsLargeText();
  const location = formatLocation(ship);
  const label = [ship.name, formatDeck(ship), location, ship.casinoNote].filter(Boolean).join(', ');
  return (
    <Row accessible role="group" aria-label={label} gap={spacing.md} style={styles.row}>
      {!isLargeText && (
        <View style={[styles.deck, { backgroundColor }]}>
          <Text variant="caption" color={colors.textOnGradient} maxFontSizeMultiplier={1.4}>
            Deck
          </Text>
          <Text variant="heading" style={styles.deckNumber}>
            {ship.casinoDeck ?? '?'}
          </Text>
        </View>
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong">{ship.name}</Text>
        {isLargeText && (
          <Text variant="label" color={colors.accent}>
            {formatDeck(ship)}
          </Text>
        )}
        <Text variant="detail" color={colors.textSecondary}>
          {location}
        </Text>
        {ship.casinoNote !== null && (
          <Text variant="detail" color={colors.textMuted}>
            {/* A no-break space keeps the number beside "deck". */}
            {ship.casinoNote.replace('deck ', 'deck\u00a0')}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  deck: { minWidth: 50, alignItems: 'center', padding: spacing.xs, borderRadius: radii.tile },
  deckNumber: { marginTop: -spacing.xxs },
  text: { flex: 1 },
});
