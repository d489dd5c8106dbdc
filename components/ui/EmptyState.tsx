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
  action?: { label: string; icon?: IconName; onPress(): unknown };
}

/** Fills the free space of a screen that is empty, offline, denied or failed. */
export function EmptyState({ icon, title, message, color, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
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
  text: { gap: spacing.sm, maxWidth: 340 },
  action: { paddingHorizontal: spacing.xxl },
});
