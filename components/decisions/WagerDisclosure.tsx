import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { formatCount } from '@/lib/domain/format';
import { describeWagers } from '@/lib/domain/decisions/wagers';

/** Tells, on request, the wagers that earning `points` takes. */
export function WagerDisclosure({ points }: { points: number }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <Text variant="label" color={colors.textSecondary}>
          What it takes to earn {formatCount(points, 'point')}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={15} />
      </Touchable>
      {isOpen && (
        <Text variant="detail" color={colors.textSecondary} style={styles.answer}>
          {describeWagers(points)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    marginVertical: -10,
  },
  answer: { marginTop: spacing.xs },
});
