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
}

/** Stretches in a column, so place it in a `Row`. */
export function Badge({ label, color = colors.textSecondary, icon }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, getTint(color)]}>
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

export function PreviewBadge(): ReactNode {
  return <Badge label="Preview" color={colors.warning} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
