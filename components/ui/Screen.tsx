import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';

import { ScreenHeader, TabHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The root of a screen. It measures its own safe area, since a modal's differs from the window's. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  return <SafeAreaProvider style={screenStyles.frame}>{children}</SafeAreaProvider>;
}

/** The main action, fixed above the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {children}
    </View>
  );
}

/** The bottom padding that keeps a tab's content clear of the translucent tab bar. */
export function useTabBarPadding(): number {
  return sizes.tabBar + useSafeAreaInsets().bottom + spacing.xl;
}

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  footer?: ReactNode;
}

/** A component of its own, so that it reads the insets of the enclosing `ScreenFrame`. */
function ScreenBody({ children, footer }: Pick<ScreenProps, 'children' | 'footer'>): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.xl + (footer ? 0 : insets.bottom);
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[screenStyles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </>
  );
}

/** A pushed or modal screen whose content scrolls. A virtualized list composes the parts itself. */
export function Screen({ children, footer, ...header }: ScreenProps): ReactNode {
  return (
    <ScreenFrame>
      <ScreenHeader {...header} />
      <ScreenBody footer={footer}>{children}</ScreenBody>
    </ScreenFrame>
  );
}

interface TabScreenProps {
  title: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ children, ...header }: TabScreenProps): ReactNode {
  const paddingBottom = useTabBarPadding();
  return (
    <View style={screenStyles.frame}>
      <TabHeader {...header} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[screenStyles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.sm,
  },
});

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
});
