import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';

interface StatusHeroProps {
  icon: IconName;
  color?: string;
  title: string;
  message: string;
  /** Centers it in the free space, on a screen that shows nothing else. */
  isFilling?: boolean;
}

/** The dominant fact at the top of a settings screen. */
export function StatusHero({ icon, color, title, message, isFilling }: StatusHeroProps): ReactNode {
  return (
    <View aria-live="polite" style={[styles.hero, isFilling && styles.filling]}>
      <IconTile name={icon} size={64} color={color} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color={colors.textSecondary} isCentered>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.lg, padding: spacing.sm },
  filling: { flexGrow: 1, justifyContent: 'center' },
  text: { gap: spacing.xs },
});
