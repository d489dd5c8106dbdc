import type { Timestamp } from '@/lib/domain/dates';
import type { CollectionName, Snapshot } from '@/lib/domain/snapshots/snapshot';
import { parseSnapshotFile } from '@/lib/domain/snapshots/snapshot-file';
import type { PickedFile, Sharing } from '@/lib/services/sharing';
import { MAX_SNAPSHOT_BYTES } from '@/lib/services/sync-store';

export interface Backup {
  snapshot: Snapshot;
  /** Null for a sync file, which can be imported too. */
  exportedAt: Timestamp | null;
}

export type BackupReadResult = { backup: Backup } | { errorMessage: string };

const RECORD_LABELS: Record<CollectionName, string> = {
  cruises: 'Cruise',
  pointEntries: 'Points entry',
  certificates: 'Certificate',
  checklistItems: 'Checklist item',
  savedSailings: 'Saved sailing',
  savedOrders: 'Saved-sailing order',
};

const ERROR_MESSAGES = {
  oversized: `This file is larger than the ${MAX_SNAPSHOT_BYTES / 1_000_000} MB limit for a backup. Choose the file named tidemark-backup.`,
  unreadable:
    'This file couldn’t be opened as text. If it’s in cloud storage, download it to this phone and try again.',
  not_json:
    'This file isn’t a complete Tidemark backup. Choose the .json file exactly as Tidemark exported it; spreadsheets can’t be imported.',
  other_app: 'This file wasn’t made by Tidemark. Choose the file named tidemark-backup.',
  newer: 'This backup was made by a newer version of Tidemark. Update the app and try again.',
} as const;

function describeInvalidValue([, collection, index]: readonly (string | number)[]): string {
  const subject =
    typeof index === 'number'
      ? `${RECORD_LABELS[collection as CollectionName]} ${index + 1} in this backup`
      : 'This backup';
  return `${subject} has a missing or damaged value. Export the backup again, or choose an earlier one.`;
}

async function readBackup(file: PickedFile): Promise<BackupReadResult> {
  if (file.byteCount > MAX_SNAPSHOT_BYTES) return { errorMessage: ERROR_MESSAGES.oversized };

  const parsed = parseSnapshotFile(await file.readText());
  if (parsed.status === 'invalid') return { errorMessage: describeInvalidValue(parsed.path) };
  if (parsed.status !== 'valid') return { errorMessage: ERROR_MESSAGES[parsed.status] };
  return { backup: { snapshot: parsed.snapshot, exportedAt: parsed.exportedAt } };
}

/**
 * Resolves to null when the user cancels the picker, and to a message for the user when the file
 * is not valid as a whole. Never rejects.
 */
export function pickBackup(sharing: Pick<Sharing, 'pickFile'>): Promise<BackupReadResult | null> {
  return sharing
    .pickFile()
    .then((file) => file && readBackup(file))
    .catch(() => ({ errorMessage: ERROR_MESSAGES.unreadable }));
}
