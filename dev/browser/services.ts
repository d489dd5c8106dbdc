import { DEV_API_PORT, DEV_CONFIG } from '@/dev/config';
import { createStandIns, seedFiles } from '@/dev/stand-ins';
import { createHttpCatalogClient } from '@/lib/catalog/http-client';
import type { Services } from '@/lib/services/services';

import { BrowserDatePicker } from './DatePicker';
import { openBrowserFileStore } from './file-store';
import { emulateFontScale } from './font-scale';
import type { PreviewSetup } from './preview-setup';
import { browserSharing } from './sharing';
import { createBrowserSyncStore } from './sync-store';

// A phone draws no focus outline inside a field, and the preview's switch ignores `thumbColor`.
const PHONE_STYLES = `
  input, textarea { outline: none; }
  div:has(> input[role='switch']) > div:nth-child(2) { background-color: white !important; }
`;

export async function createBrowserServices(): Promise<Services> {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_STYLES}</style>`);

  const setup: PreviewSetup = window.previewSetup ?? {};
  if (setup.fontScale !== undefined) emulateFontScale(setup.fontScale);
  const fileStore = await openBrowserFileStore();
  const isFirstLaunch = (await fileStore.listNames('device')).length === 0;
  if (window.previewSetup && isFirstLaunch) await seedFiles(fileStore, setup);
  window.standIns = createStandIns(setup);

  return {
    ...window.standIns,
    catalogClient: createHttpCatalogClient(setup.apiUrl ?? `http://127.0.0.1:${DEV_API_PORT}`),
    config: DEV_CONFIG,
    createId: () => crypto.randomUUID(),
    DatePicker: BrowserDatePicker,
    dialogs: {
      confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
      alert: (title, message) => window.alert(`${title}\n\n${message}`),
    },
    errorReporter: { report: (error) => console.warn(error) },
    fileStore,
    lifecycle: {
      onForeground(listener) {
        window.addEventListener('focus', listener);
        return () => window.removeEventListener('focus', listener);
      },
    },
    sharing: browserSharing,
    syncStore: createBrowserSyncStore(fileStore, setup.syncFailure),
    systemLinks: {
      openSettings: async () => window.alert('On a phone this opens the system settings.'),
      openUrl: async (url) => void window.open(url),
    },
  };
}
