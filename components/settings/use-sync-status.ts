import type { IconName } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';
import { formatDateTime } from '@/lib/domain/dates';
import { usePreferences } from '@/lib/records/hooks';
import { useSyncResult } from '@/lib/records/sync';
import type { SyncIssue } from '@/lib/records/sync-run';
import { MAX_SNAPSHOT_BYTES } from '@/lib/services/sync-store';

const ISSUE_TEXTS: Record<SyncIssue, { reason: string; nextStep: string }> = {
  signed_out: {
    reason: 'iCloud Drive is off',
    nextStep: 'In the Settings app, sign in to iCloud and turn on iCloud Drive for Tidemark.',
  },
  no_directory: {
    reason: 'No folder chosen yet',
    nextStep: 'Choose a folder that your cloud storage app keeps in sync, the same on each phone.',
  },
  access_lost: {
    reason: 'The sync folder can’t be opened',
    nextStep: 'It may have been moved or removed. Choose it again.',
  },
  timeout: {
    reason: 'Your cloud storage didn’t answer',
    nextStep: 'That’s normal at sea. Tidemark tries again each time you open it.',
  },
  cloud_failed: {
    reason: 'Your cloud storage gave an error',
    nextStep: 'Check that it has free space and that you’re online, then try again.',
  },
  storage_full: {
    reason: 'This phone couldn’t save the changes',
    nextStep: 'Free some space on this phone, then try again.',
  },
  downloading: {
    reason: 'Changes are still downloading',
    nextStep: 'They appear by themselves once you have a connection.',
  },
  newer: {
    reason: 'Some changes need a newer Tidemark',
    nextStep: 'Update the app on this phone to receive them.',
  },
  damaged: {
    reason: 'Another phone’s changes can’t be read',
    nextStep: 'Open Tidemark on that phone while it’s online, and it sends them again.',
  },
  oversized: {
    reason: `A sync file is over the ${MAX_SNAPSHOT_BYTES / 1_000_000} MB limit`,
    nextStep: 'It was left as it is. Export a backup on each phone to keep a copy of its data.',
  },
};

export interface SyncStatus {
  title: string;
  /** The reason for an issue, else the time of the last sync. */
  detail: string;
  nextStep: string | null;
  /** Null before the first sync. */
  lastSyncedText: string | null;
  issue: SyncIssue | null;
  icon: IconName;
  color: string;
}

export function useSyncStatus(): SyncStatus {
  const result = useSyncResult();
  const lastSyncedAt = usePreferences((preferences) => preferences.lastSyncedAt);
  const lastSyncedText =
    lastSyncedAt === null ? null : `Last synced ${formatDateTime(lastSyncedAt)}`;

  if (!result?.issue) {
    const appearance = result
      ? ({ title: 'Sync is on', icon: 'cloud-done', color: colors.success } as const)
      : ({ title: 'Checking sync…', icon: 'cloud', color: colors.textSecondary } as const);
    return {
      ...appearance,
      detail: lastSyncedText ?? 'Not synced yet',
      nextStep: null,
      lastSyncedText,
      issue: null,
    };
  }
  const { isSynced, issue } = result;
  return {
    title: isSynced ? 'Partly synced' : 'Not syncing',
    detail: ISSUE_TEXTS[issue].reason,
    nextStep: ISSUE_TEXTS[issue].nextStep,
    lastSyncedText,
    issue,
    icon: isSynced ? 'cloud' : 'cloud-offline',
    color: colors.warning,
  };
}
