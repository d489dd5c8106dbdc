import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** Goes to Cruises when a link or a notification opened the screen with nothing below it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a close button in place of the back button. */
  isModal?: boolean;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, isModal, actions }: ScreenHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.bar, { paddingTop: Math.max(insets.top, spacing.sm) }]}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={closeScreen}
      />
      <View style={styles.titles}>
        <Text role="heading" variant="subheading" maxFontSizeMultiplier={1.4} isCentered>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color={colors.textSecondary}
            maxFontSizeMultiplier={1.4}
            isCentered
          >
            {subtitle}
          </Text>
        )}
      </View>
      <Row gap={0} style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

interface TabHeaderProps {
  title: ReactNode;
  actions?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, actions }: TabHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Row isSpread style={[styles.tabBar, { paddingTop: insets.top + spacing.sm }]}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Row style={styles.actions}>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  tabBar: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
  titles: { flex: 1 },
  actions: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
