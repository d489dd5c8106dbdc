import type { FileStore } from '@/lib/services/file-store';
import {
  SyncUnavailableError,
  type SyncStore,
  type SyncUnavailableReason,
} from '@/lib/services/sync-store';

const DIRECTORY = 'cloud';
const OWN_NAME = 'browser.json';

/** Syncs to the `cloud` directory of `fileStore`. A `failure` lasts until a directory is chosen. */
export function createBrowserSyncStore(
  fileStore: FileStore,
  failure: SyncUnavailableReason | undefined,
): SyncStore {
  let reason = failure;
  const needsDirectory = failure === 'no_directory' || failure === 'access_lost';
  return {
    kind: needsDirectory ? 'directory' : 'icloud',
    async read() {
      if (reason) throw new SyncUnavailableError(reason);
      const names = await fileStore.listNames(DIRECTORY);
      return Promise.all(
        names.map(async (name) => ({
          name,
          isOwn: name === OWN_NAME,
          status: 'ready' as const,
          text: (await fileStore.readText(`${DIRECTORY}/${name}`)) ?? '',
        })),
      );
    },
    write: (text) => fileStore.writeText(`${DIRECTORY}/${OWN_NAME}`, text),
    remove: (name) => fileStore.remove(`${DIRECTORY}/${name}`),
    async chooseDirectory() {
      reason = undefined;
      return true;
    },
  };
}
