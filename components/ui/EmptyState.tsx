import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Names the next step. */
  message: string;
  color?: string;
  /** Takes only its own height, as the status above other content. */
  isCompact?: boolean;
  action?: { label: string; icon?: IconName; onPress(): unknown };
}

/** Fills the free space of a screen that is empty, offline, denied or failed. */
export function EmptyState({
  icon,
  title,
  message,
  color,
  isCompact = false,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View aria-live="polite" style={[styles.container, isCompact && styles.compact]}>
      <IconTile name={icon} size={64} color={color} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color={colors.textSecondary} isCentered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  compact: {
    flexGrow: 0,
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { gap: spacing.sm, maxWidth: 340 },
  action: { paddingHorizontal: spacing.xxl },
});
