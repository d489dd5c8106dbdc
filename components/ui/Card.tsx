import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?(): void;
  /** Removes the padding and the gap, for content that reaches the edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, isFlush = false, style }: CardProps): ReactNode {
  const cardStyle = [styles.card, !isFlush && styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
});
