import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/components/AppRoot';
import { createNativeServices } from '@/lib/native/services';

// Created at module scope: Android also starts this bundle without a screen, for notification events.
const services = createNativeServices();
const routes = require.context('./app', true, /\.tsx?$/);

registerRootComponent(() => createElement(AppRoot, { services, routes }));
