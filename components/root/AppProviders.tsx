import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { BrowserStoreProvider } from '@/components/sailings/browser-store';
import { screenStyles } from '@/components/ui/Screen';
import { CatalogProvider } from '@/lib/catalog/CatalogProvider';
import { ReconcileProvider } from '@/lib/records/ReconcileProvider';
import { SyncProvider } from '@/lib/records/sync';
import { ServicesContext, type Services } from '@/lib/services/services';
import { TimeProvider } from '@/lib/services/time';

import { ErrorBoundary } from './ErrorBoundary';
import { StorageProvider } from './StorageProvider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  return (
    <GestureHandlerRootView style={screenStyles.frame}>
      <ServicesContext value={services}>
        <ErrorBoundary errorReporter={services.errorReporter}>
          <KeyboardProvider>
            <TimeProvider>
              <StorageProvider>
                <CatalogProvider>
                  <ReconcileProvider>
                    <SyncProvider>
                      <BrowserStoreProvider>{children}</BrowserStoreProvider>
                    </SyncProvider>
                  </ReconcileProvider>
                </CatalogProvider>
              </StorageProvider>
            </TimeProvider>
          </KeyboardProvider>
        </ErrorBoundary>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
