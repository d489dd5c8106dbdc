import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cabinColors, colors, getTint, radii, spacing } from '@/constants/theme';
import { CABIN_LABELS, type CabinType } from '@/lib/domain/cabins';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: string;
  icon?: IconName;
  /** Darkens the fill, because a tint leaves too little contrast on a gradient. */
  isOnGradient?: boolean;
}

/** Stretches in a column, so place it in a `Row`. */
export function Badge({
  label,
  color = colors.textSecondary,
  icon,
  isOnGradient,
}: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, getTint(color), isOnGradient && styles.onGradient]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </View>
  );
}

export function CabinBadge({ cabinType }: { cabinType: CabinType }): ReactNode {
  return <Badge label={CABIN_LABELS[cabinType]} color={cabinColors[cabinType]} />;
}

export function PreviewBadge({ isOnGradient }: Pick<BadgeProps, 'isOnGradient'>): ReactNode {
  return <Badge label="Preview" color={colors.warning} isOnGradient={isOnGradient} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    // Round on one line, and clear of the text's corners on two.
    borderRadius: radii.card,
    borderWidth: 1,
  },
  onGradient: { backgroundColor: colors.scrim },
});
