import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: string;
  variant?: 'plain' | 'raised' | 'primary';
}

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.text,
  variant = 'plain',
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, styles[variant]]}>
      <Icon
        name={icon}
        size={variant === 'raised' ? 21 : 24}
        color={variant === 'primary' ? colors.onAccent : color}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  raised: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.accent },
});
