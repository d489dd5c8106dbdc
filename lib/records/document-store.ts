import { createStore, type StoreApi } from 'zustand';

import type { FileStore } from '@/lib/services/file-store';

import { createDocumentFile, type DocumentOptions } from './document-file';
import { createTaskQueue } from './task-queue';

export interface DocumentStore<T> extends Omit<StoreApi<T>, 'setState'> {
  /** True when a file was unreadable at launch, so the last save before it may be missing. */
  hasDamagedFile: boolean;
  /**
   * Queues `transform`, writes its result, and only then publishes it. A failed write rejects and
   * leaves the state unchanged. Returning the current value skips the write.
   */
  update(transform: (current: T) => T): Promise<void>;
  /** Removes every file but the current version, so that deleted content leaves the disk. */
  removeOldCopies(): Promise<void>;
}

export async function openDocumentStore<T extends object>(
  fileStore: FileStore,
  options: DocumentOptions<T>,
  initialValue: T,
): Promise<DocumentStore<T>> {
  const file = createDocumentFile(fileStore, options);
  const { value, hasDamagedFile } = await file.load();
  const { setState, ...store } = createStore<T>(() => value ?? initialValue);
  const enqueue = createTaskQueue();

  async function applyTransform(transform: (current: T) => T): Promise<void> {
    const next = transform(store.getState());
    if (next === store.getState()) return;
    await file.save(next);
    setState(next, true);
  }

  return {
    ...store,
    hasDamagedFile,
    update: (transform) => enqueue(() => applyTransform(transform)),
    removeOldCopies: () => enqueue(file.removeOldCopies),
  };
}
