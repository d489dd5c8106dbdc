import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/components/AppRoot';
import type { Services } from '@/lib/services/services';

/** The imports are dynamic because the native bindings throw when a browser evaluates them. */
async function createServices(): Promise<Services> {
  return Platform.OS === 'web'
    ? (await import('./browser/services')).createBrowserServices()
    : (await import('./phone-services')).createPhoneServices();
}

const routes = require.context('../app', true, /\.tsx?$/);
const servicesPromise = createServices();

function DevApp(): ReactNode {
  return <AppRoot services={use(servicesPromise)} routes={routes} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
