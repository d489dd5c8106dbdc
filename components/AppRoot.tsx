import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentProps, ReactNode } from 'react';

import type { Services } from '@/lib/services/services';

import { AppProviders } from './root/AppProviders';

// The root layout and the failure screen hide it.
void SplashScreen.preventAutoHideAsync();

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

interface AppRootProps {
  services: Services;
  /** `require.context` of the `app` directory. */
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

/** The whole app. Each entry point renders it with its own services. */
export function AppRoot({ services, routes }: AppRootProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  return (
    <AppProviders services={services}>
      {(areFontsLoaded || fontError) && <ExpoRoot context={routes} />}
    </AppProviders>
  );
}
