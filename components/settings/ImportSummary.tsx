import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useShowToast } from '@/components/ui/Toast';
import { colors } from '@/constants/theme';
import { formatDate, toCalendarDate } from '@/lib/domain/dates';
import { formatNumber } from '@/lib/domain/format';
import { importBackup, planImport, type ImportCounts } from '@/lib/domain/snapshots/backup';
import type { CollectionName } from '@/lib/domain/snapshots/snapshot';
import { useAwaitWrite } from '@/lib/records/hooks';
import type { Backup } from '@/lib/records/pick-backup';
import { useStorage } from '@/lib/records/storage';
import { useServices } from '@/lib/services/services';

const ROWS: { name: CollectionName; title: string; icon: IconName }[] = [
  { name: 'cruises', title: 'Cruises', icon: 'boat' },
  { name: 'pointEntries', title: 'Points entries', icon: 'trending-up' },
  { name: 'certificates', title: 'Certificates', icon: 'ticket' },
  { name: 'savedSailings', title: 'Saved sailings', icon: 'heart' },
  { name: 'checklistItems', title: 'Checklist items', icon: 'checkmark-circle' },
];

function formatCounts({ addedCount, updatedCount, unchangedCount }: ImportCounts): string {
  const parts = [
    addedCount > 0 && `${formatNumber(addedCount)} to add`,
    updatedCount > 0 && `${formatNumber(updatedCount)} to update`,
    unchangedCount > 0 && `${formatNumber(unchangedCount)} already here`,
  ];
  return parts.filter(Boolean).join(' · ') || 'None in this backup';
}

interface ImportSummaryProps {
  backup: Backup;
  onClose(): void;
}

/** Shows what an import would change. Nothing is stored until the user confirms. */
export function ImportSummary({ backup, onClose }: ImportSummaryProps): ReactNode {
  const { clock } = useServices();
  const { snapshotStore } = useStorage();
  const awaitWrite = useAwaitWrite();
  const showToast = useShowToast();
  const { counts, changes } = planImport(useStore(snapshotStore), backup.snapshot);
  const hasChanges = changes.length > 0;

  // The summary looks like a screen of its own, so Back returns to the backup screen.
  usePreventRemove(true, onClose);

  async function confirmImport(): Promise<void> {
    const isSaved = await awaitWrite(
      snapshotStore.update((local) => importBackup(local, backup.snapshot, clock.getNow())),
    );
    if (!isSaved) return;
    onClose();
    showToast('Backup imported');
  }

  const footer = hasChanges ? (
    <>
      <Button label="Import" onPress={confirmImport} />
      <Button label="Cancel" variant="plain" isCompact onPress={onClose} />
    </>
  ) : (
    <Button label="Done" onPress={onClose} />
  );
  const subtitle = backup.exportedAt
    ? `Made ${formatDate(toCalendarDate(backup.exportedAt))}`
    : undefined;

  return (
    <Screen title="Import a backup" subtitle={subtitle} footer={footer}>
      <EmptyState
        isCompact
        icon={hasChanges ? 'download' : 'checkmark-done'}
        color={hasChanges ? colors.accent : colors.success}
        title={hasChanges ? 'Ready to import' : 'Nothing new'}
        message={
          hasChanges
            ? 'Nothing on this phone is deleted, and your later edits are kept.'
            : 'This phone already has everything in this backup.'
        }
      />
      <ListGroup>
        {ROWS.map(({ name, ...row }) => (
          <ListRow
            key={name}
            {...row}
            iconColor={
              counts[name].addedCount + counts[name].updatedCount > 0
                ? colors.accent
                : colors.textMuted
            }
            subtitle={formatCounts(counts[name])}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
