import {
  MAX_SNAPSHOT_BYTES,
  SyncUnavailableError,
  type SnapshotFile,
  type SyncStore,
  type SyncUnavailableReason,
} from '@/lib/services/sync-store';

export interface FakeSyncStore extends SyncStore {
  /** The cloud directory. Pass the same map to the store of each phone. */
  files: Map<string, string>;
  /** While set, every call rejects with this reason. */
  unavailableReason: SyncUnavailableReason | null;
  /** `rejected` leaves the file as it was; `truncated` leaves half of the new text. */
  writeFailure: 'rejected' | 'truncated' | null;
  /** Files that this phone lists but has not downloaded. */
  downloadingNames: Set<string>;
  writeCount: number;
}

export function createFakeSyncStore(
  ownName = 'own.json',
  files = new Map<string, string>(),
): FakeSyncStore {
  function assertAvailable(): void {
    if (store.unavailableReason) throw new SyncUnavailableError(store.unavailableReason);
  }

  function toSnapshotFile([name, text]: [string, string]): SnapshotFile {
    const isOwn = name === ownName;
    if (store.downloadingNames.has(name)) return { name, isOwn, status: 'downloading' };
    if (text.length > MAX_SNAPSHOT_BYTES) return { name, isOwn, status: 'oversized' };
    return { name, isOwn, status: 'ready', text };
  }

  const store: FakeSyncStore = {
    kind: 'icloud',
    files,
    unavailableReason: null,
    writeFailure: null,
    downloadingNames: new Set(),
    writeCount: 0,
    async read() {
      assertAvailable();
      return [...files].map(toSnapshotFile);
    },
    async write(text) {
      assertAvailable();
      store.writeCount += 1;
      if (store.writeFailure === 'truncated') files.set(ownName, text.slice(0, text.length / 2));
      if (store.writeFailure) throw new Error(`Write failed: name=${ownName}`);
      files.set(ownName, text);
    },
    async remove(name) {
      assertAvailable();
      files.delete(name);
    },
  };
  return store;
}
