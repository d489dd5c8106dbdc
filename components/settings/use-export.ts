import { useCatalog } from '@/lib/catalog/hooks';
import { createCsvFile, type CsvTable } from '@/lib/domain/csv-export';
import { createBackup } from '@/lib/domain/snapshots/backup';
import { useStorage } from '@/lib/records/storage';
import { useServices } from '@/lib/services/services';
import type { SharedFile } from '@/lib/services/sharing';
import { useToday } from '@/lib/services/time';

interface Exports {
  exportBackup(): Promise<void>;
  exportCsv(table: CsvTable): Promise<void>;
}

/** Each function opens the share sheet, tells the user if that fails, and never rejects. */
export function useExport(): Exports {
  const { clock, dialogs, errorReporter, sharing } = useServices();
  const { recordsStore, snapshotStore } = useStorage();
  const catalog = useCatalog();
  const today = useToday();

  function shareFile(file: SharedFile): Promise<void> {
    return sharing.shareFile(file).catch((error: unknown) => {
      errorReporter.report(error);
      dialogs.alert(
        'Couldn’t export',
        'Your phone may be out of storage. Free some space and try again.',
      );
    });
  }

  return {
    exportBackup: () =>
      shareFile({
        ...createBackup(snapshotStore.getState(), clock.getNow()),
        mimeType: 'application/json',
      }),
    exportCsv: (table) =>
      shareFile({
        ...createCsvFile(table, recordsStore.getState(), catalog, today),
        mimeType: 'text/csv',
      }),
  };
}
