import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, withOpacity } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './use-is-large-text';

const TONES = {
  info: { color: colors.accent, icon: 'information-circle' },
  success: { color: colors.success, icon: 'checkmark-circle' },
  warning: { color: colors.warning, icon: 'alert-circle' },
  danger: { color: colors.danger, icon: 'warning' },
} as const;

interface BannerProps {
  title: string;
  message?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

export function Banner({
  title,
  message,
  tone = 'info',
  icon,
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { color, icon: toneIcon } = TONES[tone];
  const isLargeText = useIsLargeText();
  const surface = {
    borderColor: withOpacity(color, 0.35),
    backgroundColor: withOpacity(color, 0.07),
  };
  return (
    <View aria-live="polite" style={[styles.banner, surface]}>
      {!isLargeText && <Icon name={icon ?? toneIcon} color={color} />}
      <View style={styles.content}>
        <Text variant="label">{title}</Text>
        {message !== undefined && (
          <Text variant="detail" color={colors.textSecondary}>
            {message}
          </Text>
        )}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={color}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label="Dismiss" color={colors.textMuted} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  content: { flex: 1, gap: spacing.xxs },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  dismiss: { margin: -spacing.md },
});
