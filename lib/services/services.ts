import { createContext, useContext, type ComponentType } from 'react';

import type { Billing } from './billing';
import type { CatalogClient } from './catalog-client';
import type { FileStore } from './file-store';
import type { LockScreen } from './lock-screen';
import type { Camera, DatePickerProps } from './native-views';
import type { Notifier } from './notifier';
import type { AppConfig, Clock, Dialogs, ErrorReporter, Lifecycle, SystemLinks } from './platform';
import type { Sharing } from './sharing';
import type { SyncStore } from './sync-store';

/** Everything that the app needs from its environment. Each entry point supplies one set. */
export interface Services {
  billing: Billing;
  camera: Camera;
  catalogClient: CatalogClient;
  clock: Clock;
  config: AppConfig;
  createId(): string;
  DatePicker: ComponentType<DatePickerProps>;
  dialogs: Dialogs;
  errorReporter: ErrorReporter;
  fileStore: FileStore;
  lifecycle: Lifecycle;
  lockScreen: LockScreen;
  notifier: Notifier;
  sharing: Sharing;
  syncStore: SyncStore;
  systemLinks: SystemLinks;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
