import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { useReminderPresses } from '@/components/reminders/use-reminder-presses';
import { PendingLinkRedirect } from '@/components/sailings/PendingLinkRedirect';
import { ToastProvider } from '@/components/ui/Toast';
import { colors } from '@/constants/theme';
import { useEntitlementWatcher } from '@/lib/records/entitlement';
import { usePreferences } from '@/lib/records/hooks';

// A screen that a link or a notification opens gets the tabs below it.
export const unstable_settings = { anchor: '(tabs)' };

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

const MODAL = { presentation: 'modal', animation: 'slide_from_bottom' } as const;

export default function RootLayout(): ReactNode {
  const hasOnboarded = usePreferences((preferences) => preferences.hasOnboarded);
  useEntitlementWatcher();
  useReminderPresses();
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <PendingLinkRedirect />
      <ToastProvider>
        <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
          <Stack.Protected guard={!hasOnboarded}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
          <Stack.Protected guard={hasOnboarded}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="paywall" options={MODAL} />
            <Stack.Screen name="checklist-item" options={MODAL} />
            <Stack.Screen name="cruise-form" options={MODAL} />
            <Stack.Screen name="log-points" options={MODAL} />
            <Stack.Screen name="book" options={MODAL} />
            <Stack.Screen name="certificate-form" options={MODAL} />
            <Stack.Screen name="scan" options={MODAL} />
            <Stack.Screen name="choose-chart" options={MODAL} />
            <Stack.Screen name="sailings/[sailingId]" />
            <Stack.Screen name="saved" />
            <Stack.Screen name="sailing-filter" options={MODAL} />
            <Stack.Screen name="whose-points" options={MODAL} />
          </Stack.Protected>
          <Stack.Screen name="shared-link" options={{ animation: 'none' }} />
        </Stack>
      </ToastProvider>
    </ThemeProvider>
  );
}
