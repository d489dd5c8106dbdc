import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { closeScreen } from '@/components/ui/ScreenHeader';
import { useShowToast } from '@/components/ui/Toast';
import { colors } from '@/constants/theme';
import { resetSnapshot } from '@/lib/domain/snapshots/reset';
import { useAwaitWrite } from '@/lib/records/hooks';
import { useStorage } from '@/lib/records/storage';
import { useSyncEngine } from '@/lib/records/sync';
import { useServices } from '@/lib/services/services';

import { RecordCounts, useHasRecords } from './RecordCounts';
import { useExport } from './use-export';

export function DeleteDataScreen(): ReactNode {
  const { clock, dialogs, errorReporter } = useServices();
  const { snapshotStore } = useStorage();
  const { syncNow } = useSyncEngine();
  const { exportBackup } = useExport();
  const awaitWrite = useAwaitWrite();
  const showToast = useShowToast();
  const hasRecords = useHasRecords();

  async function deleteAllData(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete all data?',
      message: 'This also clears your other phones. Only a backup can bring it back.',
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const reset = snapshotStore.update((snapshot) => resetSnapshot(snapshot, clock.getNow()));
    if (!(await awaitWrite(reset))) return;
    await snapshotStore.removeOldCopies().catch(errorReporter.report);
    void syncNow();
    closeScreen();
    showToast('All data deleted');
  }

  const footer = (
    <>
      {hasRecords && (
        <Button
          label="Export a backup first"
          icon="share-outline"
          variant="secondary"
          onPress={exportBackup}
        />
      )}
      <Button
        label="Delete all data"
        icon="trash-outline"
        variant="danger"
        onPress={deleteAllData}
      />
    </>
  );

  return (
    <Screen title="Delete all data" footer={footer}>
      <EmptyState
        isCompact
        icon="trash"
        color={colors.danger}
        title="Start over"
        message="Deletes cruises, points, certificates, checklists and saved sailings from all your phones."
      />
      <Card>
        <RecordCounts />
      </Card>
      <ListGroup>
        <ListRow
          icon="phone-portrait"
          iconColor={colors.danger}
          title="Other phones clear too"
          subtitle="It happens at their next sync. Entries that haven’t reached this phone yet are kept."
        />
        <ListRow
          icon="star"
          iconColor={colors.warning}
          title="Plus and settings stay"
          subtitle="This doesn’t cancel a subscription."
        />
      </ListGroup>
    </Screen>
  );
}
