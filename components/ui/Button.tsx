import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, getTint, radii, sizes, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './use-is-large-text';

const VARIANTS = {
  primary: {
    color: colors.onAccent,
    surface: { backgroundColor: colors.accent, borderColor: colors.accent },
  },
  secondary: {
    color: colors.text,
    surface: { backgroundColor: colors.raised, borderColor: colors.border },
  },
  tinted: { color: colors.accent, surface: getTint(colors.accent) },
  plain: { color: colors.accent, surface: { borderColor: 'transparent' } },
  danger: { color: colors.danger, surface: { borderColor: colors.border } },
} as const;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the render that `setIsBusy` schedules.
  const isBusyRef = useRef(false);
  const hasIcon = !useIsLargeText() && icon !== undefined;
  const { color, surface } = VARIANTS[variant];

  function updateBusy(value: boolean): void {
    isBusyRef.current = value;
    setIsBusy(value);
  }

  function handlePress(): void {
    if (isBusyRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    updateBusy(true);
    void result.finally(() => updateBusy(false));
  }

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, isCompact && styles.compact, surface, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        hasIcon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />
      )}
      <Text variant={isCompact ? 'label' : 'bodyStrong'} color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: {
    minHeight: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: 12,
  },
});
