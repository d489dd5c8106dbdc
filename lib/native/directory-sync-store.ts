import { Directory } from 'expo-file-system';

import type { FileStore } from '@/lib/services/file-store';
import { SyncUnavailableError, type SnapshotFile, type SyncStore } from '@/lib/services/sync-store';
import { requireDocumentTreeModule, type TreeDocument } from '@/modules/cloud-sync';

import { getErrorCode } from './error-code';
import { loadInstallationId, readSnapshotFile, rethrowSyncError } from './snapshot-files';

const TREE_URI_PATH = 'device/sync-directory';

/** `<snapshot name>.<sequence>.json` */
const FILE_NAME_PATTERN = /^(tidemark-[0-9a-f-]{36})\.(\d+)\.json$/;

/** One version of an installation's snapshot. `name` is the same for all of its versions. */
interface SnapshotVersion extends TreeDocument {
  sequence: number;
}

/**
 * Android's document providers cannot replace a file atomically. A write therefore creates the
 * next version, reads it back and only then deletes the older ones.
 */
export function createDirectorySyncStore(fileStore: FileStore): SyncStore {
  const tree = requireDocumentTreeModule();

  async function loadTreeUri(): Promise<string> {
    const treeUri = await fileStore.readText(TREE_URI_PATH);
    if (!treeUri) throw new SyncUnavailableError('no_directory');
    return treeUri;
  }

  async function getOwnName(): Promise<string> {
    return `tidemark-${await loadInstallationId(fileStore)}`;
  }

  /** Ascending by `sequence`. The user's other files in the directory are never touched. */
  async function listVersions(): Promise<SnapshotVersion[]> {
    const documents = await tree.listDocuments(await loadTreeUri());
    return documents
      .flatMap((document) => {
        const [, name, sequence] = FILE_NAME_PATTERN.exec(document.name) ?? [];
        return name ? { ...document, name, sequence: Number(sequence) } : [];
      })
      .sort((a, b) => a.sequence - b.sequence);
  }

  async function deleteVersions(versions: SnapshotVersion[]): Promise<void> {
    for (const { uri } of [...versions].reverse()) await tree.deleteDocument(uri);
  }

  // Only the oldest version is known to be complete, which is why deletion takes it last.
  async function readSnapshots(): Promise<SnapshotFile[]> {
    const ownName = await getOwnName();
    const oldestVersions = (await listVersions()).filter(
      (version, index, versions) => index === versions.findIndex((v) => v.name === version.name),
    );
    return Promise.all(
      oldestVersions.map(({ name, uri, byteCount }) =>
        readSnapshotFile({ name, isOwn: name === ownName, byteCount }, () =>
          tree.readDocument(uri),
        ),
      ),
    );
  }

  async function writeSnapshot(text: string): Promise<void> {
    const ownName = await getOwnName();
    const olderVersions = (await listVersions()).filter(({ name }) => name === ownName);
    const fileName = `${ownName}.${(olderVersions.at(-1)?.sequence ?? 0) + 1}.json`;
    const uri = await tree.createDocument(await loadTreeUri(), fileName);
    try {
      await tree.writeDocument(uri, text);
      if ((await tree.readDocument(uri)) !== text) {
        throw new Error(`The content read back from ${fileName} differs from what was written`);
      }
    } catch (error) {
      await tree.deleteDocument(uri);
      throw error;
    }
    await deleteVersions(olderVersions);
  }

  async function removeSnapshot(name: string): Promise<void> {
    await deleteVersions((await listVersions()).filter((version) => version.name === name));
  }

  async function chooseDirectory(): Promise<boolean> {
    try {
      const directory = await Directory.pickDirectoryAsync();
      await fileStore.writeText(TREE_URI_PATH, directory.uri);
      return true;
    } catch (error) {
      if (getErrorCode(error) === 'ERR_PICKER_CANCELLED') return false;
      throw error;
    }
  }

  return {
    kind: 'directory',
    read: () => readSnapshots().catch(rethrowSyncError),
    write: (text) => writeSnapshot(text).catch(rethrowSyncError),
    remove: (name) => removeSnapshot(name).catch(rethrowSyncError),
    chooseDirectory,
  };
}
