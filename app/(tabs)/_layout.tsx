import { BlurView } from 'expo-blur';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasNearDeadline } from '@/components/certificates/use-has-near-deadline';
import { Icon } from '@/components/ui/Icon';
import { colors, fonts, sizes, spacing, withOpacity } from '@/constants/theme';

const TABS = [
  { name: 'index', title: 'Cruises', icon: 'boat' },
  { name: 'sailings', title: 'Sailings', icon: 'compass' },
  { name: 'checklist', title: 'Checklist', icon: 'checkmark-circle' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
] as const;

const DEADLINE_DOT = { tabBarBadge: '', tabBarAccessibilityLabel: 'Cruises, a deadline is near' };

export default function TabsLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  const hasNearDeadline = useHasNearDeadline();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarHideOnKeyboard: Platform.OS === 'android',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.dot,
        tabBarStyle: [styles.bar, { height: sizes.tabBar + insets.bottom }],
        tabBarBackground: () => <BlurView intensity={80} tint="dark" style={styles.blur} />,
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            ...(name === 'index' && hasNearDeadline && DEADLINE_DOT),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? colors.accent : colors.textSecondary}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    paddingTop: spacing.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    // Android draws no blur, so there the bar hides the content below it.
    backgroundColor: withOpacity(colors.background, Platform.OS === 'android' ? 1 : 0.5),
    elevation: 0,
  },
  blur: { flex: 1 },
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  dot: {
    top: 0,
    end: 0,
    minWidth: 9,
    height: 9,
    borderRadius: 5,
    paddingHorizontal: 0,
    backgroundColor: colors.danger,
  },
});
