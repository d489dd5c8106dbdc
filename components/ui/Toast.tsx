import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 2_500;

const ToastContext = createContext<((message: string) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={(message) => setToast({ message })}>
      {children}
      <View style={[styles.layer, { bottom: insets.bottom + sizes.tabBar + spacing.xl }]}>
        {toast && (
          <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.toast}>
            <Icon name="checkmark-circle" color={colors.success} />
            <Text variant="label">{toast.message}</Text>
          </Animated.View>
        )}
      </View>
    </ToastContext>
  );
}

/** Confirms a finished action. An iOS modal covers the toast, so close the modal first. */
export function useShowToast(): (message: string) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useShowToast was called outside ToastProvider');
  return showToast;
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
  },
});
