import type { Timestamp } from '@/lib/domain/dates';
import type { CollectionName, Snapshot } from '@/lib/domain/snapshot';
import { parseSnapshotFile } from '@/lib/domain/snapshot-file';
import type { PickedFile } from '@/lib/services/sharing';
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

/** Never rejects. A file that is not valid as a whole gives a message for the user. */
export async function readBackup(file: PickedFile): Promise<BackupReadResult> {
  if (file.byteCount > MAX_SNAPSHOT_BYTES) return { errorMessage: ERROR_MESSAGES.oversized };
  const text = await file.readText().catch(() => null);
  if (text === null) return { errorMessage: ERROR_MESSAGES.unreadable };

  const parsed = parseSnapshotFile(text);
  if (parsed.status === 'invalid') return { errorMessage: describeInvalidValue(parsed.path) };
  if (parsed.status !== 'valid') return { errorMessage: ERROR_MESSAGES[parsed.status] };
  return { backup: { snapshot: parsed.snapshot, exportedAt: parsed.exportedAt } };
}
