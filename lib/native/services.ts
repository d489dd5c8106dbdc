import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import type { BuildSettings } from '@/app.config';
import { createHttpCatalogClient } from '@/lib/catalog/http-client';
import type { Services } from '@/lib/services/services';

import { createBilling } from './billing';
import { camera } from './camera';
import { DialogDatePicker, InlineDatePicker } from './date-picker';
import { dialogs } from './dialogs';
import { createDirectorySyncStore } from './directory-sync-store';
import { createErrorReporter } from './error-reporter';
import { fileStore } from './file-store';
import { createICloudSyncStore } from './icloud-sync-store';
import { createIosLockScreen } from './ios-lock-screen';
import { lifecycle } from './lifecycle';
import { androidLockScreen, createNotifier } from './notifications';
import { sharing } from './sharing';

function readBuildSettings(): BuildSettings {
  const settings: BuildSettings | undefined = Constants.expoConfig?.extra?.settings;
  if (!settings) throw new Error('The embedded app config has no extra.settings');
  return settings;
}

export function createNativeServices(): Services {
  const { appVersion, androidPackage, apiUrl, plusProductId, privacyUrl, sentryDsn, termsUrl } =
    readBuildSettings();
  const isIos = Platform.OS === 'ios';
  return {
    // First, so that it reports a failure of any other service's creation.
    errorReporter: createErrorReporter({ dsn: sentryDsn, release: `tidemark@${appVersion}` }),
    billing: createBilling({ productId: plusProductId, androidPackage }),
    camera,
    catalogClient: createHttpCatalogClient(apiUrl),
    clock: { getNow: () => Date.now() },
    config: { appVersion, termsUrl, privacyUrl, catalogLabel: null },
    createId: randomUUID,
    DatePicker: isIos ? InlineDatePicker : DialogDatePicker,
    dialogs,
    fileStore,
    lifecycle,
    lockScreen: isIos ? createIosLockScreen() : androidLockScreen,
    notifier: createNotifier(fileStore),
    sharing,
    syncStore: isIos ? createICloudSyncStore(fileStore) : createDirectorySyncStore(fileStore),
    systemLinks: {
      openSettings: () => Linking.openSettings(),
      openUrl: (url) => Linking.openURL(url),
    },
  };
}
