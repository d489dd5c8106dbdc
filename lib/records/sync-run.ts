import { mergeSnapshots } from '@/lib/domain/snapshots/merge';
import { keepCruisesInUse } from '@/lib/domain/snapshots/reset';
import type { Snapshot } from '@/lib/domain/snapshots/snapshot';
import { parseSnapshotFile, serializeSnapshot } from '@/lib/domain/snapshots/snapshot-file';
import type { Services } from '@/lib/services/services';
import {
  SyncUnavailableError,
  type SnapshotFile,
  type SyncUnavailableReason,
} from '@/lib/services/sync-store';

import { getArchiveDirectory } from './document-file';
import { RECORDS_PATH, type AppStorage } from './storage';

/** Ordered by how much each one needs the user's attention. */
const FILE_ISSUES = ['newer', 'oversized', 'damaged', 'downloading'] as const;

type FileIssue = (typeof FILE_ISSUES)[number];

export type SyncIssue = SyncUnavailableReason | FileIssue | 'cloud_failed' | 'storage_full';

export interface SyncResult {
  /** True when this phone's snapshot is in the cloud directory. */
  isSynced: boolean;
  /** With `isSynced`, it names a file of another phone that was skipped. */
  issue: SyncIssue | null;
}

export type SyncServices = Pick<Services, 'clock' | 'errorReporter' | 'fileStore' | 'syncStore'>;

interface InspectedFile {
  name: string;
  isOwn: boolean;
  text?: string;
  snapshot?: Snapshot;
  issue?: FileIssue;
}

class LocalWriteError extends Error {
  constructor(cause: unknown) {
    super('Writing the merged snapshot to local storage failed', { cause });
    this.name = 'LocalWriteError';
  }
}

const DAMAGED_OWN_FILE_PATH = `${getArchiveDirectory(RECORDS_PATH)}/sync-file.txt`;

function inspectFile(file: SnapshotFile, snapshotByText: Map<string, Snapshot>): InspectedFile {
  if (file.status !== 'ready') return { ...file, issue: file.status };
  const knownSnapshot = snapshotByText.get(file.text);
  if (knownSnapshot) return { ...file, snapshot: knownSnapshot };

  const parsed = parseSnapshotFile(file.text);
  if (parsed.status === 'valid') return { ...file, snapshot: parsed.snapshot };
  return { ...file, issue: parsed.status === 'newer' ? 'newer' : 'damaged' };
}

/** Returns a function that syncs once and never rejects. Do not overlap its calls. */
export function createSyncRun(
  { clock, errorReporter, fileStore, syncStore }: SyncServices,
  { snapshotStore }: Pick<AppStorage, 'snapshotStore'>,
): () => Promise<SyncResult> {
  // Validation is the slow step, so the texts of the previous run are not parsed again.
  let snapshotByText = new Map<string, Snapshot>();

  async function readFiles(): Promise<InspectedFile[]> {
    const cloudFiles = await syncStore.read();
    if (snapshotByText.size === 0) {
      const local = snapshotStore.getState();
      snapshotByText.set(serializeSnapshot(local), local);
    }
    return cloudFiles.map((file) => inspectFile(file, snapshotByText));
  }

  async function mergeFiles(files: readonly InspectedFile[]): Promise<void> {
    const snapshots = files.flatMap(({ snapshot }) => snapshot ?? []);
    const previousResetAt = snapshotStore.getState().resetAt;
    await snapshotStore.update((local) =>
      keepCruisesInUse(local, snapshots.reduce(mergeSnapshots, local), clock.getNow()),
    );
    if (snapshotStore.getState().resetAt > previousResetAt) await snapshotStore.removeOldCopies();

    const ownFile = files.find(({ isOwn }) => isOwn);
    if (ownFile?.issue === 'damaged' && ownFile.text) {
      await fileStore.writeText(DAMAGED_OWN_FILE_PATH, ownFile.text);
    }
  }

  async function syncFiles(): Promise<SyncResult> {
    const files = await readFiles();
    await mergeFiles(files).catch((error: unknown) => {
      throw new LocalWriteError(error);
    });

    const ownFile = files.find(({ isOwn }) => isOwn);
    const otherFiles = files.filter(({ isOwn }) => !isOwn);
    // A damaged own file is an interrupted write, which only this phone can repair.
    if (ownFile?.issue && ownFile.issue !== 'damaged') {
      return { isSynced: false, issue: ownFile.issue };
    }

    const merged = snapshotStore.getState();
    const mergedText = serializeSnapshot(merged);
    if (mergedText !== ownFile?.text) await syncStore.write(mergedText);

    snapshotByText = new Map([[mergedText, merged]]);
    for (const { name, text, snapshot } of otherFiles) {
      if (!text || !snapshot) continue;
      // A file from before a reset holds deleted content, and the rest of it is merged by now.
      if (snapshot.resetAt < merged.resetAt) await syncStore.remove(name);
      else snapshotByText.set(text, snapshot);
    }

    const issue = FILE_ISSUES.find((kind) => otherFiles.some((file) => file.issue === kind));
    return { isSynced: true, issue: issue ?? null };
  }

  return () =>
    syncFiles().catch((error: unknown): SyncResult => {
      if (error instanceof SyncUnavailableError) return { isSynced: false, issue: error.reason };
      errorReporter.report(error);
      const issue = error instanceof LocalWriteError ? 'storage_full' : 'cloud_failed';
      return { isSynced: false, issue };
    });
}
