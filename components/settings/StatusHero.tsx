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
}

/** The dominant fact at the top of a settings screen. */
export function StatusHero({ icon, color, title, message }: StatusHeroProps): ReactNode {
  return (
    <View aria-live="polite" style={styles.hero}>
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
  text: { gap: spacing.xs },
});
