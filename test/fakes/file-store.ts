import type { FileStore } from '@/lib/services/file-store';

export interface FakeFileStore extends FileStore {
  files: Map<string, string>;
  /** While true, a write leaves half of its text and rejects, as a real write does. */
  isDiskFull: boolean;
}

export function createFakeFileStore(initialFiles: Iterable<[string, string]> = []): FakeFileStore {
  const files = new Map(initialFiles);
  const fileStore: FakeFileStore = {
    files,
    isDiskFull: false,
    readText: async (path) => files.get(path) ?? null,
    async writeText(path, text) {
      files.set(path, fileStore.isDiskFull ? text.slice(0, text.length / 2) : text);
      if (fileStore.isDiskFull) throw new Error(`No space left on device: path=${path}`);
    },
    async remove(path) {
      files.delete(path);
    },
    listNames: async (directory) =>
      [...files.keys()]
        .filter((path) => path.slice(0, path.lastIndexOf('/')) === directory)
        .map((path) => path.slice(directory.length + 1)),
  };
  return fileStore;
}
