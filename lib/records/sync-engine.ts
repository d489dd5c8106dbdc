import { createStore, type StoreApi } from 'zustand';

import type { Unsubscribe } from '@/lib/services/platform';
import type { Services } from '@/lib/services/services';

import type { AppStorage } from './storage';
import { createSyncRun, type SyncResult, type SyncServices } from './sync-run';

export const EDIT_DEBOUNCE_MS = 1_500;
export const DOWNLOAD_RETRY_MS = 30_000;

export interface SyncEngine {
  /** The result of the last run, or null before the first one has ended. */
  resultStore: Omit<StoreApi<SyncResult | null>, 'setState'>;
  /** Resolves once a run that started after this call has ended. It never rejects. */
  syncNow(): Promise<void>;
  /** Syncs now, on each foreground and shortly after each edit. */
  start(): Unsubscribe;
}

export function createSyncEngine(
  services: SyncServices & Pick<Services, 'lifecycle'>,
  storage: AppStorage,
): SyncEngine {
  const { clock, errorReporter, lifecycle } = services;
  const runSync = createSyncRun(services, storage);
  const resultStore = createStore<SyncResult | null>(() => null);
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  async function runAndPublish(): Promise<void> {
    isRunQueued = false;
    const result = await runSync();
    if (result.isSynced) {
      await storage.preferencesStore
        .update((preferences) => ({ ...preferences, lastSyncedAt: clock.getNow() }))
        .catch(errorReporter.report);
    }
    resultStore.setState(result, true);
  }

  function syncNow(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(runAndPublish);
    }
    return lastRun;
  }

  function start(): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleSync(delayMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(() => {
        timer = undefined;
        void syncNow();
      }, delayMs);
    }

    const unsubscribers = [
      lifecycle.onForeground(syncNow),
      storage.snapshotStore.subscribe(() => scheduleSync(EDIT_DEBOUNCE_MS)),
      resultStore.subscribe((result) => {
        if (result?.issue === 'downloading' && !timer) scheduleSync(DOWNLOAD_RETRY_MS);
      }),
    ];
    void syncNow();
    return () => {
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { resultStore, syncNow, start };
}
