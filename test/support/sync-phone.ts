import { applyChanges, type Change } from '@/lib/domain/snapshots/changes';
import { resetSnapshot } from '@/lib/domain/snapshots/reset';
import { buildSnapshot, type Snapshot } from '@/lib/domain/snapshots/snapshot';
import { openStorage } from '@/lib/records/storage';
import { createSyncRun } from '@/lib/records/sync-run';
import { createFakeFileStore } from '@/test/fakes/file-store';
import { createFakeSyncStore } from '@/test/fakes/sync-store';

/** The real storage and sync of one installation, on fakes. Phones share `cloudFiles`. */
export async function openPhone(
  name: string,
  cloudFiles = new Map<string, string>(),
  getNow = () => 1_000,
) {
  const fileStore = createFakeFileStore();
  const syncStore = createFakeSyncStore(`${name}.json`, cloudFiles);
  const services = { clock: { getNow }, errorReporter: { report() {} }, fileStore, syncStore };
  const storage = await openStorage(fileStore);
  const { snapshotStore, recordsStore } = storage;
  return {
    ...services,
    storage,
    sync: createSyncRun(services, storage),
    getSnapshot: snapshotStore.getState,
    getRecords: recordsStore.getState,
    save: (...changes: Change[]) =>
      snapshotStore.update((snapshot) => applyChanges(snapshot, changes, getNow())),
    reset: () => snapshotStore.update((snapshot) => resetSnapshot(snapshot, getNow())),
  };
}

/** Array order is not part of a snapshot's meaning, so comparisons sort by id. */
export function sortSnapshot(snapshot: Snapshot): Snapshot {
  return buildSnapshot(snapshot.resetAt, (name) =>
    [...snapshot[name]].sort((a, b) => (a.id < b.id ? -1 : 1)),
  );
}
