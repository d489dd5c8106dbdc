import { useStore } from 'zustand';

import type { Records } from '@/lib/domain/records';
import { applyChanges, type Change } from '@/lib/domain/snapshots/changes';
import { useServices } from '@/lib/services/services';

import type { Preferences } from './preferences';
import { useStorage } from './storage';

/** `selector` must return a stored value, such as one collection, and not build a new one. */
export function useRecords<T>(selector: (records: Records) => T): T {
  return useStore(useStorage().recordsStore, selector);
}

export function usePreferences<T>(selector: (preferences: Preferences) => T): T {
  return useStore(useStorage().preferencesStore, selector);
}

/** Returns a function that awaits a write, tells the user if it fails, and reports success. */
export function useAwaitWrite(): (write: Promise<void>) => Promise<boolean> {
  const { dialogs, errorReporter } = useServices();
  return (write) =>
    write.then(
      () => true,
      (error: unknown) => {
        errorReporter.report(error);
        dialogs.alert(
          'Couldn’t save',
          'Your phone may be out of storage. Nothing was changed. Free some space and try again.',
        );
        return false;
      },
    );
}

/** The returned function resolves to true once all `changes` are on disk. It never rejects. */
export function useSaveChanges(): (...changes: Change[]) => Promise<boolean> {
  const { clock } = useServices();
  const { snapshotStore } = useStorage();
  const awaitWrite = useAwaitWrite();
  return (...changes) =>
    awaitWrite(snapshotStore.update((snapshot) => applyChanges(snapshot, changes, clock.getNow())));
}

/** The returned function resolves to true once `fields` are on disk. It never rejects. */
export function useSavePreferences(): (fields: Partial<Preferences>) => Promise<boolean> {
  const { preferencesStore } = useStorage();
  const awaitWrite = useAwaitWrite();
  return (fields) => awaitWrite(preferencesStore.update((current) => ({ ...current, ...fields })));
}
