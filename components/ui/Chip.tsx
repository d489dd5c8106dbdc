import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, getTint, radii, sizes, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** `checkbox` and `radio` announce `isSelected`. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const iconColor = isSelected ? colors.accent : colors.textSecondary;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && getTint(colors.accent)]}>
        {icon && <Icon name={icon} size={16} color={iconColor} />}
        <Text variant="label" color={isSelected ? colors.accent : colors.text}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={iconColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
});
