import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ShipBackdrop } from '@/components/ui/ShipBackdrop';
import { colors, spacing } from '@/constants/theme';

/** Back to front. */
const CARDS = [
  { shipClass: 'Icon', transform: [{ translateX: -76 }, { rotate: '-9deg' }, { scale: 0.86 }] },
  { shipClass: 'Quantum', transform: [{ translateX: 76 }, { rotate: '9deg' }, { scale: 0.86 }] },
  { shipClass: 'Oasis', transform: [] },
];

/** A fan of saved sailings. */
export function PlusIllustration(): ReactNode {
  return (
    <View aria-hidden style={styles.fan}>
      {CARDS.map(({ shipClass, transform }) => (
        <Card key={shipClass} isFlush style={[styles.card, { transform }]}>
          <ShipBackdrop shipClass={shipClass} />
          <View style={styles.marks}>
            <Icon name="heart" color={colors.warning} />
            <Icon name="link" color={colors.textOnGradient} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'stretch', height: 116, alignItems: 'center', justifyContent: 'center' },
  card: { position: 'absolute', width: 158, height: 104, borderColor: colors.borderStrong },
  marks: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.md },
});
