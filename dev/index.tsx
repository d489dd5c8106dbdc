import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';

import { AppRoot } from '@/components/AppRoot';

import { createBrowserServices } from './browser/services';

const routes = require.context('../app', true, /\.tsx?$/);
const servicesPromise = createBrowserServices();

function DevApp(): ReactNode {
  return <AppRoot services={use(servicesPromise)} routes={routes} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
