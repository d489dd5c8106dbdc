import type { FileStore } from '@/lib/services/file-store';

/** Removes the files in `directory`, except those that `keptNames` lists. */
export async function removeFiles(
  fileStore: FileStore,
  directory: string,
  keptNames: readonly string[] = [],
): Promise<void> {
  for (const name of await fileStore.listNames(directory)) {
    if (!keptNames.includes(name)) await fileStore.remove(`${directory}/${name}`);
  }
}
