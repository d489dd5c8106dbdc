import type { FileStore } from '@/lib/services/file-store';
import type { SnapshotFile, SyncStore } from '@/lib/services/sync-store';
import { requireCloudDriveModule } from '@/modules/cloud-sync';

import { loadInstallationId, readSnapshotFile, rethrowSyncError } from './snapshot-files';

const FILE_NAME_PATTERN = /^tidemark-.+\.json$/;

export function createICloudSyncStore(fileStore: FileStore): SyncStore {
  const drive = requireCloudDriveModule();

  // iOS does not guarantee a backup exclusion, so the name includes the device's id as well.
  async function getOwnName(): Promise<string> {
    return `tidemark-${await loadInstallationId(fileStore)}-${await drive.getDeviceId()}.json`;
  }

  async function readSnapshots(): Promise<SnapshotFile[]> {
    const ownName = await getOwnName();
    const files = (await drive.listFiles()).filter(({ name }) => FILE_NAME_PATTERN.test(name));
    return Promise.all(
      files.map(async ({ name, byteCount, isDownloaded }): Promise<SnapshotFile> => {
        const isOwn = name === ownName;
        if (!isDownloaded) return { name, isOwn, status: 'downloading' };
        return readSnapshotFile({ name, isOwn, byteCount }, () => drive.readFile(name));
      }),
    );
  }

  return {
    kind: 'icloud',
    read: () => readSnapshots().catch(rethrowSyncError),
    write: async (text) => drive.writeFile(await getOwnName(), text).catch(rethrowSyncError),
    remove: (name) => drive.deleteFile(name).catch(rethrowSyncError),
  };
}
