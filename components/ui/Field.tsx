import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewProps } from 'react-native';

import { colors, fonts, radii, sizes, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
}

/** The props that give every text input the app's look. */
export const INPUT_APPEARANCE = {
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: 2,
  placeholderTextColor: colors.textMuted,
  selectionColor: colors.accent,
} as const;

/** Announces `message` to a screen reader when it appears or changes. */
export function FieldError({ message }: { message: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="detail" color={colors.danger}>
      {message}
    </Text>
  );
}

/** The label above a form control, and the hint or error below it. */
export function Field({
  label,
  hint,
  error,
  children,
  onLayout,
}: FieldProps & Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  return (
    <View onLayout={onLayout} style={styles.field}>
      <Text variant="label" color={colors.textSecondary} style={styles.inset}>
        {label}
      </Text>
      {children}
      {error === undefined ? (
        hint !== undefined && (
          <Text variant="detail" color={colors.textMuted} style={styles.inset}>
            {hint}
          </Text>
        )
      ) : (
        <View style={styles.inset}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

interface FieldBoxProps {
  children: ReactNode;
  icon?: IconName;
  isFocused: boolean;
  hasError: boolean;
}

/** The outlined surface of a form control. */
export function FieldBox({ children, icon, isFocused, hasError }: FieldBoxProps): ReactNode {
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} color={isFocused ? colors.accent : colors.textMuted} />}
      {children}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    fontFamily: fonts.regular,
    fontSize: 17,
    color: colors.text,
  },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: spacing.xs },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
