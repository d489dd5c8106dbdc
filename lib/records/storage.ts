import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Records } from '@/lib/domain/records';
import {
  EMPTY_SNAPSHOT,
  SCHEMA_VERSION,
  snapshotSchema,
  type Snapshot,
} from '@/lib/domain/snapshots/snapshot';
import { getVisibleRecords } from '@/lib/domain/snapshots/visible-records';
import { EXPORT_DIRECTORY, type FileStore } from '@/lib/services/file-store';

import { openDocumentStore, type DocumentStore } from './document-store';
import { preferencesSchema, type Preferences } from './preferences';

export const RECORDS_PATH = 'records/records';

export interface AppStorage {
  snapshotStore: DocumentStore<Snapshot>;
  /** The visible records of `snapshotStore`. A collection keeps its identity until it changes. */
  recordsStore: Omit<StoreApi<Records>, 'setState'>;
  preferencesStore: DocumentStore<Preferences>;
}

function createRecordsStore(snapshotStore: DocumentStore<Snapshot>): StoreApi<Records> {
  const recordsStore = createStore(() => getVisibleRecords(snapshotStore.getState()));
  snapshotStore.subscribe((snapshot) => {
    const previous = recordsStore.getState();
    const changedCollections = Object.entries(getVisibleRecords(snapshot)).filter(
      ([name, records]) => !shallow(records, previous[name as keyof Records]),
    );
    if (changedCollections.length > 0) {
      recordsStore.setState(Object.fromEntries(changedCollections));
    }
  });
  return recordsStore;
}

export async function openStorage(fileStore: FileStore): Promise<AppStorage> {
  const [snapshotStore, preferencesStore] = await Promise.all([
    openDocumentStore(
      fileStore,
      {
        path: RECORDS_PATH,
        schemaVersion: SCHEMA_VERSION,
        schema: snapshotSchema,
        copyDirectories: [EXPORT_DIRECTORY],
      },
      EMPTY_SNAPSHOT,
    ),
    openDocumentStore(
      fileStore,
      { path: 'device/preferences', schemaVersion: 1, schema: preferencesSchema },
      preferencesSchema.parse({}),
    ),
  ]);
  return { snapshotStore, recordsStore: createRecordsStore(snapshotStore), preferencesStore };
}

export const StorageContext = createContext<AppStorage | null>(null);

export function useStorage(): AppStorage {
  const storage = useContext(StorageContext);
  if (!storage) throw new Error('useStorage was called outside StorageContext');
  return storage;
}
